import Pipette from 'lucide-react-native/icons/pipette';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Color } from '@/core/font/types';
import { ColorPicker } from '@/ui/color-picker';
import { ColorSwatch } from '@/ui/color-swatch';
import { IconButton } from '@/ui/icon-button';
import { Sheet, SheetBody } from '@/ui/sheet';
import { Text } from '@/ui/text';

import type { Swatch } from './swatches';

/** Keeps the preview visible above the sheet. */
const SHEET_HEIGHT_RATIO = 0.62;

interface SwatchRowProps<Value extends Color | null> {
  readonly label: string;
  readonly swatches: readonly Swatch<Value>[];
  readonly value: Value;
  readonly onChange: (color: Value | Color) => void;
}

/** Ready-made colors, and a picker for any other. */
export function SwatchRow<Value extends Color | null>({
  label,
  swatches,
  value,
  onChange,
}: SwatchRowProps<Value>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = swatches.every(({ color }) => color !== value);
  const shownSwatches = isCustom ? [{ name: 'Custom', color: value }, ...swatches] : swatches;
  return (
    <View>
      <Text variant="captionStrong" color="textSecondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={styles.row}>
        <ScrollView
          role="radiogroup"
          aria-label={label}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {shownSwatches.map(({ name, color }) => (
            <ColorSwatch
              key={name}
              color={color}
              isSelected={color === value}
              accessibilityLabel={name}
              onPress={() => onChange(color)}
            />
          ))}
        </ScrollView>
        <IconButton
          icon={Pipette}
          color="accent"
          accessibilityLabel={`Other ${label.toLowerCase()}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Sheet
        isOpen={isPickerOpen}
        title={label}
        backdrop="clear"
        maxHeightRatio={SHEET_HEIGHT_RATIO}
        onClose={() => setIsPickerOpen(false)}
      >
        <SheetBody>
          <ColorPicker color={value} onPreview={onChange} onCommit={onChange} />
        </SheetBody>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4 },
  row: { flexDirection: 'row', marginHorizontal: -4 },
});
