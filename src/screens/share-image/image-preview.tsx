import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg from 'react-native-svg';

import type { TextImage } from '@/core/formats/text-image/layout-text-image';
import type { TextImageColors } from '@/core/formats/text-image/write-text-svg';
import { GlyphPaths } from '@/screens/shared/glyph-paths';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { Checkerboard } from './checkerboard';
import { isLightColor } from './swatches';

const WINDOW_HEIGHT_RATIO = 0.24;
/** Leaves room for the message field above the keyboard of a small phone. */
const TYPING_WINDOW_HEIGHT_RATIO = 0.14;

interface ImagePreviewProps {
  readonly image: TextImage;
  readonly colors: TextImageColors;
  readonly emptyMessage: string;
}

/** The image, scaled to fit a card that continues its background. */
export function ImagePreview({
  image: { glyphs, frame },
  colors,
  emptyMessage,
}: ImagePreviewProps) {
  const styles = useStyles();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const heightRatio = isTyping ? TYPING_WINDOW_HEIGHT_RATIO : WINDOW_HEIGHT_RATIO;
  const height = Math.round(useWindowDimensions().height * heightRatio);
  if (!frame) {
    return (
      <View style={[styles.card, styles.emptyCard, { minHeight: height }]}>
        <Text color="textSecondary" isCentered>
          {emptyMessage}
        </Text>
      </View>
    );
  }
  const { textColor, backgroundColor } = colors;
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the image"
      style={[styles.card, { height }, backgroundColor !== null && { backgroundColor }]}
    >
      {backgroundColor === null && <Checkerboard isDark={isLightColor(textColor)} />}
      <View style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${frame.xMin} ${-frame.yMax} ${frame.xMax - frame.xMin} ${frame.yMax - frame.yMin}`}
        >
          {glyphs.map(({ glyph, x, y }, index) => (
            <GlyphPaths key={index} glyph={glyph} color={textColor} x={x} y={y} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.fill, overflow: 'hidden' },
  emptyCard: { backgroundColor: colors.surface, justifyContent: 'center', paddingHorizontal: 24 },
  drawing: { flex: 1 },
}));
