/** A drag on the sample text, as a preview while it lasts and as an edit when it ends. */
import { getGlyph } from '@/core/font/glyph-lookup';
import { setKerningValue } from '@/core/font/kerning-edits';
import { getKerningTarget } from '@/core/font/kerning-target';
import {
  adjustSideBearings,
  findSideBearingOwnerId,
  limitSideBearingChange,
} from '@/core/font/side-bearings';
import type { Font, FontEdit } from '@/core/font/types';
import {
  getKerningGlyphId,
  getSpacingGlyphId,
  previewKerningValue,
  previewSideBearingChange,
  type SpacingPreview,
} from '@/core/spacing/preview';

import type { SelectedItem } from './selection';

/** `both` moves the outline inside its advance: one side bearing grows as the other shrinks. */
export type DragHandle = 'gap' | 'left' | 'right' | 'both';

export interface Drag {
  readonly handle: DragHandle;
  /** Font units, positive to the right. */
  readonly distance: number;
}

export interface DragResult {
  readonly preview: SpacingPreview;
  readonly edit: FontEdit;
}

/** Returns `null` when the drag changes nothing. */
export function resolveDrag(
  font: Font,
  { first, second }: SelectedItem,
  { handle, distance }: Drag,
  isPairOnly: boolean,
): DragResult | null {
  if (!first.glyph || Math.round(distance) === 0) return null;
  if (handle === 'gap') {
    if (!second?.glyph) return null;
    const target = getKerningTarget(
      font.kerning,
      getKerningGlyphId(first.glyph),
      getKerningGlyphId(second.glyph),
      isPairOnly,
    );
    const value = first.kerning + distance;
    return {
      preview: previewKerningValue(font, target.left, target.right, value),
      edit: (current) => setKerningValue(current, target.left, target.right, value),
    };
  }

  const ownerId = findSideBearingOwnerId(font, getSpacingGlyphId(first.glyph));
  if (ownerId === null) return null;
  const units = Math.round(distance);
  const change = limitSideBearingChange(
    font,
    getGlyph(font, ownerId).advanceWidth,
    handle === 'both' ? { left: units, right: -units } : { [handle]: units },
  );
  return {
    preview: previewSideBearingChange(font, ownerId, change),
    edit: (current) => adjustSideBearings(current, ownerId, change),
  };
}
