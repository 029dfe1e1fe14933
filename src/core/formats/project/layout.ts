/** Names shared by the writer and the reader of `.fontstudio` files (docs/file-format.md). */

export const FORMAT_VERSION = 1;
export const PROJECT_FILE_EXTENSION = 'fontstudio';
export const PROJECT_MIME_TYPE = 'application/x-fontstudio';
export const MANIFEST_ENTRY_NAME = 'project.json';

export type PartKind = 'glyphs' | 'kerning';

/** Entries are named by index, because `A` and `a` collide on a case-insensitive disk. */
export function getPartName(styleIndex: number, kind: PartKind, partIndex: number): string {
  return `styles/${styleIndex}/${kind}/${partIndex}.json`;
}
