import { StyleSheet } from 'react-native';

import type { IconComponent } from './icon';
import { useColors } from './theme';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconComponent;
  readonly color?: ColorName;
  /** The color of a circle behind the icon. */
  readonly ground?: ColorName;
  /** Makes the button a toggle, highlighted while on. */
  readonly isOn?: boolean;
}

export function IconButton({
  icon: Icon,
  color = 'textPrimary',
  ground,
  isOn,
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const visibleGround = isOn ? 'accentSubtle' : ground;
  return (
    <Touchable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      style={[styles.button, visibleGround && { backgroundColor: colors[visibleGround] }, style]}
      {...props}
    >
      <Icon size={ICON_SIZE} color={colors[isOn ? 'accent' : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
