import { describeCharacter } from '@/core/characters/character-names';
import { listStarterParts, startFromParts } from '@/core/font/composition/start-from-parts';
import { getGlyph, hasDrawing } from '@/core/font/glyph-lookup';
import { resolveCharacter } from '@/core/font/resolve-glyph';
import type { GlyphId } from '@/core/font/types';
import { useGlyphEdit } from '@/screens/shared/use-glyph-edit';
import { useFont } from '@/store/session-context';
import { formatList } from '@/ui/format';

import { MissingPartsRow } from './missing-parts-row';
import { PanelAction, PanelMessage, PanelRow } from './panel-row';

interface StarterRowProps {
  readonly glyphId: GlyphId;
  readonly onOpenGlyph: (glyphId: GlyphId) => void;
}

/** Offers a first draft of a letter such as ø or æ. */
export function StarterRow({ glyphId, onOpenGlyph }: StarterRowProps) {
  const font = useFont();
  const applyEdit = useGlyphEdit(glyphId);
  const parts = listStarterParts(font, glyphId);
  const letters = formatList(parts.map(describeCharacter));
  if (hasDrawing(getGlyph(font, glyphId))) {
    return (
      <PanelRow>
        <PanelMessage>{`Refine it with any tool. It won’t change when you edit ${letters}.`}</PanelMessage>
      </PanelRow>
    );
  }
  const missingParts = parts.filter((codePoint) => !resolveCharacter(font, codePoint).bounds);
  if (missingParts.length > 0) {
    return (
      <MissingPartsRow
        codePoints={missingParts}
        outcome="first, for a head start."
        onOpenGlyph={onOpenGlyph}
      />
    );
  }
  return (
    <PanelRow>
      <PanelMessage>{`Get a head start with your ${letters}.`}</PanelMessage>
      <PanelAction
        label="Start from parts"
        onPress={() => applyEdit((current) => startFromParts(current, glyphId))}
      />
    </PanelRow>
  );
}
