import { listGlyphDependents } from '@/core/font/delete-glyph';
import { getStylisticSetTag } from '@/core/font/feature-edits';
import { getGlyph, getGlyphLabel, hasDrawing } from '@/core/font/glyph-lookup';
import type { Font, GlyphId } from '@/core/font/types';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { formatCount, formatList } from '@/ui/format';

import { formatGlyphLabels } from './glyph-labels';

const MAX_NAMED_GLYPH_COUNT = 6;

function describeGlyphDeletion(font: Font, glyphId: GlyphId): string {
  const {
    ligatureIds,
    isInAlternates,
    stylisticSetNumbers,
    kerningPairCount,
    kerningClassNames,
    componentUserIds,
    builtGlyphIds,
  } = listGlyphDependents(font, glyphId);
  const losses = [
    hasDrawing(getGlyph(font, glyphId)) && 'its drawing',
    kerningPairCount > 0 && formatCount(kerningPairCount, 'kerning pair'),
    ligatureIds.length > 0 &&
      `the ligature rule for ${formatGlyphLabels(font, ligatureIds, MAX_NAMED_GLYPH_COUNT)}`,
    isInAlternates && 'its alternates rule',
    stylisticSetNumbers.length > 0 &&
      `its rule in ${formatList(stylisticSetNumbers.map(getStylisticSetTag))}`,
  ].filter((loss) => loss !== false);
  const sentences = [
    losses.length > 0
      ? `This deletes the glyph with ${formatList(losses)}.`
      : 'This removes the empty glyph from the font.',
    kerningClassNames.length > 0 &&
      `It leaves its kerning ${kerningClassNames.length === 1 ? 'class' : 'classes'}.`,
    builtGlyphIds.length > 0 &&
      `It is needed to build ${formatGlyphLabels(font, builtGlyphIds, MAX_NAMED_GLYPH_COUNT)}.`,
    componentUserIds.length > 0 &&
      `A copy of its outline stays in ${formatGlyphLabels(font, componentUserIds, MAX_NAMED_GLYPH_COUNT)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

interface DeleteGlyphSheetProps {
  readonly font: Font;
  /** `null` closes the sheet. */
  readonly glyphId: GlyphId | null;
  readonly onConfirm: (glyphId: GlyphId) => void;
  readonly onClose: () => void;
}

/** Asks before a deletion, and names the rules and pairs that go with the glyph. */
export function DeleteGlyphSheet({ font, glyphId, onConfirm, onClose }: DeleteGlyphSheetProps) {
  const glyph = glyphId === null ? undefined : font.glyphs[glyphId];
  return (
    <ConfirmSheet
      isOpen={glyph !== undefined}
      title={glyph ? `Delete “${getGlyphLabel(glyph)}”?` : ''}
      message={glyph ? describeGlyphDeletion(font, glyph.id) : ''}
      confirmLabel="Delete glyph"
      onConfirm={() => glyph && onConfirm(glyph.id)}
      onClose={onClose}
    />
  );
}
