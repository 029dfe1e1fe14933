import { findGlyphByCharacter, getGlyphLabel } from '@/core/font/glyph-lookup';
import type { ResolvedGlyph } from '@/core/font/resolved-types';
import {
  adjustSideBearings,
  findSideBearingOwnerId,
  measureSideBearings,
  type SideBearings,
} from '@/core/font/side-bearings';
import type { Font, FontEdit, GlyphId } from '@/core/font/types';
import type { ShapedGlyph } from '@/core/shaping/types';
import { getSpacingGlyphId } from '@/core/spacing/preview';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { useOpenGlyph } from '@/screens/shared/use-open-glyph';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { Row } from '@/ui/row';

import { getShapedLabel } from './labels';
import { ValueRow } from './value-row';

const SIDE_TITLES = { left: 'Left side bearing', right: 'Right side bearing' };

interface GlyphInspectorProps {
  readonly font: Font;
  readonly shaped: ShapedGlyph;
  /** The change of a drag in progress. */
  readonly change: SideBearings;
  readonly onEdit: (edit: FontEdit) => void;
}

/** For a character without a glyph of its own to space. */
function MissingGlyphCard({ font, shaped }: Pick<GlyphInspectorProps, 'font' | 'shaped'>) {
  const openGlyph = useOpenGlyph();
  const label = getShapedLabel(shaped);
  const slot = shaped.glyph
    ? font.glyphs[shaped.glyph.id]
    : findGlyphByCharacter(font, shaped.text);
  const unmappedTexts = slot
    ? { title: `${label} isn’t drawn yet`, subtitle: 'Draw it, then space it here.' }
    : { title: `${label} isn’t in this font`, subtitle: 'Add it with Add characters in Glyphs.' };
  const builtTexts = {
    title: `${label} is built for you`,
    subtitle: 'Its side bearings come from its parts.',
  };
  return (
    <RowCard>
      <Row
        {...(shaped.glyph ? builtTexts : unmappedTexts)}
        trailing={
          slot && (
            <Button
              label="Draw it"
              variant="secondary"
              size="medium"
              onPress={() => openGlyph(slot.id)}
            />
          )
        }
      />
    </RowCard>
  );
}

function describeOwner(font: Font, glyph: ResolvedGlyph, ownerId: GlyphId): string {
  const ownerLabel = getGlyphLabelById(font, ownerId);
  if (!glyph.bounds) return 'Changes the space between all words';
  return ownerId === glyph.id
    ? `Changes ${ownerLabel} next to every other glyph`
    : `Built on ${ownerLabel}, so changes every ${ownerLabel} too`;
}

export function GlyphInspector({ font, shaped, change, onEdit }: GlyphInspectorProps) {
  const { glyph } = shaped;
  const ownerId = glyph && findSideBearingOwnerId(font, getSpacingGlyphId(glyph));
  if (!glyph || !ownerId) return <MissingGlyphCard font={font} shaped={shaped} />;

  const { metrics } = font;
  const sideBearings = measureSideBearings(glyph);
  const advanceWidth = glyph.advanceWidth + change.left + change.right;

  const renderRow = (title: string, side: 'left' | 'right', value: number) => (
    <ValueRow
      title={title}
      accessibilityLabel={title}
      metrics={metrics}
      value={value}
      min={value - advanceWidth}
      max={2 * metrics.unitsPerEm}
      onChange={(newValue) =>
        onEdit((current) => adjustSideBearings(current, ownerId, { [side]: newValue - value }))
      }
    />
  );

  return (
    <RowCard>
      <Row
        title={
          sideBearings ? `${getGlyphLabel(glyph)} · width ${advanceWidth}` : getGlyphLabel(glyph)
        }
        subtitle={describeOwner(font, glyph, ownerId)}
      />
      {sideBearings && renderRow(SIDE_TITLES.left, 'left', sideBearings.left + change.left)}
      {sideBearings && renderRow(SIDE_TITLES.right, 'right', sideBearings.right + change.right)}
      {!sideBearings && renderRow('Width', 'right', advanceWidth)}
    </RowCard>
  );
}
