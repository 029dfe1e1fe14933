import { useState, type ReactNode } from 'react';

import { formatGlyphSequence, parseGlyphSequence } from '@/core/font/glyph-sequence';
import type { Font, GlyphId } from '@/core/font/types';
import { GlyphSequenceField } from '@/screens/shared/glyph-sequence-field';
import { Button } from '@/ui/button';
import { SheetBody, SheetFooter } from '@/ui/sheet';

interface GlyphChoiceFormProps {
  readonly font: Font;
  readonly label: string;
  readonly hint: string;
  readonly submitLabel: string;
  readonly initialIds?: readonly GlyphId[];
  /** Returns the message to show at the field, or `null`. */
  readonly validate: (glyphIds: readonly GlyphId[]) => string | null;
  readonly onSubmit: (glyphIds: readonly GlyphId[]) => void;
  /** Shown below the field. */
  readonly children?: ReactNode;
}

/** The content of a sheet that asks for the input glyphs of a rule. */
export function GlyphChoiceForm({
  font,
  label,
  hint,
  submitLabel,
  initialIds = [],
  validate,
  onSubmit,
  children,
}: GlyphChoiceFormProps) {
  const [text, setText] = useState(() => formatGlyphSequence(font, initialIds));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { glyphIds, unknownTokens } = parseGlyphSequence(font, text);
  const error = validate(glyphIds);

  function submitForm() {
    if (error === null && unknownTokens.length === 0) onSubmit(glyphIds);
    else setWasSubmitted(true);
  }

  return (
    <>
      <SheetBody>
        <GlyphSequenceField
          font={font}
          label={label}
          hint={hint}
          value={text}
          onChangeText={setText}
          error={wasSubmitted ? error : null}
          autoFocus={initialIds.length === 0}
        />
        {children}
      </SheetBody>
      <SheetFooter>
        <Button label={submitLabel} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
