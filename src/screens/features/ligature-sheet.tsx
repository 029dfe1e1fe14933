import { removeLigature, setLigatureComponents } from '@/core/font/feature-edits';
import { useProjectSession } from '@/store/session-context';
import { Sheet } from '@/ui/sheet';

import { validateLigature } from './feature-validation';
import { GlyphChoiceForm } from './glyph-choice-form';
import { OutputGlyphRow } from './output-glyph-row';
import type { FeatureSheetProps } from './sheet-state';

export function LigatureSheet({ font, sheet, setSheet }: FeatureSheetProps) {
  const session = useProjectSession();
  const index = sheet?.type === 'ligature' ? sheet.ligatureIndex : -1;
  const ligature = font.features.ligatures[index];
  return (
    <Sheet isOpen={ligature !== undefined} title="Ligature" onClose={() => setSheet(null)}>
      {ligature && (
        <GlyphChoiceForm
          font={font}
          label="Letters"
          hint="Typing these letters gives the ligature."
          submitLabel="Save"
          initialIds={ligature.componentIds}
          validate={(ids) => validateLigature(font, ids, ligature)}
          onSubmit={(ids) => {
            session.applyEdit((current) => setLigatureComponents(current, index, ids));
            setSheet(null);
          }}
        >
          <OutputGlyphRow
            font={font}
            setSheet={setSheet}
            glyphId={ligature.glyphId}
            description="The ligature glyph"
            removeRule={(current) => removeLigature(current, index)}
          />
        </GlyphChoiceForm>
      )}
    </Sheet>
  );
}
