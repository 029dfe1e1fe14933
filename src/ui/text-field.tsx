import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'style'> {
  readonly label: string;
  readonly error?: string | null;
  readonly hint?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A framed input for sheets, with its label inside and its error below. */
export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={style}>
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, error ? styles.invalidFrame : null]}
      >
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          aria-hidden
          style={styles.label}
        >
          {label}
        </Text>
        <TextInput
          accessibilityLabel={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
          {...props}
        />
      </View>
      {error ? <FieldError message={error} style={styles.note} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({
  message,
  style,
}: {
  readonly message: string;
  readonly style?: TextInputProps['style'];
}) {
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="negative" style={style}>
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    backgroundColor: colors.background,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.negative },
  label: { paddingHorizontal: 12, paddingTop: 6, fontSize: 12 },
  // The input reaches up under the label, so that a tap anywhere in the frame focuses it.
  input: {
    minHeight: MIN_TOUCH_SIZE + 10,
    marginTop: -24,
    paddingTop: 23,
    paddingBottom: 7,
    paddingHorizontal: 12,
  },
  multilineInput: { minHeight: 88, marginTop: 0, paddingTop: 0, textAlignVertical: 'top' },
  note: { marginTop: 6, marginHorizontal: 4 },
}));
