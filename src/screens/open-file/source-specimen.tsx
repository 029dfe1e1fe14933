import { View } from 'react-native';

import type { Font } from '@/core/font/types';
import { FontText } from '@/screens/shared/font-text';
import { formatList } from '@/ui/format';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { createSpecimen } from './specimen';

export function SourceSpecimen({ fonts }: { readonly fonts: readonly Font[] }) {
  const colors = useColors();
  const styles = useStyles();
  const { font: specimenFont, text } = createSpecimen(fonts);
  return (
    <View style={styles.card}>
      {text !== '' && (
        <FontText
          font={specimenFont}
          text={text}
          fontSize={52}
          overflow="shrink"
          color={colors.onBrand}
        />
      )}
      <View>
        <Text role="heading" variant="headline" color="onBrand">
          {formatList([...new Set(fonts.map((font) => font.familyName))])}
        </Text>
        <Text variant="caption" color="onBrand">
          {fonts.map((font) => font.styleName).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 8,
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
}));
