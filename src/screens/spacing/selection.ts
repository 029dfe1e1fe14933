import type { Font } from '@/core/font/types';
import type { ShapedGlyph } from '@/core/shaping/types';
import { getKerningGlyphId, isMarkGlyph } from '@/core/spacing/preview';

export type Line = readonly ShapedGlyph[];

/** A glyph of the sample text, or the gap after it. `textIndex` identifies it across rewrapping. */
export interface Selection {
  readonly kind: 'gap' | 'glyph';
  readonly textIndex: number;
}

/** A selection that is located in the wrapped text. */
export interface SelectedItem extends Selection {
  readonly lineIndex: number;
  readonly first: ShapedGlyph;
  /** The glyph after the gap; `null` when `kind` is `glyph`. */
  readonly second: ShapedGlyph | null;
}

/** Kerning can be stored only for a glyph that the project holds. */
function isEditableGlyph(font: Font, { glyph }: ShapedGlyph): boolean {
  return glyph !== null && getKerningGlyphId(glyph) in font.glyphs;
}

/** Lists the glyphs of a line other than marks, each followed by its gap where one can be kerned. */
export function listLineItems(font: Font, line: Line, lineIndex: number): SelectedItem[] {
  // A cluster can hold two spacing glyphs, such as a Thai consonant with sara am.
  const bases = line.filter((shaped) => !isMarkGlyph(shaped));
  return bases.flatMap((first, index) => {
    const second = bases[index + 1];
    const sharedCount = index - bases.findIndex((other) => other.cluster === first.cluster);
    const item = { textIndex: first.cluster + sharedCount, lineIndex, first };
    const glyphItem: SelectedItem = { ...item, kind: 'glyph', second: null };
    const isKernable = second && isEditableGlyph(font, first) && isEditableGlyph(font, second);
    return isKernable ? [glyphItem, { ...item, kind: 'gap', second }] : [glyphItem];
  });
}

export function isSameSelection(first: Selection, second: Selection): boolean {
  return first.kind === second.kind && first.textIndex === second.textIndex;
}

function isBetweenOutlines({ first, second }: SelectedItem): boolean {
  return !!first.glyph?.bounds && !!second?.glyph?.bounds;
}

/** Falls back to the first gap between two drawn glyphs, then to the first drawn glyph. */
export function findSelectedItem(
  items: readonly SelectedItem[],
  selection: Selection | null,
): SelectedItem | undefined {
  return (
    items.find((item) => selection !== null && isSameSelection(item, selection)) ??
    items.find(isBetweenOutlines) ??
    items.find((item) => item.first.glyph?.bounds) ??
    items[0]
  );
}

/** The middle of the glyph, or of the gap after it, in font units from the start of its advance. */
export function getCenterOffset(
  kind: Selection['kind'],
  { advance, kerning }: ShapedGlyph,
): number {
  return kind === 'gap' ? advance - kerning / 2 : (advance - kerning) / 2;
}

/** What a tap at `x` selects: the nearest gap of the tapped glyph, or that glyph when it has none. */
export function findTappedItem(
  lineItems: readonly SelectedItem[],
  x: number,
): SelectedItem | undefined {
  const glyphItems = lineItems.filter(({ kind }) => kind === 'glyph');
  const tapped = glyphItems.findLast(({ first }) => first.x <= x) ?? glyphItems[0];
  const getDistance = ({ kind, first }: SelectedItem) =>
    Math.abs(first.x + getCenterOffset(kind, first) - x);
  const gaps = lineItems
    .filter((item) => item.first === tapped?.first || item.second === tapped?.first)
    .filter(isBetweenOutlines)
    .sort((a, b) => getDistance(a) - getDistance(b));
  return gaps[0] ?? tapped;
}
