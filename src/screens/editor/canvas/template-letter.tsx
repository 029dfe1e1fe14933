import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Text as SvgText } from 'react-native-svg';

import type { Template } from '@/core/tools/template';
import { useColors } from '@/ui/theme';

import type { ViewportProps } from './use-viewport';

/** Points per em at which the letter is laid out, before the viewport scales it. */
const EM_SIZE = 256;
/** The area that the letter may cover, in ems from the baseline. */
const TOP_EMS = 1.25;
const BOTTOM_EMS = 0.5;
const WIDTH_EMS_PER_CHARACTER = 1.25;

interface TemplateLetterProps extends ViewportProps {
  readonly template: Template | null;
  readonly unitsPerEm: number;
}

/** The system font's letter, behind the canvas. Unlike Skia, SVG text falls back to any script. */
export function TemplateLetter({ viewport, template, unitsPerEm }: TemplateLetterProps) {
  const colors = useColors();
  const placement = useAnimatedStyle(() => {
    const { zoom, originX, originY } = viewport.get();
    const emSize = zoom * unitsPerEm;
    // A view scales around its center.
    const growth = (emSize - EM_SIZE) / 2;
    return {
      transform: [
        { translateX: originX + growth },
        { translateY: originY - emSize + growth },
        { scale: emSize / EM_SIZE },
      ],
    };
  });
  const pointsPerUnit = EM_SIZE / unitsPerEm;
  const width = WIDTH_EMS_PER_CHARACTER * EM_SIZE * Array.from(template?.text ?? '').length;
  return (
    <Animated.View testID="em-square" aria-hidden style={[styles.emSquare, placement]}>
      {template && (
        <Svg
          testID="template-letter"
          width={width}
          height={(TOP_EMS + BOTTOM_EMS) * EM_SIZE}
          style={[styles.letter, { left: template.centerX * pointsPerUnit - width / 2 }]}
        >
          <SvgText
            x={width / 2}
            y={TOP_EMS * EM_SIZE}
            textAnchor="middle"
            fontFamily="sans-serif"
            fontSize={template.fontSize * pointsPerUnit}
            fill={colors.template}
          >
            {template.text}
          </SvgText>
        </Svg>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  emSquare: { position: 'absolute', left: 0, top: 0, width: EM_SIZE, height: EM_SIZE },
  letter: { position: 'absolute', top: (1 - TOP_EMS) * EM_SIZE },
});
