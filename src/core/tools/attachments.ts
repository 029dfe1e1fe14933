/** Drags the anchors of a drawn glyph, and the marks of a glyph that is built from parts. */
import { listEditableAnchors } from '../font/composition/editor-parts';
import { moveAnchor, moveMark } from '../font/composition/edits';
import { getGlyph } from '../font/glyph-lookup';
import { resolveGlyph } from '../font/resolve-glyph';
import type { Font, FontEdit, GlyphId } from '../font/types';
import { getBoundsCenter } from '../geometry/bounds';
import { addPoints, roundPoint, subtractPoints } from '../geometry/point-arithmetic';
import type { Point } from '../geometry/types';
import { exceedsDragThreshold } from './drag-threshold';
import { findNearest, TOUCH_RADIUS } from './hit-testing';
import { NO_SNAP_LINES, snapPoint } from './snapping';
import type { ToolContext, ToolEvent, ToolPreview } from './types';

export interface AttachmentTarget {
  readonly type: 'anchor' | 'mark';
  /** The anchor's name, or the mark's glyph ID. */
  readonly key: string;
  readonly position: Point;
}

export interface AttachmentsState {
  readonly selectedKey: string | null;
  readonly drag: {
    readonly target: AttachmentTarget;
    readonly downPoint: Point;
    readonly isDragging: boolean;
  } | null;
}

export interface AttachmentsResult {
  readonly state: AttachmentsState;
  readonly preview?: ToolPreview;
  /** A preview while `state.drag` is set, and the commit once it is not. */
  readonly edit?: FontEdit;
}

export const INITIAL_ATTACHMENTS_STATE: AttachmentsState = { selectedKey: null, drag: null };

/** Marks are larger than anchors, and only one or two are in a glyph. */
const MARK_TOUCH_RADIUS = 3 * TOUCH_RADIUS;

export function listAttachmentTargets(font: Font, glyphId: GlyphId): AttachmentTarget[] {
  const { construction } = resolveGlyph(font, glyphId);
  if (construction?.kind === 'composite') {
    return construction.parts.slice(1).flatMap(({ glyph: mark, offset }) => {
      if (!mark.bounds) return [];
      const position = addPoints(getBoundsCenter(mark.bounds), offset);
      return [{ type: 'mark' as const, key: mark.id, position }];
    });
  }
  return listEditableAnchors(font, glyphId).map(({ name, point }) => ({
    type: 'anchor',
    key: name,
    position: point,
  }));
}

/** An anchor moves the marks of every glyph built on it; a mark moves in this glyph only. */
export function moveAttachment(glyphId: GlyphId, target: AttachmentTarget, delta: Point): FontEdit {
  const { type, key, position } = target;
  return (font) => {
    if (type === 'anchor') return moveAnchor(font, glyphId, key, addPoints(position, delta));
    const offset = getGlyph(font, glyphId).markOffsets[key] ?? { x: 0, y: 0 };
    return moveMark(font, glyphId, key, addPoints(offset, delta));
  };
}

interface AttachmentsContext extends ToolContext {
  readonly font: Font;
  readonly glyphId: GlyphId;
}

function beginDrag(
  downPoint: Point,
  { font, glyphId, zoom }: AttachmentsContext,
): AttachmentsState {
  const targets = listAttachmentTargets(font, glyphId);
  const radius = targets[0]?.type === 'mark' ? MARK_TOUCH_RADIUS : TOUCH_RADIUS;
  const target = findNearest(targets, downPoint, radius / zoom);
  return target
    ? { selectedKey: target.key, drag: { target, downPoint, isDragging: false } }
    : INITIAL_ATTACHMENTS_STATE;
}

export function reduceAttachments(
  state: AttachmentsState,
  event: Exclude<ToolEvent, { type: 'hold' }>,
  context: AttachmentsContext,
): AttachmentsResult {
  if (event.type === 'down') return { state: beginDrag(event.point, context) };
  const idleState = { ...state, drag: null };
  if (!state.drag || event.type === 'cancel') return { state: idleState };
  const { target, downPoint, isDragging } = state.drag;
  if (!isDragging && !exceedsDragThreshold(downPoint, event.point, context.zoom)) {
    return { state: event.type === 'up' ? idleState : state };
  }

  const offset = roundPoint(subtractPoints(event.point, downPoint));
  const dragged = addPoints(target.position, offset);
  const snapped = target.type === 'anchor' ? snapPoint(dragged, NO_SNAP_LINES, context) : null;
  const delta = snapped ? subtractPoints(snapped.point, target.position) : offset;
  const edit = moveAttachment(context.glyphId, target, delta);
  if (event.type === 'up') return { state: idleState, edit };
  return {
    state: { ...state, drag: { ...state.drag, isDragging: true } },
    preview: { snap: snapped?.snap, loupeTarget: snapped?.point ?? dragged },
    edit,
  };
}
