import Check from 'lucide-react-native/icons/check';
import { ScrollView, View } from 'react-native';

import type { Color } from '@/core/font/types';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { LIGHT_COLORS, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { Checkerboard } from './checkerboard';
import { getContrastingColor, type Swatch } from './swatches';

interface SwatchRowProps<Value extends Color | null> {
  readonly label: string;
  readonly swatches: readonly Swatch<Value>[];
  readonly value: Value;
  readonly onChange: (color: Value) => void;
}

export function SwatchRow<Value extends Color | null>({
  label,
  swatches,
  value,
  onChange,
}: SwatchRowProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.swatches}
      >
        {swatches.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={color === value}
            accessibilityLabel={name}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, color !== null && { backgroundColor: color }]}>
              {color === null && <Checkerboard squareSize={6} />}
              {color === value && (
                <View>
                  <Check
                    size={18}
                    strokeWidth={3}
                    color={color === null ? LIGHT_COLORS.textPrimary : getContrastingColor(color)}
                  />
                </View>
              )}
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { paddingHorizontal: 16 },
  swatches: { paddingHorizontal: 12 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.placeholder,
    overflow: 'hidden',
  },
}));
