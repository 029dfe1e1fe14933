import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.35;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  readonly accessibilityLabel: string;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a label, a role, and pressed and disabled appearances. */
export function Touchable({
  accessibilityLabel,
  isDisabled = false,
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
