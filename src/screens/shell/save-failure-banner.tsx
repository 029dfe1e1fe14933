import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLibrary, useSaveStatus } from '@/store/library-context';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { ICON_SIZE, MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from '@/ui/tokens';

const FAILURE_TEXTS = {
  diskFull: {
    title: 'Storage is full',
    advice: 'Keep the app open and free some space. Your latest changes will then be saved.',
  },
  failed: {
    title: 'Changes aren’t saved yet',
    advice: 'Keep the app open while it tries again, or use Share project to keep a copy.',
  },
};

/** Shows a banner above `children` for as long as edits cannot be saved. */
export function SaveFailureBanner({ children }: { readonly children: ReactNode }) {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const library = useLibrary();
  const status = useSaveStatus();
  const failure = status === 'diskFull' || status === 'failed' ? FAILURE_TEXTS[status] : null;
  return (
    <View style={styles.root}>
      {failure && (
        <View
          role="alert"
          aria-live="assertive"
          style={[styles.banner, { paddingTop: insets.top + 8 }]}
        >
          <TriangleAlert size={ICON_SIZE} color={colors.negative} />
          <View style={styles.root}>
            <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {failure.title}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {failure.advice}
            </Text>
          </View>
          <Button
            label="Retry"
            variant="plainDestructive"
            size="medium"
            onPress={() => void library.flush()}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={failure ? { ...insets, top: 0 } : insets}>
        <View style={styles.root}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 10,
    backgroundColor: colors.negativeSubtle,
  },
}));
