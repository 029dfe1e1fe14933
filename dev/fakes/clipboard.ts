import type { Clipboard } from '@/services/clipboard';

export interface FakeClipboard extends Clipboard {
  setText(text: string): void;
}

/** An in-memory clipboard for tests. */
export function createFakeClipboard(): FakeClipboard {
  let currentText = '';
  return {
    readText: async () => currentText,
    setText(text) {
      currentText = text;
    },
  };
}

/** Reads the computer's clipboard. As on iOS, a denied permission gives an empty string. */
export function createBrowserClipboard(): Clipboard {
  return { readText: () => navigator.clipboard.readText().catch(() => '') };
}
