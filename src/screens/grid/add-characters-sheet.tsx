import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';

import { CHARACTER_SET_IDS, type CharacterSetId } from '@/core/characters/types';
import { findGlyphByCodePoint } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';
import { CharacterSetList } from '@/screens/shared/character-set-list';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

import { parseNewCharacters, type CharacterInputMode } from './parse-new-characters';

const MODES = [
  { value: 'characters', label: 'Characters' },
  { value: 'codePoints', label: 'Code points' },
] as const;

interface AddCharactersFormProps {
  readonly font: Font;
  readonly initialText: string;
  readonly onAdd: (codePoints: readonly number[], setIds: readonly CharacterSetId[]) => void;
  readonly onImportSvg: () => void;
}

interface AddCharactersSheetProps extends AddCharactersFormProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function AddCharactersSheet({ isOpen, onClose, ...form }: AddCharactersSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Add characters" isDismissible={false} onClose={onClose}>
      <AddCharactersForm {...form} />
    </Sheet>
  );
}

function describeInput(
  font: Font,
  codePoints: readonly number[],
  mode: CharacterInputMode,
): string {
  if (codePoints.length === 0) {
    return mode === 'characters'
      ? 'Type or paste any letters or symbols.'
      : 'Hex values or ranges, such as 00DF 0391-03A1.';
  }
  const newCount = codePoints.filter((codePoint) => !findGlyphByCodePoint(font, codePoint)).length;
  return newCount === 0
    ? 'Already in this font. Add takes you there.'
    : formatCount(newCount, 'new character');
}

function AddCharactersForm({ font, initialText, onAdd, onImportSvg }: AddCharactersFormProps) {
  const [mode, setMode] = useState<CharacterInputMode>('characters');
  const [text, setText] = useState(initialText);
  const [setIds, setSetIds] = useState<readonly CharacterSetId[]>([]);
  const input = parseNewCharacters(text, mode);
  const codePoints = input.error === undefined ? input.codePoints : [];
  const canAdd = input.error === undefined && codePoints.length + setIds.length > 0;
  const missingSetIds = CHARACTER_SET_IDS.filter((id) => !font.characterSets.includes(id));

  function submitForm() {
    if (canAdd) onAdd(codePoints, setIds);
  }

  return (
    <>
      <SheetBody>
        <SegmentedControl
          accessibilityLabel="Input"
          options={MODES}
          value={mode}
          onChange={setMode}
        />
        <TextField
          label={mode === 'characters' ? 'Characters to add' : 'Code points to add'}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitForm}
          autoCapitalize={mode === 'characters' ? 'none' : 'characters'}
          returnKeyType="done"
          error={input.error}
          hint={describeInput(font, codePoints, mode)}
        />
        {missingSetIds.length > 0 && (
          <Section title="Or a whole character set" isFlush>
            <CharacterSetList setIds={missingSetIds} checkedIds={setIds} onChange={setSetIds} />
          </Section>
        )}
      </SheetBody>
      <SheetFooter>
        <Button label="Add" isDisabled={!canAdd} onPress={submitForm} />
        <Button
          label="Import SVG file"
          icon={FileUp}
          variant="plain"
          size="medium"
          onPress={onImportSvg}
        />
      </SheetFooter>
    </>
  );
}
