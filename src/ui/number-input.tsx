import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { clamp } from '@/core/runtime/clamp';

import { formatNumber, parseInteger } from './format';
import { SIGNED_NUMBER_KEYBOARD, TextInput, type TextInputProps } from './text-input';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from './tokens';

export interface NumberInputProps {
  readonly accessibilityLabel: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  /** Called when editing ends with another whole number, clamped to `min`..`max`. */
  readonly onChange: (value: number) => void;
  readonly onFocus?: () => void;
  readonly style?: TextInputProps['style'];
}

/** A whole number that can be typed over. It needs a new `key` when it edits another quantity. */
export function NumberInput({
  accessibilityLabel,
  value,
  min,
  max,
  onChange,
  onFocus,
  style,
}: NumberInputProps) {
  const [draft, setDraft] = useState<{ text: string; baseValue: number } | null>(null);
  // A change from elsewhere, such as a stepper or Undo, replaces the typed text.
  if (draft && draft.baseValue !== value) setDraft(null);

  function commitDraft() {
    const typedValue = draft && parseInteger(draft.text);
    setDraft(null);
    if (typedValue === null) return;
    const clampedValue = clamp(typedValue, min, max);
    if (clampedValue !== value) onChange(clampedValue);
  }

  // A focused input gets no blur event when its sheet closes or its screen is left.
  const commitOnUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => commitOnUnmount(), []);

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={draft?.text ?? formatNumber(value)}
      onChangeText={(text) => setDraft({ text, baseValue: value })}
      onFocus={onFocus}
      onBlur={commitDraft}
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      returnKeyType="done"
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: 56,
    height: MIN_TOUCH_SIZE,
    textAlign: 'center',
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
