import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { G, Rect } from 'react-native-svg';

import { applyPreview, type SpacingPreview } from '@/core/spacing/preview';
import { ShapedGlyphs } from '@/screens/shared/shaped-glyphs';
import { useColors } from '@/ui/theme';

import type { SelectedItem } from './selection';
import { PARAGRAPH_PADDING, type SampleLayout } from './sample-layout';

interface SampleParagraphProps {
  readonly layout: SampleLayout;
  readonly preview: SpacingPreview;
  readonly selectedItem?: SelectedItem;
}

/** The wrapped sample text, with `preview` applied. */
export function SampleParagraph({ layout, preview, selectedItem }: SampleParagraphProps) {
  const colors = useColors();
  const { lines, metrics, width, scale, lineHeight, baseline } = layout;
  const height = Math.max(lines.length, 1) * lineHeight;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height * scale}
      viewBox={`${-PARAGRAPH_PADDING / scale} 0 ${width / scale} ${height}`}
    >
      {lines.map((line, lineIndex) => {
        const glyphs = applyPreview(line, preview);
        const item = selectedItem?.lineIndex === lineIndex ? selectedItem : undefined;
        const first = item && glyphs[line.indexOf(item.first)];
        const last = item && glyphs[line.indexOf(item.second ?? item.first)];
        return (
          <G key={lineIndex} transform={`translate(0 ${lineIndex * lineHeight + baseline})`}>
            {first && last && (
              <Rect
                x={first.startX}
                y={-metrics.ascender}
                width={Math.max(0, last.startX + last.advance - last.kerning - first.startX)}
                height={metrics.ascender - metrics.descender}
                rx={5 / scale}
                fill={colors.accentSubtle}
              />
            )}
            <ShapedGlyphs
              glyphs={glyphs}
              unitsPerEm={metrics.unitsPerEm}
              color={colors.textPrimary}
              placeholderColor={colors.placeholder}
            />
          </G>
        );
      })}
    </Svg>
  );
}

interface SelectableParagraphProps extends SampleParagraphProps {
  readonly text: string;
  /** `x` is in font units from the start of the line. */
  readonly onTap: (lineIndex: number, x: number) => void;
  /** Moves the selection by one item, for screen readers. */
  readonly onStep: (direction: 1 | -1) => void;
}

export function SelectableParagraph({ text, onTap, onStep, ...props }: SelectableParagraphProps) {
  const { lines, scale, lineHeight } = props.layout;
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      const lineIndex = Math.min(lines.length - 1, Math.floor(y / scale / lineHeight));
      onTap(lineIndex, (x - PARAGRAPH_PADDING) / scale);
    },
  });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label="Sample text"
        aria-valuetext={text}
        accessibilityHint="Selects the next or previous glyph or gap"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <SampleParagraph {...props} />
      </View>
    </GestureDetector>
  );
}
