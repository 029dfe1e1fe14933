import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';

/** Equal for all tools, so that switching tools does not resize the canvas. */
export const OPTION_BAR_HEIGHT = 64;

interface ChildrenProps {
  readonly children: ReactNode;
}

/** A row whose children share its width. */
export function OptionBar({ children }: ChildrenProps) {
  return <View style={[styles.bar, styles.row]}>{children}</View>;
}

/** A row of buttons that scrolls sideways on a narrow screen. */
export function ScrollingOptionBar({ children }: ChildrenProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.row, styles.scrollingRow]}
    >
      {children}
    </ScrollView>
  );
}

/** Says how the tool is used. */
export function OptionHint({ children }: { readonly children: string }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={3}
      maxFontSizeMultiplier={1.15}
      style={styles.hint}
    >
      {children}
    </Text>
  );
}

interface OptionPillProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** The default is `accessibilityLabel`. */
  readonly children?: ReactNode;
  readonly isOn?: boolean;
}

export function OptionPill({ children, isOn, ...props }: OptionPillProps) {
  const pillStyles = usePillStyles();
  return (
    <Touchable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      style={[pillStyles.pill, isOn && pillStyles.onPill]}
      {...props}
    >
      <Text
        variant="value"
        color={isOn ? 'accent' : 'textPrimary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.pillLabel}
      >
        {children ?? props.accessibilityLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: OPTION_BAR_HEIGHT,
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 16 },
  scrollingRow: { flexGrow: 1, justifyContent: 'space-evenly', gap: 0, paddingHorizontal: 6 },
  hint: { flex: 1, paddingLeft: 6 },
  pillLabel: { fontSize: 14 },
});

const usePillStyles = createThemedStyles((colors) => ({
  pill: {
    height: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  onPill: { backgroundColor: colors.accentSubtle },
}));
