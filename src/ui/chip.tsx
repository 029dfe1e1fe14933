import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for an independent switch. */
  readonly role?: 'button' | 'radio' | 'checkbox';
  /** The color while not selected: `surface` on the background, `fill` on a card or sheet. */
  readonly ground?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  ground = 'surface',
}: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'textPrimary' : ground] }]}>
        <Text
          color={isSelected ? 'background' : 'textPrimary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls sideways, from edge to edge of its parent. */
export function ChipRow({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    borderRadius: RADII.full,
    paddingHorizontal: 14,
    paddingVertical: 7,
    alignItems: 'center',
  },
  label: { fontSize: 14, fontWeight: '500' },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
