import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_BAR_FONT_SCALE, RADII } from './tokens';

interface SheetHeaderContent {
  readonly title: string;
  readonly actions: ReactNode;
  readonly onClose: () => void;
  readonly onHeightChange: (height: number) => void;
}

/** The bottom sheet library creates its handle from a component type, so a context replaces props. */
export const SheetHeaderContext = createContext<SheetHeaderContent | null>(null);

/** The draggable top of a sheet. */
export function SheetHeader() {
  const styles = useStyles();
  const content = use(SheetHeaderContext);
  if (!content) throw new Error('SheetHeader must be rendered inside SheetHeaderContext');
  return (
    <View onLayout={(event) => content.onHeightChange(event.nativeEvent.layout.height)}>
      <View style={styles.grabber} />
      <View style={styles.bar}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {content.title}
        </Text>
        {content.actions ?? (
          <IconButton
            icon={X}
            color="textSecondary"
            accessibilityLabel="Close"
            onPress={content.onClose}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: RADII.full,
    backgroundColor: colors.placeholder,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingLeft: 20,
    paddingRight: 12,
    paddingVertical: 6,
  },
  title: { flex: 1 },
}));
