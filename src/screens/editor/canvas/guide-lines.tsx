import { useDerivedValue } from 'react-native-reanimated';
import { DashPathEffect, Group, Path } from 'react-native-skia';

import type { Guides } from '@/core/font/composition/guides';

import { formatBoundsPath, Hairline, type SceneProps } from './drawing-primitives';

/** Horizontal lines reach this many ems to each side, which is past the widest view. */
export const LINE_EXTENT_EMS = 40;

interface GuideLinesProps extends SceneProps {
  readonly guides: Guides;
  readonly unitsPerEm: number;
}

/** Drawn in font units. */
export function GuideLines({ viewport, colors, guides, unitsPerEm }: GuideLinesProps) {
  const extent = LINE_EXTENT_EMS * unitsPerEm;
  const line = { viewport, color: colors.guide };
  return (
    <>
      {guides.lines.map(({ id, y }) => (
        <Hairline
          key={id}
          {...line}
          path={`M${-extent} ${y}H${extent}`}
          width={id === 'baseline' ? 1.5 : 1}
          opacity={id === 'baseline' ? 1 : 0.7}
        />
      ))}
      {guides.frame && <Hairline {...line} path={formatBoundsPath(guides.frame.outer)} />}
      {guides.frame && <Hairline {...line} path={formatBoundsPath(guides.frame.inner)} isDashed />}
    </>
  );
}

interface SideGuideProps extends SceneProps {
  readonly x: number;
  readonly height: number;
}

/** An edge of the advance width. Drawn in screen points. */
export function SideGuide({ viewport, colors, x, height }: SideGuideProps) {
  const transform = useDerivedValue(() => [
    { translateX: viewport.get().originX + x * viewport.get().zoom },
  ]);
  return (
    <Group transform={transform}>
      <Path path={`M0 0V${height}`} style="stroke" strokeWidth={1} color={colors.guide}>
        <DashPathEffect intervals={[4, 4]} />
      </Path>
    </Group>
  );
}
