import type { BottomTabBarProps } from 'expo-router/tabs';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ligature from 'lucide-react-native/icons/ligature';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { ICON_SIZE, MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const PROJECT_TABS = [
  { routeName: 'index', label: 'Glyphs', icon: LayoutGrid },
  { routeName: 'spacing', label: 'Spacing', icon: MoveHorizontal },
  { routeName: 'features', label: 'Features', icon: Ligature },
  { routeName: 'info', label: 'Font info', icon: Info },
  { routeName: 'export', label: 'Export', icon: Share },
];

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = PROJECT_TABS.find(({ routeName }) => routeName === route.name);
          if (!tab) throw new Error(`PROJECT_TABS has no entry for the route ${route.name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={tab.label}
              onPress={() => navigateToTab(route.key)}
              style={styles.tab}
            >
              <tab.icon size={ICON_SIZE} color={colors[color]} />
              <Text
                variant="tiny"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.fill },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
