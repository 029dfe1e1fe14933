import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { TextInput, type TextInputProps } from '@/ui/text-input';
import { useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE } from '@/ui/tokens';

export interface FieldRowProps extends Omit<TextInputProps, 'accessibilityLabel' | 'style'> {
  readonly label: string;
  readonly error?: string | null;
}

/** A labelled input in a card, with its error below. Long or large text goes below its label. */
export function FieldRow({ label, error, ...input }: FieldRowProps) {
  const colors = useColors();
  const hasLargeText = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  const isStacked = input.multiline || hasLargeText;
  return (
    <View>
      <View style={isStacked ? styles.stack : styles.row}>
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        <TextInput
          accessibilityLabel={label}
          returnKeyType={input.multiline ? 'default' : 'done'}
          style={[
            styles.input,
            !isStacked && styles.inlineInput,
            input.multiline && styles.multilineInput,
            error ? { color: colors.negative } : null,
          ]}
          {...input}
        />
      </View>
      {error ? <FieldError message={error} style={styles.error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { paddingTop: 14 },
  label: { flexShrink: 1 },
  input: { minHeight: 48, fontSize: 15, fontWeight: '500' },
  inlineInput: { flex: 1, minWidth: 96, textAlign: 'right' },
  multilineInput: { minHeight: 72, maxHeight: 180, paddingVertical: 8, textAlignVertical: 'top' },
  error: { marginTop: -4, paddingBottom: 10 },
});
