import type { Ref } from 'react';
import { View } from 'react-native';

import type { Font } from '@/core/font/types';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import type { CapturedView } from '@/services/view-capture';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { FamilyTitle } from './family-title';
import { FontText } from './font-text';
import { getSpecimenText } from './specimen-text';

const SAMPLE_SIZE = 21;
const MAX_SAMPLE_LINE_COUNT = 4;

interface SpecimenCardProps {
  readonly font: Font;
  readonly caption?: string;
  readonly showsColor?: boolean;
  /** The card without its rounded corners, which an image would show as gaps. */
  readonly captureRef?: Ref<CapturedView>;
}

/** The family name and a sample line, set in the font as far as it has the characters. */
export function SpecimenCard({ font, caption, showsColor, captureRef }: SpecimenCardProps) {
  const colors = useColors();
  const styles = useStyles();
  const sample = getSpecimenText(buildLayoutRules(font));
  return (
    <View style={styles.clip}>
      <View ref={captureRef} collapsable={false} style={styles.card}>
        <FamilyTitle font={font} color="onBrand" showsColor={showsColor} />
        {sample === '' ? (
          <Text color="onBrand">Your letters appear here as you draw them.</Text>
        ) : (
          <FontText
            font={font}
            color={colors.onBrand}
            showsColor={showsColor}
            text={sample}
            fontSize={SAMPLE_SIZE}
            maxLineCount={MAX_SAMPLE_LINE_COUNT}
          />
        )}
        {caption ? (
          <Text variant="caption" color="onBrand" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clip: { borderRadius: RADII.card, overflow: 'hidden' },
  card: { backgroundColor: colors.brand, paddingHorizontal: 20, paddingVertical: 18 },

  caption: { marginTop: 10, opacity: 0.9 },
}));
