import { describeCharacter } from '@/core/characters/character-names';
import { addCharacters } from '@/core/font/glyph-edits';
import { findGlyphByCodePoint } from '@/core/font/glyph-lookup';
import type { Font, GlyphId } from '@/core/font/types';
import { ensureGlyph } from '@/screens/shared/ensure-glyph';
import { useFont, useProjectSession } from '@/store/session-context';
import { formatList } from '@/ui/format';

import { PanelMessage, PanelRow } from './panel-row';
import { PartTiles } from './part-tiles';

interface MissingPartsRowProps {
  readonly codePoints: readonly number[];
  /** Ends the sentence that starts with "Draw e and the acute accent". */
  readonly outcome: string;
  readonly onOpenGlyph: (glyphId: GlyphId) => void;
}

function getGlyphId(font: Font, codePoint: number): GlyphId {
  return findGlyphByCodePoint(font, codePoint)!.id;
}

/** Names the parts that are still to be drawn. A part joins the font when it is opened. */
export function MissingPartsRow({ codePoints, outcome, onOpenGlyph }: MissingPartsRowProps) {
  const session = useProjectSession();
  const fontWithParts = addCharacters(useFont(), codePoints);

  function openPart(tileGlyphId: GlyphId) {
    const codePoint = fontWithParts.glyphs[tileGlyphId]!.codePoint!;
    onOpenGlyph(ensureGlyph(session, codePoint));
  }

  return (
    <PanelRow>
      <PartTiles
        font={fontWithParts}
        glyphIds={codePoints.map((codePoint) => getGlyphId(fontWithParts, codePoint))}
        verb="Draw"
        onPress={openPart}
      />
      <PanelMessage>{`Draw ${formatList(codePoints.map(describeCharacter))} ${outcome}`}</PanelMessage>
    </PanelRow>
  );
}
