/** The editing state of one glyph, outside React so that a touch event need not cause a render. */
import { getGuides } from '@/core/font/composition/guides';
import { updateGlyph } from '@/core/font/glyph-edits';
import { getGlyph, hasDrawing } from '@/core/font/glyph-lookup';
import { findLayerOrTop, updateLayer } from '@/core/font/layer-edits';
import type { Font, FontEdit, Glyph, GlyphId, Layer, Shape } from '@/core/font/types';
import { getUnitScale } from '@/core/font/units';
import {
  INITIAL_ATTACHMENTS_STATE,
  reduceAttachments,
  type AttachmentsState,
} from '@/core/tools/attachments';
import {
  INITIAL_TOOL_STATES,
  reduceTool,
  type ToolName,
  type ToolStates,
} from '@/core/tools/tool-states';
import type { SnapLines, ToolContext, ToolEvent, ToolPreview } from '@/core/tools/types';
import { createListeners } from '@/store/listeners';
import type { ProjectSession, UndoScope } from '@/store/types';

/** In `attachments`, a finger moves anchors and marks instead of editing the drawing. */
export type EditorMode = ToolName | 'attachments';

export interface EditorState {
  /** `null` until the user picks a layer; the top layer is then active. */
  readonly layerId: number | null;
  /** A glyph that was already drawn when it opened shows its template only on request. */
  readonly needsTemplate: boolean;
  readonly toolStates: ToolStates;
  readonly attachments: AttachmentsState;
  readonly isSelectionAdditive: boolean;
  readonly preview: ToolPreview | undefined;
  /** Shown instead of the project's font while a control previews an edit. */
  readonly previewFont: Font | null;
}

export interface GlyphEditor {
  readonly glyphId: GlyphId;
  readonly undoScope: UndoScope;
  getState(): EditorState;
  subscribe(listener: () => void): () => void;
  updateState(changes: Partial<EditorState>): void;
  updateToolStates(changes: Partial<ToolStates>): void;
  /** Drops selections and gestures, which belong to one tool and one layer. */
  resetTools(): void;
  activateLayer(layerId: number): void;
  previewEdit(edit: FontEdit): void;
  /** Each of these three is one undo step. */
  applyEdit(edit: FontEdit): void;
  editGlyph(edit: (glyph: Glyph) => Glyph): void;
  setShapes(shapes: readonly Shape[]): void;
  handleToolEvent(mode: EditorMode, event: ToolEvent, zoom: number): void;
}

const CLEARED_TOOLS = {
  toolStates: INITIAL_TOOL_STATES,
  attachments: INITIAL_ATTACHMENTS_STATE,
  isSelectionAdditive: false,
  preview: undefined,
  previewFont: null,
};

function listGuideLines(font: Font, glyph: Glyph): SnapLines {
  const { lines, frame } = getGuides(font, glyph);
  const squares = frame ? [frame.outer, frame.inner] : [];
  return {
    x: [0, glyph.advanceWidth, ...squares.flatMap(({ xMin, xMax }) => [xMin, xMax])],
    y: [...lines.map(({ y }) => y), ...squares.flatMap(({ yMin, yMax }) => [yMin, yMax])],
  };
}

export function createGlyphEditor(session: ProjectSession, glyphId: GlyphId): GlyphEditor {
  const undoScope: UndoScope = `glyph:${glyphId}`;
  const listeners = createListeners();
  const needsTemplate = !hasDrawing(getGlyph(session.getFont(), glyphId));
  let state: EditorState = { layerId: null, needsTemplate, ...CLEARED_TOOLS };
  let isFramePending = false;

  function updateState(changes: Partial<EditorState>): void {
    state = { ...state, ...changes };
    listeners.notify();
  }

  /** Moves can arrive faster than frames, and one render per frame keeps them from queuing up. */
  function updateForEvent(event: ToolEvent, changes: Partial<EditorState>): void {
    if (event.type !== 'move') return updateState(changes);
    state = { ...state, ...changes };
    if (isFramePending) return;
    isFramePending = true;
    requestAnimationFrame(() => {
      isFramePending = false;
      listeners.notify();
    });
  }

  function getActiveLayer(): Layer {
    return findLayerOrTop(getGlyph(session.getFont(), glyphId), state.layerId);
  }

  function applyEdit(edit: FontEdit): void {
    if (!hasDrawing(getGlyph(session.getFont(), glyphId))) updateState({ needsTemplate: true });
    session.applyEdit(edit, undoScope);
    updateState({ previewFont: null });
  }

  function editGlyph(edit: (glyph: Glyph) => Glyph): void {
    applyEdit((font) => updateGlyph(font, glyphId, edit));
  }

  function setShapes(shapes: readonly Shape[]): void {
    editGlyph((glyph) => updateLayer(glyph, getActiveLayer().id, { shapes }));
  }

  function createContext(zoom: number): ToolContext {
    const font = session.getFont();
    return {
      shapes: getActiveLayer().shapes,
      settings: font.settings,
      unitScale: getUnitScale(font.metrics),
      zoom,
      guideLines: listGuideLines(font, getGlyph(font, glyphId)),
      isSelectionAdditive: state.isSelectionAdditive,
    };
  }

  function handleAttachmentEvent(event: ToolEvent, zoom: number): void {
    if (event.type === 'hold') return;
    const font = session.getFont();
    const context = { ...createContext(zoom), font, glyphId };
    const result = reduceAttachments(state.attachments, event, context);
    const previewFont = result.state.drag && result.edit ? result.edit(font) : null;
    updateForEvent(event, { attachments: result.state, preview: result.preview, previewFont });
    if (!result.state.drag && result.edit) applyEdit(result.edit);
  }

  function handleToolEvent(mode: EditorMode, event: ToolEvent, zoom: number): void {
    if (mode === 'attachments') return handleAttachmentEvent(event, zoom);
    // The user could not see what the tool does. The canvas offers to show the layer.
    if (!getActiveLayer().isVisible) return;
    const result = reduceTool(mode, state.toolStates, event, createContext(zoom));
    updateForEvent(event, { toolStates: result.state, preview: result.preview });
    if (result.commit) setShapes(result.commit);
  }

  return {
    glyphId,
    undoScope,
    getState: () => state,
    subscribe: listeners.subscribe,
    updateState,
    updateToolStates: (changes) => updateState({ toolStates: { ...state.toolStates, ...changes } }),
    resetTools: () => updateState(CLEARED_TOOLS),
    activateLayer: (layerId) => updateState({ ...CLEARED_TOOLS, layerId }),
    previewEdit: (edit) => updateState({ previewFont: edit(session.getFont()) }),
    applyEdit,
    editGlyph,
    setShapes,
    handleToolEvent,
  };
}
