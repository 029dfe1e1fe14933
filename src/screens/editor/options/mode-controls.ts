import type { ComponentType } from 'react';

import type { Layer } from '@/core/font/types';
import { findNode } from '@/core/tools/contour-nodes';

import type { EditorMode, EditorState } from '../glyph-editor';
import type { EditorProps } from '../use-glyph-editor';
import { AttachmentAccessory, AttachmentOptions } from './attachment-options';
import { NodesAccessory, NodesOptions } from './nodes-options';
import { PenOptions } from './pen-options';
import { SelectAccessory, SelectOptions } from './select-options';
import { BrushOptions, EraserOptions, PencilOptions } from './stroke-options';

interface ModeControls {
  /** The bar above the toolbar. */
  readonly Options: ComponentType<EditorProps>;
  /** Floats over the canvas while something is selected. */
  readonly Accessory?: ComponentType<EditorProps>;
}

export const MODE_CONTROLS: Readonly<Record<EditorMode, ModeControls>> = {
  brush: { Options: BrushOptions },
  pencil: { Options: PencilOptions },
  pen: { Options: PenOptions },
  nodes: { Options: NodesOptions, Accessory: NodesAccessory },
  eraser: { Options: EraserOptions },
  select: { Options: SelectOptions, Accessory: SelectAccessory },
  attachments: { Options: AttachmentOptions, Accessory: AttachmentAccessory },
};

/** An undo can remove what was selected. */
export function hasSelection({ toolStates, attachments }: EditorState, layer: Layer): boolean {
  const shapes = layer.isVisible ? layer.shapes : [];
  return (
    attachments.selectedKey !== null ||
    toolStates.nodes.selection.some((address) => findNode(shapes, address)) ||
    toolStates.select.selection.some((index) => index < shapes.length)
  );
}
