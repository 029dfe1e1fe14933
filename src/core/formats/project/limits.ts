/** Limits of a project file, each far above what a real family needs. */
import type { ZipLimits } from '../zip';

export const MAX_STYLE_COUNT = 256;
/** OpenType glyph IDs have 16 bits. */
export const MAX_GLYPH_COUNT = 65_535;
export const MAX_JSON_DEPTH = 32;
/** Far above 16 bits: a change from 16 to 16384 units per em multiplies every value by 1,024. */
export const MAX_COORDINATE = 1_000_000_000;

export const PROJECT_ZIP_LIMITS: ZipLimits = {
  maxEntryCount: 60_000,
  maxEntryByteCount: 32 * 2 ** 20,
  maxTotalByteCount: 256 * 2 ** 20,
};
