import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getUnitScale } from '@/core/font/units';
import { listPastedArtworks } from '@/core/formats/svg/paste-artworks';
import type { SvgImport } from '@/core/formats/svg/types';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { formatCount, formatNumber } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { SheetBody, SheetFooter } from '@/ui/sheet';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';
import type { PastePlan } from '@/workflows/paste';

import { ArtworkStrip } from './artwork-strip';
import { formatGlyphList } from './paste-summary';
import { useAssignment } from './use-assignment';

const MIN_SIZE_PERCENT = 25;
const MAX_SIZE_PERCENT = 200;
/** Units per 1000 em. */
const MAX_ROW_SHIFT = 500;

interface AssignmentFormProps {
  readonly svgImport: SvgImport;
  readonly onSubmit: (plan: PastePlan) => void;
}

/** Lets the user type the characters of unnamed drawings, and fit them to the guides. */
export function AssignmentForm({ svgImport, onSubmit }: AssignmentFormProps) {
  const font = useFont();
  const assignment = useAssignment(font, svgImport.artworks);
  const { artworks, placement, typedCount, unnamedCount, rowCount } = assignment;
  const namedTargets = listPastedArtworks(svgImport.artworks).map(({ target }) => target);
  const pastedCount = listPastedArtworks(artworks).length;
  const hasExcessCharacters = typedCount > unnamedCount;
  const sizePercent = Math.round(assignment.sizeFactor * 100);
  const maxRowShift = Math.round(MAX_ROW_SHIFT * getUnitScale(font.metrics));

  return (
    <>
      <SheetBody>
        <ArtworkStrip
          key={assignment.rowPosition}
          items={assignment.rowItems}
          placement={placement}
          metrics={font.metrics}
          visibleIndex={assignment.nextIndex}
          selectedIndex={assignment.selectedIndex}
          onSelect={assignment.toggleSelection}
        />
        <TextField
          label="Characters, from left to right"
          value={assignment.text}
          onChangeText={assignment.changeText}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          hint={`${typedCount} of ${unnamedCount} typed`}
          error={
            hasExcessCharacters
              ? `You typed ${typedCount} characters for ${formatCount(unnamedCount, 'outline')}.`
              : null
          }
        />
        <StripActions assignment={assignment} />
        <View style={styles.sliders}>
          <Slider
            label="Size"
            value={sizePercent}
            valueText={`${sizePercent}%`}
            min={MIN_SIZE_PERCENT}
            max={MAX_SIZE_PERCENT}
            onChange={(percent) => assignment.setSizeFactor(percent / 100)}
            style={styles.flexible}
          />
          <Slider
            label={rowCount > 1 ? 'Row baseline' : 'Baseline'}
            value={assignment.rowShift}
            valueText={formatNumber(assignment.rowShift)}
            min={-maxRowShift}
            max={maxRowShift}
            onChange={assignment.setRowShift}
            style={styles.flexible}
          />
        </View>
        {namedTargets.length > 0 && (
          <Text variant="caption" color="textSecondary">
            Already named, and pasted too: {formatGlyphList(namedTargets)}.
          </Text>
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          label={pastedCount > 0 ? `Paste ${formatCount(pastedCount, 'glyph')}` : 'Paste glyphs'}
          isDisabled={pastedCount === 0 || hasExcessCharacters}
          onPress={() => onSubmit({ ...svgImport, artworks, placement })}
        />
      </SheetFooter>
    </>
  );
}

/** The actions for the selected drawing, or else the row switcher. */
function StripActions({ assignment }: { readonly assignment: ReturnType<typeof useAssignment> }) {
  const { rowCount, rowPosition, unnamedCount } = assignment;
  if (unnamedCount === 1) return null;
  if (assignment.selectedIndex !== null) {
    return (
      <View style={styles.actions}>
        <Button
          label="Leave out"
          variant="neutral"
          size="medium"
          onPress={assignment.removeSelected}
          style={styles.flexible}
        />
        <Button
          label="Join with next"
          variant="neutral"
          size="medium"
          isDisabled={!assignment.canJoinSelected}
          onPress={assignment.joinSelected}
          style={styles.flexible}
        />
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      {rowCount > 1 && (
        <IconButton
          icon={ChevronLeft}
          ground="fill"
          accessibilityLabel="Previous row"
          isDisabled={rowPosition === 0}
          onPress={() => assignment.showRow(rowPosition - 1)}
        />
      )}
      <View style={styles.flexible}>
        {rowCount > 1 && (
          <Text variant="label" isCentered>
            Row {rowPosition + 1} of {rowCount}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" isCentered>
          Tap an outline to join it or leave it out.
        </Text>
      </View>
      {rowCount > 1 && (
        <IconButton
          icon={ChevronRight}
          ground="fill"
          accessibilityLabel="Next row"
          isDisabled={rowPosition === rowCount - 1}
          onPress={() => assignment.showRow(rowPosition + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  sliders: { flexDirection: 'row', gap: 20 },
  flexible: { flex: 1 },
});
