/** Reads one glyph in the Glyph Interchange Format, versions 1 and 2. */
import { SOURCE_POINT_TYPES, type SourcePoint } from '../../font/source-types';
import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { addNote, type ImportNotes } from '../sources/import-notes';
import { getDictionary, requireNumber, SAVE_AGAIN_ADVICE } from '../sources/plist-values';
import type { SourceAnchor, SourceComponent, SourceContour, SourceGlyph } from '../sources/types';
import type { XmlElement } from '../xml';
import { noteLibKeys } from './lib-keys';
import { findChild, readSourceXml } from './plain-xml';
import { convertPlistElement } from './plist';

/** The attributes of a component, in the order of `Transform`, with their defaults. */
export const TRANSFORM_ATTRIBUTES = [
  ['xScale', 1],
  ['xyScale', 0],
  ['yxScale', 0],
  ['yScale', 1],
  ['xOffset', 0],
  ['yOffset', 0],
] as const;

const POINT_TYPES = new Map(SOURCE_POINT_TYPES.map((type) => [type as string, type]));
/** Set by older versions of glyphsLib, in place of `public.skipExportGlyphs`. */
const EXPORT_KEY = 'com.schriftgestaltung.Glyphs.Export';

export type GlifGlyph = Omit<SourceGlyph, 'name' | 'productionName' | 'isMark'>;

function refuseGlif(fileLabel: string, reason: string): never {
  throw new UserError(`${fileLabel} ${reason}`, SAVE_AGAIN_ADVICE);
}

function readPoint({ attributes }: XmlElement, fileLabel: string): SourcePoint {
  const x = requireNumber(attributes.x, fileLabel);
  const y = requireNumber(attributes.y, fileLabel);
  if (attributes.type === undefined) return { x, y, type: 'offcurve' };
  const type =
    POINT_TYPES.get(attributes.type) ?? refuseGlif(fileLabel, 'has an unknown point type');
  return attributes.smooth === 'yes' ? { x, y, type, smooth: true } : { x, y, type };
}

function readComponent({ attributes }: XmlElement, fileLabel: string): SourceComponent {
  const [a, b, c, d, e, f] = TRANSFORM_ATTRIBUTES.map(([name, defaultValue]) =>
    requireNumber(attributes[name] ?? defaultValue, fileLabel),
  );
  return { baseName: attributes.base ?? '', transform: [a!, b!, c!, d!, e!, f!] };
}

function readAnchor(element: XmlElement, fileLabel: string): SourceAnchor {
  const { x, y } = readPoint(element, fileLabel);
  return { name: element.attributes.name ?? '', x, y };
}

function readCodePoint({ attributes }: XmlElement, fileLabel: string): number {
  const hex = attributes.hex?.trim() ?? '';
  if (!/^(0x)?[0-9a-f]{1,8}$/i.test(hex)) refuseGlif(fileLabel, 'has an invalid Unicode value');
  return parseInt(hex, 16);
}

export function* readGlif(source: string, fileLabel: string, notes: ImportNotes): Task<GlifGlyph> {
  const root = yield* readSourceXml(source, fileLabel);
  const { format = '1' } = root.attributes;
  if (root.name !== 'glyph') refuseGlif(fileLabel, 'is not a glyph');
  if (format !== '1' && format !== '2') {
    throw new UserError(`${fileLabel} uses glyph format ${format}`, 'Save it as UFO 2 or UFO 3.');
  }

  const codePoints: number[] = [];
  const anchors: SourceAnchor[] = [];
  let advanceWidth = 0;
  let isExported = true;
  for (const element of root.children) {
    if (element.name === 'advance') {
      advanceWidth = requireNumber(element.attributes.width ?? 0, fileLabel);
    } else if (element.name === 'unicode') {
      codePoints.push(readCodePoint(element, fileLabel));
    } else if (element.name === 'anchor') {
      anchors.push(readAnchor(element, fileLabel));
    } else if (element.name === 'lib' && element.children[0]) {
      const lib = getDictionary(convertPlistElement(element.children[0], fileLabel));
      isExported = lib[EXPORT_KEY] !== false;
      noteLibKeys(lib, [EXPORT_KEY], notes);
    } else if (element.name !== 'outline') {
      addNote(notes, 'editorData');
    }
  }

  const contours: SourceContour[] = [];
  const components: SourceComponent[] = [];
  for (const element of findChild(root, 'outline')?.children ?? []) {
    const [first, second] = element.children;
    if (element.name === 'component') {
      components.push(readComponent(element, fileLabel));
    } else if (format === '1' && !second && first?.attributes.type === 'move') {
      // Format 1 stores an anchor as a contour of one point.
      anchors.push(readAnchor(first, fileLabel));
    } else {
      contours.push(element.children.map((point) => readPoint(point, fileLabel)));
    }
  }
  return { codePoints, advanceWidth, isExported, contours, components, anchors };
}
