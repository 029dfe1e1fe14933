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
/** Room for two lines. It is fixed, so that the slider stays under the finger when text wraps. */
const PREVIEW_HEIGHT = 128;

interface ThicknessCardProps {
  readonly font: Font;
  readonly text: string;
  /** The stroke width as a percentage of the present one. */
  readonly percent: number;
  readonly onChange: (percent: number) => void;
}

export function ThicknessCard({ font, text, percent, onChange }: ThicknessCardProps) {
  const previewFont = usePreviewFont(font, text, percent / 100);
  const maxPercent = Math.floor((100 * getMaxWeightRatio(font)) / PERCENT_STEP) * PERCENT_STEP;
  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        <FontText
          font={previewFont}
          text={text}
          fontSize={PREVIEW_FONT_SIZE}
          maxLineCount={2}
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
          Changes every letter in {font.styleName}, and your Brush to match.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  preview: { height: PREVIEW_HEIGHT, justifyContent: 'center' },
});
