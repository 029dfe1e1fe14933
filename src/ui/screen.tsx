import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { ScrollFade } from './scroll-fade';
import { Text } from './text';
import { useColors } from './theme';
import { CONTENT_COLUMN, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface ChildrenProps {
  readonly children: ReactNode;
}

interface ScreenProps extends ChildrenProps {
  readonly ground?: ColorName;
  /** The tab bar already keeps clear of the home indicator. */
  readonly isAboveTabBar?: boolean;
}

/** The root of a screen: its ground and the safe area. */
export function Screen({ ground = 'background', isAboveTabBar = false, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[ground],
        paddingTop: insets.top,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </View>
  );
}

interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onBack: () => void;
  /** Makes the title a button that opens a menu. */
  readonly titleAction?: { readonly accessibilityLabel: string; readonly onPress: () => void };
  /** Icon buttons at the end of the bar. */
  readonly children?: ReactNode;
}

export function Header({ title, subtitle, onBack, titleAction, children }: HeaderProps) {
  const colors = useColors();
  const titles = (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {titleAction && (
          <View>
            <ChevronDown size={16} color={colors.textSecondary} />
          </View>
        )}
      </View>
      {subtitle ? (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />
      {titleAction ? (
        <Touchable
          {...titleAction}
          accessibilityHint={`${title}, ${subtitle}`}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScreenBody({ children }: ChildrenProps) {
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={48}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        {children}
      </KeyboardAwareScrollView>
      <ScrollFade />
    </>
  );
}

/** The main actions, fixed below the body. */
export function ScreenFooter({ children }: ChildrenProps) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 8 },
  titles: { flex: 1, paddingRight: 4, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  scroll: { flex: 1 },
  body: { ...CONTENT_COLUMN, flexGrow: 1, gap: 12, paddingTop: 4, paddingBottom: 16 },
  footer: { ...CONTENT_COLUMN, gap: 8, paddingTop: 8, paddingBottom: 12 },
});
