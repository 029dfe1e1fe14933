import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useColors } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { useFlash } from '../use-flash';

interface SizePreviewProps {
  /** The setting; each change shows the preview. */
  readonly size: number;
  /** Screen points. */
  readonly diameter: number;
}

/** The brush or eraser at its true size, shown while its slider moves. */
export function SizePreview({ size, diameter }: SizePreviewProps) {
  const colors = useColors();
  const flashStyle = useFlash(size);
  const circle = { width: diameter, height: diameter, backgroundColor: colors.accent };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.center, flashStyle]}>
      <View testID="size-preview" style={[styles.circle, circle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADII.full },
});
