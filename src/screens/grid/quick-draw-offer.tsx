import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';

import { hasAnyDrawing } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';
import { getProjectPath } from '@/screens/shared/navigation';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, RADII, SCREEN_MARGIN } from '@/ui/tokens';

/** A floating button, or for a font without any drawing a card that explains it. */
export function QuickDrawOffer({ font }: { readonly font: Font }) {
  const styles = useStyles();
  const isNewFont = !hasAnyDrawing(font);
  const button = (
    <Button
      label="Quick draw"
      icon={PenLine}
      size="medium"
      onPress={() => router.navigate(getProjectPath(font.id, 'quick-draw'))}
      style={isNewFont ? null : styles.floatingButton}
    />
  );
  if (!isNewFont) return button;
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Start here
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          One letter at a time, in about ten minutes.
        </Text>
      </View>
      {button}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const floating = {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: 12,
    boxShadow: FLOATING_SHADOW,
  } as const;
  return {
    floatingButton: { ...floating, minHeight: 48, paddingHorizontal: 18 },
    card: {
      ...floating,
      left: SCREEN_MARGIN,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 8,
      padding: 12,
      paddingLeft: 16,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.fill,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1, minWidth: 120 },
  };
});
