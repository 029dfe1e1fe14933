import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import {
  getKerningLimit,
  removeKerningPair,
  setKerningPairLock,
  setKerningValue,
} from '@/core/font/kerning-edits';
import { getKerningKeyLabel, isKerningException } from '@/core/font/kerning-list';
import type { KerningMatch } from '@/core/font/kerning-lookup';
import { listKeyGlyphIds } from '@/core/font/kerning-target';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { Font, FontEdit } from '@/core/font/types';
import { GlyphPaths } from '@/screens/shared/glyph-paths';
import { IconButton } from '@/ui/icon-button';
import { NumberInput } from '@/ui/number-input';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, RADII } from '@/ui/tokens';

const PICTURE_SIZE = { width: 48, height: 40 };

interface PairRowProps {
  readonly font: Font;
  readonly match: KerningMatch;
  readonly onEdit: (edit: FontEdit) => void;
  readonly onFocus: () => void;
}

/** The first glyph of each side, set with the pair's value. */
function PairPicture({ font, match }: Pick<PairRowProps, 'font' | 'match'>) {
  const colors = useColors();
  const [first, second] = [match.left, match.right].map((key) => {
    const glyphId = listKeyGlyphIds(font.kerning, key)[0];
    return glyphId === undefined ? undefined : resolveGlyph(font, glyphId);
  });
  if (!first || !second) return <View style={PICTURE_SIZE} />;
  const { ascender, descender } = font.metrics;
  const secondX = first.advanceWidth + match.pair.value;
  const pairWidth = secondX + second.advanceWidth;
  const width = Math.max(pairWidth, 1.8 * (ascender - descender));
  return (
    <Svg
      aria-hidden
      {...PICTURE_SIZE}
      viewBox={`${(pairWidth - width) / 2} ${-ascender} ${width} ${ascender - descender}`}
    >
      <GlyphPaths glyph={first} color={colors.textPrimary} />
      <GlyphPaths glyph={second} color={colors.textPrimary} x={secondX} />
    </Svg>
  );
}

export function PairRow({ font, match, onEdit, onFocus }: PairRowProps) {
  const styles = useStyles();
  const { left, right, pair } = match;
  const label = `${getKerningKeyLabel(font, left)} and ${getKerningKeyLabel(font, right)}`;
  const origin = pair.origin === 'manual' ? 'Manual' : 'Auto';
  const limit = getKerningLimit(font.metrics);

  /** A value that was typed just before Delete must not bring the pair back. */
  function saveValue(value: number) {
    onEdit((current) =>
      current.kerning.pairs[left]?.[right] ? setKerningValue(current, left, right, value) : current,
    );
  }

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.picture}>
        <PairPicture font={font} match={match} />
      </View>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isKerningException(font.kerning, left, right) ? 'Exception' : origin}
        </Text>
      </View>
      <NumberInput
        // The list reuses rows, and typed text must not move to another pair.
        key={`${left} ${right}`}
        accessibilityLabel={`Kerning of ${label}`}
        value={pair.value}
        min={-limit}
        max={limit}
        onFocus={onFocus}
        onChange={saveValue}
      />
      <IconButton
        icon={pair.isLocked ? Lock : LockOpen}
        color="textSecondary"
        accessibilityLabel={`Keep ${label} during Auto kern`}
        isOn={pair.isLocked}
        onPress={() =>
          onEdit((current) => setKerningPairLock(current, left, right, !pair.isLocked))
        }
      />
      <IconButton
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Delete ${label}`}
        onPress={() => onEdit((current) => removeKerningPair(current, left, right))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    marginLeft: 16,
    marginRight: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  picture: { borderRadius: RADII.cell, backgroundColor: colors.background, overflow: 'hidden' },
  texts: { flex: 1, marginLeft: 10 },
}));
