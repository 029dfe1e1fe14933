import { useSyncExternalStore } from 'react';

import type { ShapeClipboard } from '@/core/tools/shape-edits';
import { createListeners } from '@/store/listeners';

// Module state, so that a copy outlives the screen and can be pasted into another project.
let clipboard: ShapeClipboard | null = null;
const listeners = createListeners();

export function copyShapes(copied: ShapeClipboard): void {
  clipboard = copied;
  listeners.notify();
}

export function useShapeClipboard(): ShapeClipboard | null {
  return useSyncExternalStore(listeners.subscribe, () => clipboard);
}
