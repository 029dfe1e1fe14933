import { StyleSheet, View } from 'react-native';

import { parseGlyphSequence } from '@/core/font/glyph-sequence';
import type { Font } from '@/core/font/types';
import { formatList } from '@/ui/format';
import { TextField } from '@/ui/text-field';

import { GlyphTile } from './glyph-tile';

const MAX_TILE_COUNT = 36;

interface GlyphSequenceFieldProps {
  readonly font: Font;
  readonly label: string;
  readonly hint: string;
  /** Text for `parseGlyphSequence`. */
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Shown unless the text names a glyph that the font lacks. */
  readonly error?: string | null;
  readonly autoFocus?: boolean;
}

/** Chooses glyphs by typing them, and shows the chosen ones. */
export function GlyphSequenceField({ font, error, ...field }: GlyphSequenceFieldProps) {
  const { glyphIds, unknownTokens } = parseGlyphSequence(font, field.value);
  const unknownError =
    unknownTokens.length > 0
      ? `This font has no ${formatList(unknownTokens)}. Add characters on the Glyphs tab.`
      : null;
  return (
    <View style={styles.container}>
      <TextField autoCapitalize="none" error={unknownError ?? error} {...field} />
      {glyphIds.length > 0 && (
        <View style={styles.tiles}>
          {glyphIds.slice(0, MAX_TILE_COUNT).map((glyphId, index) => (
            <GlyphTile key={index} font={font} glyphId={glyphId} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
