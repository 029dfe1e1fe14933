import { useState } from 'react';

import { parseHexCodePoint } from '@/core/characters/character-input';
import { formatCodePoint } from '@/core/characters/production-names';
import { getDisplayCharacter } from '@/core/characters/properties';
import { renameGlyph, setGlyphCodePoint } from '@/core/font/glyph-identity';
import { validateCodePoint, validateGlyphName } from '@/core/font/validation';
import { Button } from '@/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

import { useEditedGlyph, type EditorProps } from './use-glyph-editor';

interface IdentityFormProps extends EditorProps {
  readonly onClose: () => void;
}

function IdentityForm({ editor, onClose }: IdentityFormProps) {
  const { font, glyph } = useEditedGlyph(editor);
  const [nameText, setNameText] = useState(glyph.name);
  const [codePointText, setCodePointText] = useState(
    glyph.codePoint === null ? '' : formatCodePoint(glyph.codePoint),
  );

  const name = nameText.trim();
  const codePoint = parseHexCodePoint(codePointText);
  const nameError = validateGlyphName(font, glyph.id, name);
  const syntaxError =
    codePointText.trim() === '' ? null : 'Enter a hex code point, such as U+00DF.';
  const codePointError =
    codePoint === null ? syntaxError : validateCodePoint(font, glyph.id, codePoint);
  const isValid = nameError === null && codePointError === null;

  function saveIdentity() {
    if (!isValid) return;
    editor.applyEdit((current) =>
      setGlyphCodePoint(renameGlyph(current, glyph.id, name), glyph.id, codePoint),
    );
    onClose();
  }

  return (
    <>
      <SheetBody>
        <TextField
          label="Glyph name"
          value={nameText}
          error={nameError}
          onChangeText={setNameText}
          onSubmitEditing={saveIdentity}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          label="Code point"
          value={codePointText}
          error={codePointError}
          hint={
            codePoint === null || codePointError
              ? 'Without a code point, only a ligature or alternate can show this glyph.'
              : `Typing “${getDisplayCharacter(codePoint)}” shows this glyph.`
          }
          onChangeText={setCodePointText}
          onSubmitEditing={saveIdentity}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </SheetBody>
      <SheetFooter>
        <Button label="Save" isDisabled={!isValid} onPress={saveIdentity} />
      </SheetFooter>
    </>
  );
}

export function GlyphIdentitySheet({
  isOpen,
  ...form
}: IdentityFormProps & { readonly isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title="Name and code point" isDismissible={false} onClose={form.onClose}>
      <IdentityForm {...form} />
    </Sheet>
  );
}
