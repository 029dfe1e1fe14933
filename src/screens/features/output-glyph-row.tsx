import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { getGlyph, hasDrawing } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import { GlyphTile } from '@/screens/shared/glyph-tile';
import { useOpenGlyph } from '@/screens/shared/use-open-glyph';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';

import type { FeatureSheetProps, RuleRemoval } from './sheet-state';

interface OutputGlyphRowProps extends Omit<FeatureSheetProps, 'sheet'> {
  readonly glyphId: GlyphId;
  readonly description?: string;
  readonly removeRule: RuleRemoval['removeRule'];
}

/** A glyph that a rule produces, with buttons to draw it and to remove it. */
export function OutputGlyphRow({
  font,
  setSheet,
  glyphId,
  description,
  removeRule,
}: OutputGlyphRowProps) {
  const openGlyph = useOpenGlyph();
  const glyph = getGlyph(font, glyphId);

  function drawGlyph() {
    setSheet(hasDrawing(glyph) ? null : { type: 'drawOffer', glyphId });
    if (hasDrawing(glyph)) openGlyph(glyphId);
  }

  return (
    <Row
      leading={<GlyphTile font={font} glyphId={glyphId} />}
      title={glyph.name}
      subtitle={hasDrawing(glyph) ? description : 'Not drawn yet'}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={Pencil}
            color="accent"
            accessibilityLabel={`Draw ${glyph.name}`}
            onPress={drawGlyph}
          />
          <IconButton
            icon={Trash}
            color="negative"
            accessibilityLabel={`Remove ${glyph.name}`}
            onPress={() =>
              setSheet({
                type: 'removal',
                removal: { subject: glyph.name, removeRule, outputIds: [glyphId] },
              })
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -8 } });
