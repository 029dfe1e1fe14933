import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundPoint } from '@/core/geometry/point-arithmetic';
import type { Point } from '@/core/geometry/types';
import { Button } from '@/ui/button';
import { formatNumber, parseInteger } from '@/ui/format';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { SIGNED_NUMBER_KEYBOARD } from '@/ui/text-input';
import { MAX_BAR_FONT_SCALE } from '@/ui/tokens';

import { OptionPill } from './option-bar';

/** TrueType outlines hold coordinates up to this magnitude. */
const MAX_COORDINATE = 16383;
const AXES = ['x', 'y'] as const;

interface CoordinatesProps {
  readonly position: Point;
  readonly onChange: (position: Point) => void;
}

function validateCoordinate(text: string): string | null {
  const value = parseInteger(text);
  if (value === null) return 'Enter a whole number.';
  return Math.abs(value) > MAX_COORDINATE ? `Stay within ±${MAX_COORDINATE}.` : null;
}

function CoordinatesForm({ position, onChange }: CoordinatesProps) {
  const rounded = roundPoint(position);
  const [texts, setTexts] = useState({ x: String(rounded.x), y: String(rounded.y) });
  const isValid = AXES.every((axis) => validateCoordinate(texts[axis]) === null);

  function submitPosition() {
    if (isValid) onChange({ x: parseInteger(texts.x)!, y: parseInteger(texts.y)! });
  }

  return (
    <>
      <SheetBody>
        <View style={styles.fields}>
          {AXES.map((axis) => (
            <TextField
              key={axis}
              label={axis.toUpperCase()}
              value={texts[axis]}
              error={validateCoordinate(texts[axis])}
              onChangeText={(text) => setTexts({ ...texts, [axis]: text })}
              onSubmitEditing={submitPosition}
              keyboardType={SIGNED_NUMBER_KEYBOARD}
              selectTextOnFocus
              style={styles.field}
            />
          ))}
        </View>
      </SheetBody>
      <SheetFooter>
        <Button label="Move" isDisabled={!isValid} onPress={submitPosition} />
      </SheetFooter>
    </>
  );
}

function AxisLabel({ children }: { readonly children: string }) {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {children}
    </Text>
  );
}

/** Shows a position, and opens a sheet in which to type another. */
export function CoordinatesControl({ position, onChange }: CoordinatesProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { x, y } = roundPoint(position);
  return (
    <>
      <OptionPill accessibilityLabel={`Position: X ${x}, Y ${y}`} onPress={() => setIsOpen(true)}>
        <AxisLabel>{'X '}</AxisLabel>
        {formatNumber(x)}
        <AxisLabel>{'   Y '}</AxisLabel>
        {formatNumber(y)}
      </OptionPill>
      <Sheet isOpen={isOpen} title="Position" backdrop="clear" onClose={() => setIsOpen(false)}>
        <CoordinatesForm
          position={position}
          onChange={(changed) => {
            setIsOpen(false);
            onChange(changed);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
