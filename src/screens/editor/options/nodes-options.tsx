import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import type { Shape } from '@/core/font/types';
import { subtractPoints } from '@/core/geometry/point-arithmetic';
import { listAllNodes, locateNodes, type NodeAddress } from '@/core/tools/contour-nodes';
import { deleteNodes, insertNode, simplifyShapes } from '@/core/tools/node-count';
import { moveNodes, setNodesSmooth } from '@/core/tools/node-movement';
import { formatCount } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { showMessage } from '@/ui/message-bar';

import type { GlyphEditor } from '../glyph-editor';
import { useEditedGlyph, useEditorState, type EditorProps } from '../use-glyph-editor';
import { CoordinatesControl } from './coordinates-control';
import { NudgePad } from './nudge-pad';
import { OptionBar, OptionHint, OptionPill, ScrollingOptionBar } from './option-bar';
import { AdditiveSelectionToggle, SnappingToggle } from './selection-toggles';

function useNodeSelection(editor: GlyphEditor) {
  const { layer, unitScale } = useEditedGlyph(editor);
  const shapes = layer.isVisible ? layer.shapes : [];
  const storedSelection = useEditorState(editor, (state) => state.toolStates.nodes.selection);
  const selectedNodes = locateNodes(shapes, storedSelection);
  const selection = selectedNodes.map(({ address }) => address);

  function commitShapes(editedShapes: readonly Shape[], newSelection: readonly NodeAddress[]) {
    editor.setShapes(editedShapes);
    editor.updateToolStates({ nodes: { selection: newSelection, gesture: null } });
  }

  function simplifySelection() {
    const simplified = simplifyShapes(shapes, selection, unitScale);
    if (simplified === shapes)
      return showMessage({ title: 'No node can go without changing the shape' });
    const removedCount = listAllNodes(shapes).length - listAllNodes(simplified).length;
    commitShapes(simplified, []);
    showMessage({ tone: 'success', title: `Removed ${formatCount(removedCount, 'node')}` });
  }

  return { shapes, selectedNodes, selection, commit: commitShapes, simplify: simplifySelection };
}

/** Follows the drag, so that the numbers change as the node moves. */
function NodeCoordinates({ editor, address }: EditorProps & { readonly address: NodeAddress }) {
  const { shapes } = useEditedGlyph(editor).layer;
  const previewedShapes = useEditorState(editor, (state) => state.preview?.shapes);
  const node = locateNodes(previewedShapes ?? shapes, [address])[0]?.node;
  if (!node) return null;
  return (
    <CoordinatesControl
      position={node}
      onChange={(target) =>
        editor.setShapes(moveNodes(shapes, [address], subtractPoints(target, node)))
      }
    />
  );
}

export function NodesOptions({ editor }: EditorProps) {
  const { shapes, selectedNodes, selection, commit, simplify } = useNodeSelection(editor);
  const [address] = selection;
  if (!address) {
    const isEmpty = shapes.length === 0;
    return (
      <OptionBar>
        <OptionHint>
          {isEmpty
            ? 'This layer has no nodes yet. Draw something first.'
            : 'Drag a node, or draw around several. Tap the outline to add one.'}
        </OptionHint>
        <OptionPill accessibilityLabel="Simplify" isDisabled={isEmpty} onPress={simplify} />
        <SnappingToggle />
      </OptionBar>
    );
  }

  const isSmooth = selectedNodes.every(({ node }) => node.isSmooth);
  const shapesWithNewNode = insertNode(shapes, address, 0.5);
  return (
    <ScrollingOptionBar>
      {selection.length === 1 ? (
        <NodeCoordinates editor={editor} address={address} />
      ) : (
        <OptionPill
          accessibilityLabel={`Deselect ${selection.length} nodes`}
          onPress={editor.resetTools}
        >
          {selection.length} nodes
        </OptionPill>
      )}
      <OptionPill
        accessibilityLabel="Smooth"
        isOn={isSmooth}
        onPress={() => editor.setShapes(setNodesSmooth(shapes, selection, !isSmooth))}
      >
        {isSmooth ? 'Smooth' : 'Corner'}
      </OptionPill>
      <SnappingToggle />
      <IconButton
        icon={CirclePlus}
        accessibilityLabel="Add node"
        isDisabled={selection.length > 1 || shapesWithNewNode === shapes}
        onPress={() =>
          commit(shapesWithNewNode, [{ ...address, nodeIndex: address.nodeIndex + 1 }])
        }
      />
      <IconButton
        icon={Trash}
        accessibilityLabel={selection.length === 1 ? 'Delete node' : 'Delete nodes'}
        onPress={() => commit(deleteNodes(shapes, selection), [])}
      />
    </ScrollingOptionBar>
  );
}

export function NodesAccessory({ editor }: EditorProps) {
  const { shapes, selection, simplify } = useNodeSelection(editor);
  return (
    <NudgePad onNudge={(delta) => editor.setShapes(moveNodes(shapes, selection, delta))}>
      <AdditiveSelectionToggle editor={editor} />
      <IconButton icon={WandSparkles} accessibilityLabel="Simplify" onPress={simplify} />
    </NudgePad>
  );
}
