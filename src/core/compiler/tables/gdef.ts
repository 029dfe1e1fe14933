/** Which glyphs are marks. OpenType: "GDEF — Glyph Definition Table". */
import type { GlyphId } from '../../font/types';
import type { LayoutRules } from '../../shaping/types';
import { listOffsets } from '../binary/bytes';
import { packTable } from '../binary/offset-table';
import { encodeWords, splitUint32, type Words } from '../binary/words';
import { packClassDefinition, packCoverage } from '../layout/coverage';
import { listSortedIndices, type GlyphIndices } from '../layout/glyph-indices';

const BASE_CLASS = 1;
const MARK_CLASS = 3;

/** The mark glyph sets, which lookups refer to by index. */
export function listMarkSets(rules: LayoutRules): ReadonlySet<GlyphId>[] {
  return [...new Set(rules.attachmentLookups.flatMap(({ markFilter }) => markFilter ?? []))];
}

function packMarkSets(coverages: readonly Words[]): Words {
  const headerWordCount = 2 + 2 * coverages.length;
  const offsets = listOffsets(coverages)
    .slice(0, -1)
    .flatMap((start) => splitUint32(2 * (headerWordCount + start)));
  return [1, coverages.length, ...offsets].concat(...coverages);
}

export function writeGdefTable(rules: LayoutRules, glyphIndices: GlyphIndices): Uint8Array {
  const classesByGlyph = new Map<number, number>();
  rules.glyphs.forEach(({ isMark }, index) =>
    classesByGlyph.set(index, isMark ? MARK_CLASS : BASE_CLASS),
  );
  const coverages = listMarkSets(rules).map((markSet) =>
    packCoverage(listSortedIndices(glyphIndices, markSet)),
  );
  // The attachment point, ligature caret and mark attachment class tables are absent.
  const fields = [packClassDefinition(classesByGlyph), 0, 0, 0];
  return encodeWords(
    packTable(
      coverages.length > 0 ? [1, 2, ...fields, packMarkSets(coverages)] : [1, 0, ...fields],
    ),
  );
}
