import Brush from 'lucide-react-native/icons/brush';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';

import { getGlyphStatus } from '@/core/font/composition/missing-parts';
import { listReplacedGlyphIds } from '@/core/font/feature-lookup';
import { startFromReplacedGlyphs } from '@/core/font/start-from-replaced';
import type { GlyphId } from '@/core/font/types';
import { formatGlyphLabels, getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { useOpenGlyph } from '@/screens/shared/use-open-glyph';
import { useProjectSession } from '@/store/session-context';
import { ActionSheet, type SheetAction } from '@/ui/action-sheet';

import type { FeatureSheetProps } from './sheet-state';

/** Offers to draw the empty glyph of a rule. */
export function DrawOfferSheet({ font, sheet, setSheet }: FeatureSheetProps) {
  const session = useProjectSession();
  const openGlyph = useOpenGlyph();
  const offeredId = sheet?.type === 'drawOffer' ? sheet.glyphId : null;

  function listActions(glyphId: GlyphId): SheetAction[] {
    const sourceIds = listReplacedGlyphIds(font.features, glyphId);
    const hasSource = sourceIds.some((id) => getGlyphStatus(font, id) !== 'empty');
    return [
      {
        label: `Start from ${formatGlyphLabels(font, sourceIds)}`,
        description: hasSource ? 'Copies your drawing, ready to change' : 'Not drawn yet',
        icon: Copy,
        isDisabled: !hasSource,
        onPress() {
          session.applyEdit(
            (current) => startFromReplacedGlyphs(current, glyphId),
            `glyph:${glyphId}`,
          );
          openGlyph(glyphId);
        },
      },
      { label: 'Start blank', icon: Brush, onPress: () => openGlyph(glyphId) },
      {
        label: 'Later',
        description: 'The rule takes effect once its glyph is drawn',
        icon: Clock,
        onPress: () => undefined,
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={offeredId !== null}
      title={offeredId ? `Draw ${getGlyphLabelById(font, offeredId)} now?` : ''}
      actions={offeredId ? listActions(offeredId) : []}
      onClose={() => setSheet(null)}
    />
  );
}
