/** Limits that the readers, the writers and the compiler must agree on. */

/** Of any file that Open file accepts, and so also of a project file that the app writes. */
export const MAX_FILE_BYTE_COUNT = 64 * 2 ** 20;
/** In one font file. Glyph indices have 16 bits, and CFF string IDs must stay below 65,000. */
export const MAX_FONT_GLYPH_COUNT = 64_000;
