import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CHARACTER_SET_IDS, type CharacterSetId } from '@/core/characters/types';
import { DEFAULT_STYLE_NAME } from '@/core/font/create-font';
import type { Font } from '@/core/font/types';
import { CharacterSetList } from '@/screens/shared/character-set-list';
import { useSubmission } from '@/screens/shared/use-submission';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { FieldError } from '@/ui/text-field';
import { createProject } from '@/workflows/projects';

import { NameFields, useNameForm } from './name-fields';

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
  const { isBusy, submit } = useSubmission();
  const form = useNameForm({ familyName: '', styleName: DEFAULT_STYLE_NAME }, []);
  const [characterSets, setCharacterSets] = useState<readonly CharacterSetId[]>(['latin']);

  function submitProject() {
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
        <Section title="Character sets" isFlush>
          <CharacterSetList
            setIds={CHARACTER_SET_IDS}
            checkedIds={characterSets}
            onChange={setCharacterSets}
          />
        </Section>
      </SheetBody>
      <SheetFooter>
        {characterSets.length === 0 && (
          <FieldError message="Choose at least one character set." style={styles.setError} />
        )}
        <Button label="Create" isBusy={isBusy} onPress={submitProject} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  setError: { textAlign: 'center' },
});
