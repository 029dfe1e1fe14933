import { StyleSheet, View } from 'react-native';

import { findSideBearingOwnerId } from '@/core/font/side-bearings';
import type { Font } from '@/core/font/types';
import { applyPreview, getSpacingGlyphId, type SpacingPreview } from '@/core/spacing/preview';
import type { ShapedGlyph } from '@/core/shaping/types';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';

import type { Drag, DragHandle } from './drag';
import { DragTarget, type DragCallbacks } from './drag-target';
import { FocusDrawing } from './focus-drawing';
import { getCenteredOriginX, getFocusGeometry, isCentral } from './focus-geometry';
import { GapGrip, ValuePill } from './handle-pill';
import { getShapedLabel } from './labels';
import { getCenterOffset, type Line, type SelectedItem } from './selection';

const PILL_TARGET_WIDTH = 54;

interface FocusLineProps {
  readonly font: Font;
  readonly width: number;
  readonly line: Line;
  readonly lineItems: readonly SelectedItem[];
  readonly selectedItem: SelectedItem;
  /** Points from the left edge to the selected item's first glyph; `null` centers the item. */
  readonly originX: number | null;
  readonly preview: SpacingPreview;
  readonly onSelect: (item: SelectedItem, originX: number | null) => void;
  readonly onDrag: (drag: Drag) => void;
  /** `drag` is `null` when the touch was cancelled. */
  readonly onDragEnd: (item: SelectedItem, drag: Drag | null) => void;
}

/** The selection enlarged, with a drag target on each glyph and a handle below each gap. */
export function FocusLine(props: FocusLineProps) {
  const { font, line, lineItems, selectedItem, onSelect, onDrag, onDragEnd } = props;
  const geometry = getFocusGeometry(font.metrics, props.width);
  const { width, height, scale, gapRowY } = geometry;
  const glyphs = applyPreview(line, props.preview);
  const getPreviewed = (shaped: ShapedGlyph) => glyphs[line.indexOf(shaped)]!;
  const selectedGlyph = getPreviewed(selectedItem.first);
  // The selected glyph stays in place while earlier occurrences of the same edit move the line.
  const originX = props.originX ?? getCenteredOriginX(selectedItem, geometry);
  const lineX = originX - selectedGlyph.startX * scale;
  const toScreenX = (x: number) => lineX + x * scale;
  const getCenterX = (item: SelectedItem) =>
    toScreenX(
      getPreviewed(item.first).startX + getCenterOffset(item.kind, getPreviewed(item.first)),
    );

  function getCallbacks(item: SelectedItem, handle: DragHandle): DragCallbacks {
    const itemOriginX = toScreenX(getPreviewed(item.first).startX);
    return {
      onPress: () => onSelect(item, isCentral(getCenterX(item), geometry) ? itemOriginX : null),
      onDragStart: () => onSelect(item, itemOriginX),
      onDrag: (distance) => onDrag({ handle, distance: distance / scale }),
      onDragEnd: (distance) =>
        onDragEnd(item, distance === null ? null : { handle, distance: distance / scale }),
    };
  }

  function renderGlyphTarget(item: SelectedItem) {
    const { advance, kerning } = getPreviewed(item.first);
    const glyphWidth = (advance - kerning) * scale;
    const targetWidth = Math.max(glyphWidth, MIN_TOUCH_SIZE);
    return (
      <DragTarget
        key={`glyph${item.textIndex}`}
        accessibilityLabel={`Glyph ${getShapedLabel(item.first)}`}
        isSelected={item === selectedItem}
        style={[
          styles.target,
          { left: getCenterX(item) - targetWidth / 2, width: targetWidth, height: gapRowY },
          targetWidth > glyphWidth && styles.widenedTarget,
        ]}
        {...getCallbacks(item, 'both')}
      />
    );
  }

  function renderGapHandle(item: SelectedItem, second: ShapedGlyph) {
    const { kerning } = getPreviewed(item.first);
    const isSelected = item === selectedItem;
    const targetWidth = isSelected ? PILL_TARGET_WIDTH : MIN_TOUCH_SIZE;
    return (
      <DragTarget
        key={`gap${item.textIndex}`}
        accessibilityLabel={`Gap between ${getShapedLabel(item.first)} and ${getShapedLabel(second)}`}
        isSelected={isSelected}
        style={[
          styles.handle,
          { left: getCenterX(item) - targetWidth / 2, top: gapRowY, width: targetWidth },
          isSelected && styles.selectedHandle,
        ]}
        {...getCallbacks(item, 'gap')}
      >
        {isSelected ? <ValuePill value={kerning} /> : <GapGrip isKerned={kerning !== 0} />}
      </DragTarget>
    );
  }

  function renderSideHandle(side: 'left' | 'right', value: number, left: number) {
    return (
      <DragTarget
        accessibilityLabel={`${side === 'left' ? 'Left' : 'Right'} side of ${getShapedLabel(selectedGlyph)}`}
        isSelected={false}
        style={[styles.handle, { left, top: 0, width: PILL_TARGET_WIDTH }]}
        {...getCallbacks(selectedItem, side)}
      >
        <ValuePill value={Math.round(value) || 0} />
      </DragTarget>
    );
  }

  function renderSideHandles() {
    const { glyph, x, startX, advance, kerning } = selectedGlyph;
    const outlineShift = x - startX;
    if (!glyph || findSideBearingOwnerId(font, getSpacingGlyphId(glyph)) === null) return null;
    const advanceWidth = advance - kerning;
    const leftSideBearing = outlineShift + (glyph.bounds?.xMin ?? 0);
    // Each handle follows the edge that its drag moves, and the two never overlap.
    const leftX = Math.max(0, toScreenX(startX + leftSideBearing) - PILL_TARGET_WIDTH * 0.7);
    const rightX = toScreenX(startX + advanceWidth) - PILL_TARGET_WIDTH / 2;
    return (
      <>
        {glyph.bounds && renderSideHandle('left', leftSideBearing, leftX)}
        {renderSideHandle(
          'right',
          advanceWidth - (glyph.bounds ? outlineShift + glyph.bounds.xMax : 0),
          glyph.bounds ? Math.max(rightX, leftX + PILL_TARGET_WIDTH) : rightX,
        )}
      </>
    );
  }

  const visibleItems = lineItems.filter(
    (item) =>
      item === selectedItem ||
      Math.abs(getCenterX(item) - width / 2) < width / 2 + (item.second ? 0 : MIN_TOUCH_SIZE),
  );
  return (
    <View style={[styles.frame, { height }]}>
      <FocusDrawing
        glyphs={glyphs}
        first={selectedGlyph}
        second={selectedItem.second && getPreviewed(selectedItem.second)}
        metrics={font.metrics}
        geometry={geometry}
        lineX={lineX}
      />
      {visibleItems.map((item) =>
        item.second ? renderGapHandle(item, item.second) : renderGlyphTarget(item),
      )}
      {selectedItem.kind === 'glyph' && renderSideHandles()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  target: { position: 'absolute', top: 0 },
  // The target of a narrow glyph reaches over its neighbors.
  widenedTarget: { zIndex: 1 },
  handle: { position: 'absolute', height: MIN_TOUCH_SIZE, zIndex: 2 },
  selectedHandle: { zIndex: 3 },
});
