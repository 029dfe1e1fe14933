import { deleteUnreachableGlyphs, listUnreachableGlyphIds } from '@/core/font/delete-glyph';
import { getGlyph, hasDrawing } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';
import { useUndoableEdit } from '@/screens/shared/use-undoable-edit';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { formatCount } from '@/ui/format';

import type { FeatureSheetProps, RuleRemoval } from './sheet-state';

function describeRemoval(font: Font, { removeRule, outputIds }: RuleRemoval): string {
  const drawnGlyphs = listUnreachableGlyphIds(removeRule(font), outputIds)
    .map((id) => getGlyph(font, id))
    .filter(hasDrawing);
  const [firstGlyph] = drawnGlyphs;
  if (!firstGlyph) return 'No drawing is lost.';
  const subject =
    drawnGlyphs.length === 1 ? firstGlyph.name : formatCount(drawnGlyphs.length, 'glyph');
  return `This also deletes the drawing and kerning of ${subject}.`;
}

export function RemovalSheet({ font, sheet, setSheet }: FeatureSheetProps) {
  const applyUndoableEdit = useUndoableEdit();
  const removal = sheet?.type === 'removal' ? sheet.removal : null;

  function applyRemoval({ subject, removeRule, outputIds }: RuleRemoval) {
    applyUndoableEdit(
      (current) => deleteUnreachableGlyphs(removeRule(current), outputIds),
      `Removed “${subject}”`,
    );
  }

  return (
    <ConfirmSheet
      isOpen={removal !== null}
      title={`Remove “${removal?.subject}”?`}
      message={removal ? describeRemoval(font, removal) : ''}
      confirmLabel="Remove"
      onConfirm={() => removal && applyRemoval(removal)}
      onClose={() => setSheet(null)}
    />
  );
}
