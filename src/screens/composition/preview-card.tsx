import { View } from 'react-native';

import type { Font } from '@/core/font/types';
import { FontText } from '@/screens/shared/font-text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

const FONT_SIZE = 68;

/** Shows the effect of a sheet's controls, since the sheet covers much of the canvas. */
export function PreviewCard({ font, text }: { readonly font: Font; readonly text: string }) {
  return (
    <View style={useStyles().card}>
      <FontText font={font} text={text} fontSize={FONT_SIZE} overflow="shrink" isCentered />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 16,
    paddingTop: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
