import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** Equal in every state, so that the canvas above keeps its size when a stroke changes the state. */
const COMPOSITION_PANEL_HEIGHT = 60;

export function PanelRow({ children }: { readonly children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

/** A sentence that takes the free width of the row. */
export function PanelMessage({ children }: { readonly children: string }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={3}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={useStyles().message}
    >
      {children}
    </Text>
  );
}

interface PanelActionProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

/** A button whose label stays on one line at any text size. */
export function PanelAction({ label, accessibilityLabel = label, ...props }: PanelActionProps) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} style={useStyles().action} {...props}>
      <Text
        variant="label"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: COMPOSITION_PANEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  message: { flex: 1, maxHeight: COMPOSITION_PANEL_HEIGHT - 4 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    backgroundColor: colors.accentSubtle,
  },
}));
