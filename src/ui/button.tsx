import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { IconComponent } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { ground: 'accent', content: 'onAccent' },
  secondary: { ground: 'accentSubtle', content: 'accent' },
  neutral: { ground: 'fill', content: 'textPrimary' },
  destructive: { ground: 'negative', content: 'onAccent' },
  plain: { ground: null, content: 'accent' },
  plainDestructive: { ground: null, content: 'negative' },
} satisfies Record<string, { ground: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  /** `large` is the main action of a screen or sheet. */
  readonly size?: 'large' | 'medium';
  readonly icon?: IconComponent;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  /** For a label that is ambiguous out of context, such as "Add". */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isDisabled,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  // Large text needs the icon's width to stay on one line.
  const showsIcon = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE && !isBusy;
  const { ground, content } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        ground ? { backgroundColor: colors[ground] } : styles.plain,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {showsIcon && Icon && <Icon size={size === 'large' ? 20 : 18} color={colors[content]} />}
      <Text
        variant={size === 'large' ? 'headline' : 'label'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.full,
    paddingVertical: 8,
    minWidth: MIN_TOUCH_SIZE,
  },
  large: { minHeight: 52, paddingHorizontal: 20 },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  plain: { paddingHorizontal: 4, gap: 6 },
  label: { flexShrink: 1 },
});
