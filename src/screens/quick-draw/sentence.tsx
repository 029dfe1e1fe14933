import { useWindowDimensions, View } from 'react-native';

import { createMarkPreview } from '@/core/font/composition/mark-previews';
import type { Font, GlyphId } from '@/core/font/types';
import type { QuickDrawStep } from '@/core/quick-draw/sequence';
import { setAutomaticSideBearings } from '@/core/spacing/auto-space';
import { FontText } from '@/screens/shared/font-text';
import { SCREEN_MARGIN } from '@/ui/tokens';

/** The em size follows the window's height, so that a small phone keeps room for the canvas. */
const FONT_SIZE_PER_HEIGHT = 0.033;
const HEIGHT_EM = 3.4;

interface SentenceProps {
  readonly font: Font;
  readonly step: QuickDrawStep;
  /** The version on the canvas. */
  readonly glyphId: GlyphId;
}

/** Fills in with the user's letters. Its height is fixed, so the canvas never moves mid-letter. */
export function Sentence({ font, step, glyphId }: SentenceProps) {
  const fontSize = Math.round(useWindowDimensions().height * FONT_SIZE_PER_HEIGHT);
  const markPreview = step.glyph.isMark ? createMarkPreview(font, glyphId) : null;
  const content = markPreview ?? {
    font: setAutomaticSideBearings(font, glyphId),
    text: step.section.sentence,
  };
  return (
    <View
      style={{
        height: fontSize * HEIGHT_EM,
        justifyContent: 'center',
        paddingHorizontal: SCREEN_MARGIN,
      }}
    >
      <FontText {...content} fontSize={fontSize} overflow="shrink" isCentered />
    </View>
  );
}
