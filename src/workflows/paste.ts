/** Paste and Import SVG file: reading the document, and applying it as one undo step. */
import { strFromU8 } from 'fflate';

import type { Font } from '@/core/font/types';
import { type ConflictResolutions, pasteArtworks } from '@/core/formats/svg/paste-artworks';
import type { Placement } from '@/core/formats/svg/placement';
import { containsSvg } from '@/core/formats/svg/read-svg';
import type { Artwork, UnsupportedContent } from '@/core/formats/svg/types';
import { MAX_XML_LENGTH } from '@/core/formats/xml';
import { completeTask } from '@/core/runtime/task';
import { UserError } from '@/core/runtime/user-error';
import { FileTooLargeError } from '@/services/files';
import type { Services } from '@/services/services';
import type { ProjectSession } from '@/store/types';

import { runTask, type RunTaskOptions } from './run-task';

/** Drawings that have their targets and their placement. */
export interface PastePlan {
  readonly artworks: readonly Artwork[];
  readonly placement: Placement;
  readonly unsupportedContent: readonly UnsupportedContent[];
}

export async function readClipboardSvg({ clipboard }: Services): Promise<string> {
  const text = await clipboard.readText();
  if (text.trim() === '') {
    throw new UserError(
      'The clipboard is empty',
      'Copy your letters as SVG in a vector app, and allow pasting if your phone asks. Or use Import SVG file.',
    );
  }
  if (!containsSvg(text)) {
    throw new UserError(
      'The clipboard has text, not outlines',
      'Choose Copy as SVG in your vector app, or use Import SVG file.',
    );
  }
  return text;
}

/** Resolves to `null` when the user cancels the picker. */
export async function readPickedSvg({ filePicker, fileSystem }: Services): Promise<string | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;
  try {
    return strFromU8(await fileSystem.readFile(file.uri, MAX_XML_LENGTH));
  } catch (error) {
    if (!(error instanceof FileTooLargeError)) throw error;
    throw new UserError('This file is too large', 'Export only the letters, without pictures.');
  }
}

/** Changes nothing if it is cancelled. Resolves to the font as it was before the paste. */
export async function applyPaste(
  session: ProjectSession,
  { artworks, placement }: PastePlan,
  resolutions: ConflictResolutions,
  options: RunTaskOptions,
): Promise<Font> {
  const createTask = (font: Font) => pasteArtworks(font, artworks, placement, resolutions);
  const originalFont = session.getFont();
  const pastedFont = await runTask(createTask(originalFont), options);
  // An edit between two time slices must not be overwritten.
  session.applyEdit(
    (font) => (font === originalFont ? pastedFont : completeTask(createTask(font))),
    'grid',
  );
  return originalFont;
}
