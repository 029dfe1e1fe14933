import { listCodePoints } from '../characters/code-points';
import { getBareCharacter } from '../characters/normalization';
import { getCategory } from '../characters/properties';
import { getDefaultAdvanceWidth } from '../font/create-glyph';
import type { FontMetrics } from '../font/types';
import { getUnitScale } from '../font/units';

/** Units per 1000 em, for characters that system fonts draw far from their category's default. */
const CHARACTERS_BY_ADVANCE: readonly [advance: number, characters: string][] = [
  [250, "ijlI.,:;!'’‘|"],
  [330, 'frt()[]/-"“”เโใไ'],
  [500, 'cksvxyzJาำะรงว'],
  [590, 'EFLT&'],
  [750, 'wญณฒฌ'],
  [860, 'mMæœ%'],
  [940, 'WÆŒ@'],
];

const ADVANCES = new Map(
  CHARACTERS_BY_ADVANCE.flatMap(([advance, characters]) =>
    listCodePoints(characters).map((codePoint) => [codePoint, advance] as const),
  ),
);

/** The advance of a character that the font lacks, which previews draw in the system font. */
export function getPlaceholderAdvance(codePoint: number, metrics: FontMetrics): number {
  if (getCategory(codePoint) === 'mark') return 0;
  const advance = ADVANCES.get(getBareCharacter(codePoint));
  return advance === undefined
    ? getDefaultAdvanceWidth(codePoint, metrics)
    : Math.round(advance * getUnitScale(metrics));
}
