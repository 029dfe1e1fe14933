import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isNameUsed, validateLinkedStyleName } from '@/core/font/family';
import type { ProjectId } from '@/core/font/types';
import { getProjectPath } from '@/screens/shared/navigation';
import { useSubmission } from '@/screens/shared/use-submission';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import type { ProjectSummary } from '@/store/types';
import { Button } from '@/ui/button';
import { RowList } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { CheckedRow, Row } from '@/ui/row';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { addStyle } from '@/workflows/families';

import { useFamilyStyles } from './use-family';

const SUGGESTED_NAMES = ['Regular', 'Bold', 'Italic', 'Bold Italic', 'Light'];

interface AddStyleFormProps {
  /** The style that the new one starts from. */
  readonly source: ProjectSummary;
  readonly onClose: () => void;
  readonly onAdded: (projectId: ProjectId) => void;
}

interface AddStyleSheetProps extends Omit<AddStyleFormProps, 'source'> {
  /** `null` closes the sheet. */
  readonly source: ProjectSummary | null;
}

export function AddStyleSheet({ source, onClose, onAdded }: AddStyleSheetProps) {
  return (
    <Sheet isOpen={source !== null} title="Add a style" onClose={onClose} isDismissible={false}>
      {source && <AddStyleForm source={source} onClose={onClose} onAdded={onAdded} />}
    </Sheet>
  );
}

function AddStyleForm({ source, onClose, onAdded }: AddStyleFormProps) {
  const library = useLibrary();
  const services = useServices();
  const { isBusy, submit } = useSubmission();
  const usedNames = useFamilyStyles(source.familyId).map((style) => style.styleName);
  const [suggestions] = useState(() =>
    SUGGESTED_NAMES.filter((name) => !isNameUsed(name, usedNames)),
  );
  const [styleName, setStyleName] = useState(suggestions[0] ?? '');
  const [nameError, setNameError] = useState<string | null>(null);
  const [copiesDrawings, setCopiesDrawings] = useState(true);

  function changeName(name: string) {
    setStyleName(name);
    setNameError(null);
  }

  function submitStyle() {
    const error = validateLinkedStyleName(styleName, usedNames);
    setNameError(error);
    if (error) return;
    submit(async () => {
      const style = { sourceId: source.id, styleName: styleName.trim(), copiesDrawings };
      const font = await addStyle(library, services, style);
      onClose();
      onAdded(font.id);
    }, 'Couldn’t add the style');
  }

  return (
    <>
      <SheetBody>
        <View>
          <TextField
            label="Style name"
            value={styleName}
            onChangeText={changeName}
            error={nameError}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <View style={styles.suggestions}>
            {suggestions.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                ground="fill"
                isSelected={name === styleName}
                onPress={() => changeName(name)}
              />
            ))}
          </View>
        </View>
        <View>
          <RowList>
            <CheckedRow
              role="radio"
              title={`Start from a copy of ${source.styleName}`}
              subtitle="Letters, spacing and kerning come along"
              isChecked={copiesDrawings}
              onChange={() => setCopiesDrawings(true)}
            />
            <CheckedRow
              role="radio"
              title="Start with empty letters"
              subtitle={`${source.styleName} shows faintly behind as you draw`}
              isChecked={!copiesDrawings}
              onChange={() => setCopiesDrawings(false)}
            />
            <Row
              icon={WandSparkles}
              titleColor="accent"
              title="Make Bold or Italic for me"
              subtitle="Thickens or slants your letters"
              hasChevron
              onPress={() => {
                onClose();
                router.push(getProjectPath(source.id, 'weight'), { withAnchor: true });
              }}
            />
          </RowList>
        </View>
      </SheetBody>
      <SheetFooter>
        <Button label="Add style" isBusy={isBusy} onPress={submitStyle} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 4 },
});
