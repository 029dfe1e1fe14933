import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { getGlyphLabel, hasDrawing } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import type { QuickDrawStep } from '@/core/quick-draw/sequence';
import { useProjectSession, useUndoState } from '@/store/session-context';
import { formatCount } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const SECONDS_PER_LETTER = 4;

function describeRemainingTime(letterCount: number): string {
  if (letterCount === 0) return 'all drawn';
  const minuteCount = Math.round((letterCount * SECONDS_PER_LETTER) / 60);
  return minuteCount === 0 ? 'almost there' : `about ${formatCount(minuteCount, 'minute')} left`;
}

interface QuickDrawHeaderProps {
  readonly step: QuickDrawStep;
  /** The version on the canvas. */
  readonly glyphId: GlyphId;
  /** For when no letter strip shows which letter to draw. */
  readonly namesLetter: boolean;
  readonly onClose: () => void;
  readonly onShowSections: () => void;
}

export function QuickDrawHeader({
  step,
  glyphId,
  namesLetter,
  onClose,
  onShowSections,
}: QuickDrawHeaderProps) {
  const colors = useColors();
  const session = useProjectSession();
  const { canUndo } = useUndoState(`glyph:${glyphId}`);
  const { title, glyphs } = step.section;
  const drawnCount = glyphs.filter(hasDrawing).length;
  const position = `${glyphs.indexOf(step.glyph) + 1} of ${glyphs.length}`;
  const barText = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View>
      <View style={styles.bar}>
        <IconButton icon={X} accessibilityLabel="Close Quick draw" onPress={onClose} />
        <Touchable
          accessibilityLabel={`${title}, ${position}`}
          accessibilityHint="Chooses what to draw"
          onPress={onShowSections}
          style={styles.titles}
        >
          <View style={styles.title}>
            <Text variant="headline" {...barText}>
              {namesLetter ? `${title} · ${getGlyphLabel(step.glyph)}` : title}
            </Text>
            <ChevronDown size={16} color={colors.textSecondary} />
          </View>
          <Text variant="caption" color="textSecondary" {...barText}>
            {position} · {describeRemainingTime(glyphs.length - drawnCount)}
          </Text>
        </Touchable>
        <IconButton
          icon={Undo2}
          accessibilityLabel="Undo"
          isDisabled={!canUndo}
          onPress={() => session.undo(`glyph:${glyphId}`)}
        />
      </View>
      <View style={styles.progress}>
        <ProgressBar progress={drawnCount / glyphs.length} accessibilityLabel={`${title} drawn`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 8 },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The padding balances the chevron, so that the title stays centered.
  title: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 18 },
  progress: { paddingHorizontal: SCREEN_MARGIN },
});
