import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getGlyphStatus } from '@/core/font/composition/missing-parts';
import type { Font, GlyphId } from '@/core/font/types';
import { GlyphTile } from '@/screens/shared/glyph-tile';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useIsNarrow } from '@/ui/use-is-narrow';

interface RuleRowProps {
  readonly font: Font;
  readonly inputIds: readonly GlyphId[];
  readonly outputIds: readonly GlyphId[];
  readonly detail?: string;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
}

/** A substitution as pictures: its input glyphs, an arrow, and its output glyphs. */
export function RuleRow({
  font,
  inputIds,
  outputIds,
  detail,
  accessibilityLabel,
  onPress,
}: RuleRowProps) {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const isUndrawn = outputIds.some((id) => getGlyphStatus(font, id) === 'empty');
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.row}>
      <View style={styles.tiles}>
        {inputIds.map((id, index) => (
          <GlyphTile key={index} font={font} glyphId={id} />
        ))}
        <ArrowRight size={18} color={colors.textSecondary} />
        {outputIds.map((id) => (
          <GlyphTile key={id} font={font} glyphId={id} />
        ))}
      </View>
      {(isUndrawn || !isNarrow) && (
        <Text
          variant="caption"
          color={isUndrawn ? 'warning' : 'textSecondary'}
          numberOfLines={2}
          style={styles.detail}
        >
          {isUndrawn ? 'Not drawn' : detail}
        </Text>
      )}
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  tiles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  detail: { maxWidth: 84, textAlign: 'right' },
});
