import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { GuideLine } from '@/core/font/composition/guides';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/tokens';

import type { ViewportProps } from './use-viewport';

const LABEL_HEIGHT = 20;

/** Replaces the guides' own labels. A guide that is absent from it has none. */
export type GuideLabelMap = Partial<Record<GuideLine['id'], string>>;

function GuideLabel({ viewport, line }: ViewportProps & { readonly line: GuideLine }) {
  const { y } = line;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: viewport.get().originY - y * viewport.get().zoom }],
  }));
  return (
    <Animated.View style={[styles.label, position]}>
      <Text variant="tiny" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {line.label}
      </Text>
    </Animated.View>
  );
}

interface GuideLabelsProps extends ViewportProps {
  readonly lines: readonly GuideLine[];
  readonly labels: GuideLabelMap | undefined;
}

export function GuideLabels({ viewport, lines, labels }: GuideLabelsProps) {
  return lines.map((line) => {
    const label = labels ? labels[line.id] : line.label;
    return label && <GuideLabel key={line.id} viewport={viewport} line={{ ...line, label }} />;
  });
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 8,
    top: -LABEL_HEIGHT - 1,
    height: LABEL_HEIGHT,
    justifyContent: 'flex-end',
  },
});
