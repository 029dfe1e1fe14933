import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { validateLinkedStyleName } from '@/core/font/family';
import { validateFamilyName } from '@/core/font/validation';
import { TextField } from '@/ui/text-field';
import type { ProjectNames } from '@/workflows/projects';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

export interface NameForm {
  readonly names: ProjectNames;
  /** Empty until the first call of `validate`. */
  readonly errors: Partial<Record<keyof ProjectNames, string | null>>;
  setName(field: keyof ProjectNames, name: string): void;
  /** Shows the errors. Returns the trimmed names, or `null` if one is invalid. */
  validate(): ProjectNames | null;
}

export function useNameForm(initialNames: ProjectNames, siblingNames: readonly string[]): NameForm {
  const [names, setNames] = useState(initialNames);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = {
    familyName: validateFamilyName(names.familyName),
    styleName: validateLinkedStyleName(names.styleName, siblingNames),
  };
  return {
    names,
    errors: showsErrors ? errors : {},
    setName: (field, name) => setNames((current) => ({ ...current, [field]: name })),
    validate() {
      setShowsErrors(true);
      if (errors.familyName || errors.styleName) return null;
      return { familyName: names.familyName.trim(), styleName: names.styleName.trim() };
    },
  };
}

interface NameFieldsProps {
  readonly form: NameForm;
  readonly familyHint?: string;
}

export function NameFields({ form, familyHint }: NameFieldsProps) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const inputProps = {
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <TextField
        {...inputProps}
        label="Family name"
        placeholder="My Handwriting"
        value={form.names.familyName}
        onChangeText={(name) => form.setName('familyName', name)}
        error={form.errors.familyName}
        hint={familyHint}
        style={!isStacked && styles.familyField}
      />
      <TextField
        {...inputProps}
        label="Style"
        value={form.names.styleName}
        onChangeText={(name) => form.setName('styleName', name)}
        error={form.errors.styleName}
        style={!isStacked && styles.styleField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  familyField: { flex: 5 },
  styleField: { flex: 3 },
});
