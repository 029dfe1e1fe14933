import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  getStylisticSet,
  type GlyphAddition,
} from '@/core/font/feature-edits';
import type { Font, GlyphId } from '@/core/font/types';
import { useProjectSession } from '@/store/session-context';
import { Sheet } from '@/ui/sheet';

import { validateLigature, validateSingleGlyph } from './feature-validation';
import { GlyphChoiceForm } from './glyph-choice-form';
import type { FeatureSheetProps } from './sheet-state';

/** Returns a function that adds a rule with its glyph, and then offers to draw that glyph. */
export function useAddRule(setSheet: FeatureSheetProps['setSheet']) {
  const session = useProjectSession();
  return (addRule: (font: Font) => GlyphAddition) => {
    const addition = addRule(session.getFont());
    session.applyEdit(() => addition.font);
    setSheet({ type: 'drawOffer', glyphId: addition.glyphId });
  };
}

export function NewRuleSheets({ font, sheet, setSheet }: FeatureSheetProps) {
  const addRule = useAddRule(setSheet);
  const closeSheet = () => setSheet(null);
  const setNumber = sheet?.type === 'newSetLetter' ? sheet.number : null;

  function validateSetLetter(number: number, glyphIds: readonly GlyphId[]): string | null {
    const { substitutions } = getStylisticSet(font, number);
    return glyphIds.some((id) => substitutions[id])
      ? 'This set already changes that letter.'
      : validateSingleGlyph(glyphIds);
  }

  return (
    <>
      <Sheet isOpen={sheet?.type === 'newLigature'} title="New ligature" onClose={closeSheet}>
        <GlyphChoiceForm
          font={font}
          label="Letters"
          hint="The letters that join into one shape, such as fi or ffl."
          submitLabel="Add ligature"
          validate={(ids) => validateLigature(font, ids)}
          onSubmit={(ids) => addRule((current) => addLigature(current, ids))}
        />
      </Sheet>
      <Sheet isOpen={sheet?.type === 'newAlternate'} title="New alternate" onClose={closeSheet}>
        <GlyphChoiceForm
          font={font}
          label="Letter"
          hint="The letter that gets another version."
          submitLabel="Add alternate"
          validate={validateSingleGlyph}
          onSubmit={(ids) => addRule((current) => addAlternate(current, ids[0] as GlyphId))}
        />
      </Sheet>
      <Sheet
        isOpen={setNumber !== null}
        title="Add a letter to the set"
        onClose={() =>
          setSheet(setNumber === null ? null : { type: 'stylisticSet', number: setNumber })
        }
      >
        {setNumber !== null && (
          <GlyphChoiceForm
            font={font}
            label="Letter"
            hint="The letter that looks different while the set is on."
            submitLabel="Add to set"
            validate={(ids) => validateSetLetter(setNumber, ids)}
            onSubmit={(ids) =>
              addRule((current) => addStylisticAlternate(current, setNumber, ids[0] as GlyphId))
            }
          />
        )}
      </Sheet>
    </>
  );
}
