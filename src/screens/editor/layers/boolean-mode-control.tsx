import SquaresExclude from 'lucide-react-native/icons/squares-exclude';
import SquaresIntersect from 'lucide-react-native/icons/squares-intersect';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import SquaresUnite from 'lucide-react-native/icons/squares-unite';
import { View } from 'react-native';

import type { BooleanMode } from '@/core/font/types';
import type { IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const BOOLEAN_MODES: Readonly<Record<BooleanMode, { label: string; icon?: IconComponent }>> =
  {
    none: { label: 'None' },
    unite: { label: 'Unite', icon: SquaresUnite },
    subtract: { label: 'Subtract', icon: SquaresSubtract },
    intersect: { label: 'Intersect', icon: SquaresIntersect },
    exclude: { label: 'Exclude', icon: SquaresExclude },
  };

interface BooleanModeControlProps {
  readonly value: BooleanMode;
  readonly onChange: (mode: BooleanMode) => void;
}

/** Five labels do not fit a phone, so only the chosen mode shows its own beside the icon. */
export function BooleanModeControl({ value, onChange }: BooleanModeControlProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Effect on the layers below" style={styles.track}>
      {(Object.keys(BOOLEAN_MODES) as BooleanMode[]).map((mode) => {
        const { label, icon: Icon } = BOOLEAN_MODES[mode];
        const isSelected = mode === value;
        const color = isSelected ? 'accent' : 'textPrimary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onChange(mode)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selectedContent]}>
              {Icon && <Icon size={20} color={colors[color]} />}
              {(isSelected || !Icon) && (
                <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1}>
                  {label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.cell, backgroundColor: colors.fill },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: RADII.cell - 3,
  },
  selectedContent: {
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(12, 12, 17, 0.14)',
  },
}));
