import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { listReplacedGlyphIds } from '@/core/font/feature-lookup';
import { getGlyph } from '@/core/font/glyph-lookup';
import type { Features, GlyphId } from '@/core/font/types';
import type { ShapedGlyph } from '@/core/shaping/types';
import { getSampleWord } from '@/core/tools/sample-word';
import { FontText } from '@/screens/shared/font-text';
import { useFont } from '@/store/session-context';
import { createThemedStyles, useColors } from '@/ui/theme';
import { SCREEN_MARGIN } from '@/ui/tokens';

const FONT_SIZE = 30;
const FORCED_SET_SWITCHES = { ss01: true };

/** Features with which text shows the alternate `glyphId` in place of `baseId`. */
function forceAlternate(baseId: GlyphId, glyphId: GlyphId): Features {
  const stylisticSets = [{ number: 1, label: '', substitutions: { [baseId]: glyphId } }];
  return { ligatures: [], alternates: [], stylisticSets, cyclesAlternates: false };
}

/** The glyph inside a word, set as the exported font sets it. */
export function WordStrip({ glyphId }: { readonly glyphId: GlyphId }) {
  const colors = useColors();
  const styles = useStyles();
  // The canvas shows a committed stroke first; shaping the word can follow a frame later.
  const latestFont = useFont();
  const deferredFont = useDeferredValue(latestFont);
  const font = deferredFont.glyphs[glyphId] ? deferredFont : latestFont;
  const glyph = getGlyph(font, glyphId);
  const text = getSampleWord(font, glyph);
  const baseId = glyph.kind === 'alternate' && listReplacedGlyphIds(font.features, glyphId)[0];

  function getGlyphColor({ glyph: shown }: ShapedGlyph) {
    return shown?.id === glyphId ? colors.textPrimary : colors.textSecondary;
  }

  return (
    <View testID="word-strip" style={styles.strip}>
      {text !== null && (
        <FontText
          font={baseId ? { ...font, features: forceAlternate(baseId, glyphId) } : font}
          switches={baseId ? FORCED_SET_SWITCHES : undefined}
          text={text}
          fontSize={FONT_SIZE}
          color={getGlyphColor}
          overflow="shrink"
          isCentered
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    height: 46,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
}));
