import { StyleSheet, View } from 'react-native';

import type { Font } from '@/core/font/types';
import { getMaxWeightRatio, MIN_WEIGHT_RATIO } from '@/core/styling/restyle-font';
import { FontText } from '@/screens/shared/font-text';
import { Card, Separator } from '@/ui/card';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';

import { usePreviewFont } from './use-preview-font';

export const UNCHANGED_PERCENT = 100;
const PERCENT_STEP = 5;
const PREVIEW_FONT_SIZE = 46;
const PREVIEW_HEIGHT = 128;

interface ThicknessCardProps {
  readonly font: Font;
  readonly text: string;
  /** The stroke width as a percentage of the present one. */
  readonly percent: number;
  readonly onChange: (percent: number) => void;
}

/** A fixed line break keeps words from jumping between lines while the letters widen. */
function breakInTwo(text: string): string {
  const words = text.split(' ');
  const middleIndex = Math.ceil(words.length / 2);
  return `${words.slice(0, middleIndex).join(' ')}\n${words.slice(middleIndex).join(' ')}`.trim();
}

export function ThicknessCard({ font, text, percent, onChange }: ThicknessCardProps) {
  const previewFont = usePreviewFont(font, text, percent / 100);
  const maxPercent = Math.floor((100 * getMaxWeightRatio(font)) / PERCENT_STEP) * PERCENT_STEP;
  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        <FontText
          font={previewFont}
          text={breakInTwo(text)}
          fontSize={PREVIEW_FONT_SIZE}
          overflow="shrink"
          isCentered
        />
      </View>
      <Separator />
      <View>
        <Slider
          label="Thickness"
          value={percent}
          valueText={`${percent}%`}
          min={100 * MIN_WEIGHT_RATIO}
          max={maxPercent}
          step={PERCENT_STEP}
          onChange={onChange}
        />
        <Text variant="caption" color="textSecondary">
          Changes all your letters, and the Brush to match.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  preview: { height: PREVIEW_HEIGHT, justifyContent: 'center' },
});
