/** Reads the paths, components and anchors of one layer. */
import type { SourcePoint } from '../../font/source-types';
import { composeTransforms, createRotation, createScaling } from '../../geometry/transform';
import type { Transform } from '../../geometry/types';
import { UserError } from '../../runtime/user-error';
import { addNote, type ImportNotes } from '../sources/import-notes';
import {
  getArray,
  getDictionary,
  getString,
  listDictionaries,
  requireNumber,
  SAVE_AGAIN_ADVICE,
  type Dictionary,
} from '../sources/plist-values';
import type { SourceComponent, SourceContour, SourceGlyph } from '../sources/types';

/** By the first letter of a node's type: `c` in format 3, `CURVE` in format 2. */
const POINT_TYPES: Readonly<Record<string, SourcePoint['type']>> = {
  l: 'line',
  c: 'curve',
  q: 'qcurve',
  o: 'offcurve',
  m: 'move',
};
/** Hints of these types change the outline on export. */
const OUTLINE_HINT_TYPES: readonly unknown[] = ['Corner', 'Cap', 'Brush', 'Segment', '16', '17'];
const EDITOR_DATA_KEYS = ['guides', 'guideLines', 'annotations', 'backgroundImage', 'userData'];
const DEGREES_TO_RADIANS = Math.PI / 180;

/** Format 3 writes `(1,2)` and format 2 `"{1, 2}"`. */
function readVector(value: unknown, defaults: readonly number[], label: string): number[] {
  if (value === undefined) return [...defaults];
  const items =
    typeof value === 'string' ? value.replace(/[{}\s]/g, '').split(',') : getArray(value);
  return defaults.map((_, index) => requireNumber(items[index], label));
}

/** Format 3 writes `(10,20,cs)` and format 2 `"10 20 CURVE SMOOTH"`. */
function readNode(node: unknown, label: string): SourcePoint {
  const isText = typeof node === 'string';
  const fields = isText ? node.split(' ') : getArray(node);
  const x = requireNumber(fields[0], label);
  const y = requireNumber(fields[1], label);
  const typeName = getString(fields[2]) ?? '';
  const type = POINT_TYPES[typeName.charAt(0).toLowerCase()];
  if (!type) throw new UserError(`${label} has an unknown kind of node`, SAVE_AGAIN_ADVICE);
  const isSmooth = type !== 'offcurve' && (isText ? fields[3] === 'SMOOTH' : typeName[1] === 's');
  return isSmooth ? { x, y, type, smooth: true } : { x, y, type };
}

/** Glyphs stores the start node of a closed path last. */
function readPath(path: Dictionary, label: string): SourceContour {
  const points = getArray(path.nodes).map((node) => readNode(node, label));
  const [first] = points;
  if (!first) return points;
  if (path.closed !== '1') points[0] = { x: first.x, y: first.y, type: 'move' };
  else points.unshift(points.pop()!);
  return points;
}

/** Format 3 scales, then rotates, then slants. Rounding removes the error of cos 90°. */
function readTransform(component: Dictionary, label: string): Transform {
  if (component.transform !== undefined) {
    const [a, b, c, d, e, f] = readVector(component.transform, [1, 0, 0, 1, 0, 0], label);
    return [a!, b!, c!, d!, e!, f!];
  }
  const [x, y] = readVector(component.pos, [0, 0], label);
  const [scaleX, scaleY] = readVector(component.scale, [1, 1], label);
  const [slantX, slantY] = readVector(component.slant, [0, 0], label).map((degrees) =>
    Math.tan(degrees * DEGREES_TO_RADIANS),
  );
  const rotation = createRotation(requireNumber(component.angle ?? 0, label) * DEGREES_TO_RADIANS);
  const [a, b, c, d] = composeTransforms(
    composeTransforms(createScaling(scaleX!, scaleY!), rotation),
    [1, slantY!, slantX!, 1, 0, 0],
  ).map((value) => Math.round(value * 1e9) / 1e9 + 0);
  return [a!, b!, c!, d!, x!, y!];
}

function noteLayerContent(layer: Dictionary, glyphName: string, notes: ImportNotes): void {
  if (layer.background !== undefined) addNote(notes, 'layers', 'background');
  if (EDITOR_DATA_KEYS.some((key) => key in layer)) addNote(notes, 'editorData');
  for (const hint of listDictionaries(layer.hints)) {
    if (OUTLINE_HINT_TYPES.includes(hint.type)) addNote(notes, 'pathEffects', glyphName);
    else addNote(notes, 'hints');
  }
  if (Object.keys(getDictionary(layer.userData)).some((key) => /hint/i.test(key))) {
    addNote(notes, 'hints');
  }
}

export function readLayer(
  layer: Dictionary,
  glyphName: string,
  notes: ImportNotes,
): Pick<SourceGlyph, 'contours' | 'components' | 'anchors'> {
  const label = `Glyph “${glyphName}”`;
  noteLayerContent(layer, glyphName, notes);
  const contours: SourceContour[] = [];
  const components: SourceComponent[] = [];
  for (const shape of [layer.shapes, layer.paths, layer.components].flatMap(listDictionaries)) {
    const baseName = getString(shape.ref) ?? getString(shape.name);
    const anchorName = getString(shape.anchor);
    if (baseName === undefined) contours.push(readPath(shape, label));
    else components.push({ baseName, transform: readTransform(shape, label), anchorName });

    if (shape.piece !== undefined) addNote(notes, 'smartComponents', glyphName);
    for (const key of Object.keys(getDictionary(shape.attr))) {
      addNote(notes, /color|gradient|shadow/i.test(key) ? 'colorLayers' : 'pathEffects', glyphName);
    }
  }
  const anchors = listDictionaries(layer.anchors).map((anchor) => {
    const [x, y] = readVector(anchor.pos ?? anchor.position, [0, 0], label);
    return { name: getString(anchor.name) ?? '', x: x!, y: y! };
  });
  return { contours, components, anchors };
}
