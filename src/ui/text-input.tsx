import type { ComponentProps } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';

import { useColors } from './theme';
import { MAX_FONT_SCALE } from './tokens';

/** The numeric keypads of iOS have no minus key. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  readonly accessibilityLabel: string;
}

/** A themed text input without a frame. */
export function TextInput({ accessibilityLabel, style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      aria-label={accessibilityLabel}
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[
        {
          color: colors.textPrimary,
          fontSize: 17,
          padding: 0,
          minWidth: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
      {...props}
    />
  );
}
