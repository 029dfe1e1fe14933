import Brush from 'lucide-react-native/icons/brush';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { useState } from 'react';

import { decomposeGlyph } from '@/core/font/composition/decompose';
import { moveMark } from '@/core/font/composition/edits';
import { ZERO_OFFSET } from '@/core/font/composition/glyph-geometry';
import { getGlyph, getGlyphLabel } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { ResolvedGlyph } from '@/core/font/resolved-types';
import type { GlyphId } from '@/core/font/types';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { useGlyphEdit } from '@/screens/shared/use-glyph-edit';
import { useFont } from '@/store/session-context';
import { RowList } from '@/ui/card';
import { Row } from '@/ui/row';
import { Sheet, SheetBody } from '@/ui/sheet';

import { ChoiceChips } from './choice-chips';
import { getPartName } from './part-tiles';
import { PositionFields } from './position-fields';
import { PreviewCard } from './preview-card';

interface BuiltGlyphSheetProps {
  readonly glyphId: GlyphId;
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onDrawOver: () => void;
}

function listMarks({ construction }: ResolvedGlyph): ResolvedGlyph[] {
  if (construction?.kind !== 'composite') return [];
  return construction.parts.map(({ glyph }) => glyph).filter(({ isMark }) => isMark);
}

function MarkControls({ glyphId }: { readonly glyphId: GlyphId }) {
  const font = useFont();
  const applyEdit = useGlyphEdit(glyphId);
  const [markIndex, setMarkIndex] = useState(0);
  const glyph = getGlyph(font, glyphId);
  const marks = listMarks(resolveGlyph(font, glyphId));
  const mark = marks[markIndex];
  if (!mark) return null;
  const shift = glyph.markOffsets[mark.id];
  return (
    <>
      <PreviewCard font={font} text={getGlyphLabel(glyph)} />
      <ChoiceChips
        accessibilityLabel="Mark to move"
        labels={marks.map(getPartName)}
        selectedIndex={markIndex}
        onSelect={setMarkIndex}
      />
      <PositionFields
        key={mark.id}
        point={shift ?? ZERO_OFFSET}
        metrics={font.metrics}
        resetLabel={`Reset the ${getPartName(mark)}`}
        onChange={(offset) => applyEdit((current) => moveMark(current, glyphId, mark.id, offset))}
        onReset={
          shift && (() => applyEdit((current) => moveMark(current, glyphId, mark.id, ZERO_OFFSET)))
        }
      />
    </>
  );
}

/** Moves a mark in this glyph only, or gives the glyph outlines of its own. */
export function BuiltGlyphSheet({ glyphId, isOpen, onClose, onDrawOver }: BuiltGlyphSheetProps) {
  const label = getGlyphLabelById(useFont(), glyphId);
  const applyEdit = useGlyphEdit(glyphId);
  return (
    <Sheet isOpen={isOpen} title={`Adjust ${label}`} onClose={onClose}>
      <SheetBody>
        <MarkControls glyphId={glyphId} />
        <RowList>
          <Row
            icon={Ungroup}
            title="Decompose"
            subtitle="Edit its shapes. It stops following its parts."
            onPress={() => {
              onClose();
              applyEdit((font) => decomposeGlyph(font, glyphId));
            }}
          />
          <Row
            icon={Brush}
            title="Draw it myself"
            subtitle="Start fresh, with the built one as a guide."
            onPress={() => {
              onClose();
              onDrawOver();
            }}
          />
        </RowList>
      </SheetBody>
    </Sheet>
  );
}
