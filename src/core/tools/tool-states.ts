/** Routes pointer events to the reducer of the active tool. */
import { reduceBrush, reducePencil } from './brush';
import { reduceEraser } from './eraser';
import { INITIAL_NODES_STATE, reduceNodes, type NodesState } from './nodes';
import { INITIAL_PEN_STATE, reducePen, type PenState } from './pen';
import { INITIAL_SELECT_STATE, reduceSelect, type SelectState } from './select';
import type { StrokeState, StrokeToolName } from './stroke-input';
import type { ToolContext, ToolEvent, ToolReducer, ToolResult } from './types';

export type ToolName = StrokeToolName | 'pen' | 'nodes' | 'select';

export interface ToolStates {
  readonly stroke: StrokeState;
  readonly pen: PenState;
  readonly nodes: NodesState;
  readonly select: SelectState;
}

export const INITIAL_TOOL_STATES: ToolStates = {
  stroke: null,
  pen: INITIAL_PEN_STATE,
  nodes: INITIAL_NODES_STATE,
  select: INITIAL_SELECT_STATE,
};

function scopeReducer<Key extends keyof ToolStates>(
  key: Key,
  reduce: ToolReducer<ToolStates[Key]>,
): ToolReducer<ToolStates> {
  return (states, event, context) => {
    const result = reduce(states[key], event, context);
    return { ...result, state: { ...states, [key]: result.state } };
  };
}

const REDUCERS: Readonly<Record<ToolName, ToolReducer<ToolStates>>> = {
  brush: scopeReducer('stroke', reduceBrush),
  pencil: scopeReducer('stroke', reducePencil),
  eraser: scopeReducer('stroke', reduceEraser),
  pen: scopeReducer('pen', reducePen),
  nodes: scopeReducer('nodes', reduceNodes),
  select: scopeReducer('select', reduceSelect),
};

export function reduceTool(
  tool: ToolName,
  states: ToolStates,
  event: ToolEvent,
  context: ToolContext,
): ToolResult<ToolStates> {
  return REDUCERS[tool](states, event, context);
}

export function isStrokeTool(tool: string): tool is StrokeToolName {
  return tool === 'brush' || tool === 'pencil' || tool === 'eraser';
}
