import type { Contour, ContourPoint } from '../../geometry/types';

/** A contour in a third of the JSON that its points take as objects. */
export interface PackedContour {
  readonly closed: boolean;
  /** One letter per point: `c` for a corner node, `s` for a smooth node, `h` for a handle. */
  readonly types: string;
  /** x and y of each point. */
  readonly coordinates: readonly number[];
}

export function packContour({ closed, points }: Contour): PackedContour {
  let types = '';
  const coordinates: number[] = [];
  for (const point of points) {
    if (point.type === 'offCubic') types += 'h';
    else types += point.smooth ? 's' : 'c';
    coordinates.push(point.x, point.y);
  }
  return { closed, types, coordinates };
}

/** Checks that a node comes first, that handles come in pairs, and that an open end is a node. */
export function isWellFormed({ closed, types, coordinates }: PackedContour): boolean {
  return (
    coordinates.length === types.length * 2 &&
    /^[cs]/.test(types) &&
    !/[^csh]|hhh|[cs]h([cs]|$)/.test(types) &&
    (closed || !types.endsWith('h'))
  );
}

export function unpackContour({ closed, types, coordinates }: PackedContour): Contour {
  const points: ContourPoint[] = [];
  for (let index = 0; index < types.length; index += 1) {
    const x = coordinates[index * 2] as number;
    const y = coordinates[index * 2 + 1] as number;
    const type = types[index];
    if (type === 's') points.push({ x, y, type: 'on', smooth: true });
    else points.push({ x, y, type: type === 'h' ? 'offCubic' : 'on' });
  }
  return { closed, points };
}
