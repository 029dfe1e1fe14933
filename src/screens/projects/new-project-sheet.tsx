import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CHARACTER_SETS } from '@/core/characters/character-sets';
import { CHARACTER_SET_IDS, type CharacterSetId } from '@/core/characters/types';
import { DEFAULT_STYLE_NAME } from '@/core/font/create-font';
import type { Font } from '@/core/font/types';
import { useSubmission } from '@/screens/family/use-submission';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { Button } from '@/ui/button';
import { RowList, Section } from '@/ui/card';
import { CheckedRow } from '@/ui/row';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { createProject } from '@/workflows/projects';

import { NameFields, useNameForm } from './name-fields';

/** In points at the default text size. Narrower rows leave the width to the set's description. */
const MIN_WIDTH_FOR_SAMPLES = 360;

interface NewProjectSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onCreated: (font: Font) => void;
}

export function NewProjectSheet({ isOpen, onClose, onCreated }: NewProjectSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="New font" onClose={onClose} isDismissible={false}>
      <NewProjectForm onCreated={onCreated} />
    </Sheet>
  );
}

function NewProjectForm({ onCreated }: Pick<NewProjectSheetProps, 'onCreated'>) {
  const library = useLibrary();
  const services = useServices();
  const { width, fontScale } = useWindowDimensions();
  const { isBusy, submit } = useSubmission();
  const form = useNameForm({ familyName: '', styleName: DEFAULT_STYLE_NAME }, []);
  const [characterSets, setCharacterSets] = useState<readonly CharacterSetId[]>(['latin']);
  const showsSamples = width / fontScale >= MIN_WIDTH_FOR_SAMPLES;

  function toggleSet(setId: CharacterSetId, isChecked: boolean) {
    setCharacterSets((setIds) =>
      isChecked ? [...setIds, setId] : setIds.filter((id) => id !== setId),
    );
  }

  function create() {
    const names = form.validate();
    if (!names || characterSets.length === 0) return;
    submit(
      async () => onCreated(await createProject(library, services, { ...names, characterSets })),
      'Couldn’t create the font',
    );
  }

  return (
    <>
      <SheetBody>
        <NameFields form={form} />
        <Section title="Character sets">
          <RowList>
            {CHARACTER_SET_IDS.map((setId) => (
              <CheckedRow
                key={setId}
                role="checkbox"
                title={CHARACTER_SETS[setId].label}
                subtitle={CHARACTER_SETS[setId].description}
                trailing={showsSamples && <SetSample setId={setId} />}
                isChecked={characterSets.includes(setId)}
                onChange={(isChecked) => toggleSet(setId, isChecked)}
              />
            ))}
          </RowList>
        </Section>
      </SheetBody>
      <SheetFooter>
        {characterSets.length === 0 && (
          <FieldError message="Choose at least one character set." style={styles.setError} />
        )}
        <Button label="Create" isBusy={isBusy} onPress={create} />
      </SheetFooter>
    </>
  );
}

function SetSample({ setId }: { readonly setId: CharacterSetId }) {
  return (
    <Text aria-hidden allowFontScaling={false} color="textSecondary" style={styles.sample}>
      {CHARACTER_SETS[setId].sample}
    </Text>
  );
}

const styles = StyleSheet.create({
  sample: { fontSize: 17, lineHeight: 26 },
  setError: { textAlign: 'center' },
});
