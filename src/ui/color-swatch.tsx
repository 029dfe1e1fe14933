import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useColors } from './theme';
import { MIN_TOUCH_SIZE, RADII } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const DIAMETER = 28;
const HATCHING = [8, 16, 24, 32, 40, 48].map((offset) => `M${offset} 0L0 ${offset}`).join('');

interface ColorSwatchProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** Hatching shows through a translucent color, and stands alone for `null`. */
  readonly color: string | null;
  /** Makes the swatch one choice of several. */
  readonly isSelected?: boolean;
}

export function ColorSwatch({ color, isSelected, ...props }: ColorSwatchProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      style={styles.target}
      {...props}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.disc}>
          <Svg width={DIAMETER} height={DIAMETER}>
            <Path d={HATCHING} stroke={colors.placeholder} strokeWidth={2} />
            {color && <Path d={`M0 0H${DIAMETER}V${DIAMETER}H0Z`} fill={color} />}
          </Svg>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderRadius: RADII.full, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  disc: {
    overflow: 'hidden',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.placeholder,
    backgroundColor: colors.surface,
  },
}));
