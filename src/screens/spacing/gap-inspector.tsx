import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import {
  getKerningLimit,
  removeKerningPair,
  setKerningPairLock,
  setKerningValue,
} from '@/core/font/kerning-edits';
import { getKerningKeyLabel } from '@/core/font/kerning-list';
import { isClassKey } from '@/core/font/kerning-lookup';
import {
  countAffectedPairs,
  getKerningTarget,
  type KerningTarget,
} from '@/core/font/kerning-target';
import type { Font, FontEdit, GlyphId } from '@/core/font/types';
import { isUnderLock } from '@/core/spacing/kept-kerning';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { formatCount, formatNumber } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { CheckedRow } from '@/ui/row';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';

import type { PairOnlyMode } from './use-pair-only-mode';
import { ValueRow } from './value-row';

interface GapInspectorProps {
  readonly font: Font;
  readonly leftGlyphId: GlyphId;
  readonly rightGlyphId: GlyphId;
  /** The kerning on screen, which includes a drag in progress. */
  readonly value: number;
  readonly pairOnlyMode: PairOnlyMode;
  readonly onEdit: (edit: FontEdit) => void;
}

/** Says what an edit of the gap changes. */
function describeTarget(font: Font, { left, right, pair, classValue }: KerningTarget) {
  const keys = `${getKerningKeyLabel(font, left)} and ${getKerningKeyLabel(font, right)}`;
  if (isClassKey(left) || isClassKey(right)) {
    const pairCount = countAffectedPairs(font.kerning, left, right);
    return { title: formatCount(pairCount, 'pair'), subtitle: `Class kerning · ${keys}` };
  }
  if (classValue === null) return { title: keys, subtitle: 'Kerning of this pair' };
  const kind = pair ? 'Exception' : 'New exception';
  return { title: keys, subtitle: `${kind} · class value ${formatNumber(classValue)}` };
}

export function GapInspector({
  font,
  leftGlyphId,
  rightGlyphId,
  value,
  pairOnlyMode,
  onEdit,
}: GapInspectorProps) {
  const target = getKerningTarget(font.kerning, leftGlyphId, rightGlyphId, pairOnlyMode.isOn);
  const { left, right } = target;
  const limit = getKerningLimit(font.metrics);
  const isLocked = isUnderLock(font.kerning, left, right);
  const isLockedByClass = isLocked && !target.pair?.isLocked;
  return (
    <RowCard>
      <ValueRow
        {...describeTarget(font, target)}
        accessibilityLabel="Kerning"
        metrics={font.metrics}
        value={value}
        min={-limit}
        max={limit}
        onChange={(newValue) =>
          onEdit((current) => setKerningValue(current, left, right, newValue))
        }
      />
      <View style={styles.modeRow}>
        <View style={styles.modeSwitch}>
          <CheckedRow
            role="switch"
            title="This pair only"
            isChecked={pairOnlyMode.isOn}
            onChange={pairOnlyMode.setIsOn}
          />
        </View>
        <IconButton
          icon={pairOnlyMode.isLocked ? Lock : LockOpen}
          color="textSecondary"
          accessibilityLabel="Keep This pair only on"
          isOn={pairOnlyMode.isLocked}
          onPress={pairOnlyMode.toggleLock}
        />
      </View>
      <View style={styles.lockRow}>
        <CheckedRow
          role="switch"
          title="Keep during Auto kern"
          subtitle={isLockedByClass ? 'Kept with its class pair' : undefined}
          isChecked={isLocked}
          isDisabled={isLockedByClass}
          onChange={(isOn) => onEdit((current) => setKerningPairLock(current, left, right, isOn))}
        />
      </View>
      {target.pair && target.classValue !== null && (
        <Button
          label="Use the class value"
          variant="plain"
          size="medium"
          icon={RotateCcw}
          onPress={() => onEdit((current) => removeKerningPair(current, left, right))}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  modeRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  modeSwitch: { flex: 1 },
  // Aligns this switch with the one above, which the lock follows.
  lockRow: { paddingRight: MIN_TOUCH_SIZE + 8 },
});
