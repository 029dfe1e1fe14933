import type { ReactNode } from 'react';
import { Path } from 'react-native-skia';

import { formatOutlinePath, Markers, type SceneProps } from './drawing-primitives';
import { GuideLines } from './guide-lines';
import { Ink } from './ink';
import {
  Lasso,
  Nodes,
  OpenContours,
  SelectedNodes,
  SelectionFrame,
  ShapeEdges,
  SnapLines,
} from './tool-overlay';
import type { SceneContent } from './use-scene';

interface GlyphSceneProps extends SceneProps {
  readonly content: SceneContent;
  readonly settledZoom: number;
  readonly liveInk?: ReactNode;
}

/** Everything in font units, bottom to top. The canvas and the loupe both draw it. */
export function Scene({ viewport, colors, content, settledZoom, liveInk }: GlyphSceneProps) {
  const { mode, shapes, preview, unitsPerEm } = content;
  const scene = { viewport, colors };
  const showsNodes = mode === 'nodes' || mode === 'pen';
  const inkColor = showsNodes ? colors.accentSubtle : colors.textPrimary;
  return (
    <>
      {content.backdrops.map((outline, index) => (
        <Path key={index} path={formatOutlinePath(outline)} color={colors.guide} opacity={0.28} />
      ))}
      <GuideLines {...scene} guides={content.guides} unitsPerEm={unitsPerEm} />
      <Ink layers={content.componentInk} textColor={colors.textSecondary} />
      <Ink
        layers={content.ink}
        textColor={inkColor}
        liveInk={liveInk}
        isErasing={mode === 'eraser'}
      />
      {preview?.snap && <SnapLines {...scene} snap={preview.snap} unitsPerEm={unitsPerEm} />}
      {showsNodes && <ShapeEdges {...scene} shapes={shapes} />}
      <OpenContours {...scene} layers={content.layers} />
      {showsNodes && <Nodes {...scene} shapes={shapes} selection={content.nodeSelection} />}
      {content.penTip && <SelectedNodes {...scene} nodes={[content.penTip]} />}
      <SelectionFrame
        {...scene}
        shapes={shapes}
        selection={content.shapeSelection}
        zoom={settledZoom}
      />
      {content.attachmentTargets.map(({ key, position }) => (
        <Markers
          key={key}
          viewport={viewport}
          points={[position]}
          shape="round"
          size={key === content.selectedAttachmentKey ? 20 : 14}
          fill={colors.negative}
          border={colors.surface}
        />
      ))}
      {preview?.lasso && <Lasso {...scene} points={preview.lasso} />}
    </>
  );
}
