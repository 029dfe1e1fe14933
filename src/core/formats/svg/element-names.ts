/** Recovers the layer name that the user typed from the attributes that each vector app writes. */
import { strFromU8, strToU8 } from 'fflate';

import { UserError } from '../../runtime/user-error';
import type { XmlElement } from '../xml';
import { getTagName } from './values';

/** In order of precedence. Each holds the name as typed, where `id` is escaped or generated. */
const NAME_ATTRIBUTES = ['inkscape:label', 'vectornator:layerName', 'serif:id', 'data-name'];

const GENERATED_WORDS = [
  'artboard|board|canvas|frame|page|layer|group|mask group|clip group|clip path group|clip|component|symbol|new symbol',
  'path|compound path|compound shape|combined shape|shape|curve|curves|vector|fill|stroke|outline',
  'rect|rectangle|rounded rectangle|circle|ellipse|oval|line|polygon|polyline|star|triangle|text',
  'union|subtract|intersect|exclude|untitled|svg|svgid|xmlid|tspan|use|surface|glyph',
  // "Layer" in the localized editions of Illustrator and Inkscape.
  'ebene|calque|capa|camada|livello|laag|lager|warstwa|слой|レイヤー|图层|圖層|레이어',
].join('|');
const GENERATED_NAME = new RegExp(
  `^(?:g\\d[\\d ]*|(?:${GENERATED_WORDS})(?:[\\d ]|copy|\\(stroke\\))*)$`,
);

/** `star` and similar words are generated only in the forms that apps write: `Star`, `star12`. */
const WORDS_USED_AS_NAMES = /^(?:star|circle|triangle|line|oval|frame|page)$/;

const MAX_NAME_LENGTH = 200;
const REPLACEMENT_CHARACTER = '\uFFFD';

function isGeneratedName(name: string): boolean {
  if (WORDS_USED_AS_NAMES.test(name)) return false;
  const words = name.toLowerCase().replace(/[_<>-]/g, ' ');
  return GENERATED_NAME.test(words.trim());
}

/** Figma writes one character reference per UTF-8 byte, which reads as Latin-1 text. */
function decodeByteReferences(id: string): string {
  if (!/[\xC2-\xF4][\x80-\xBF]/.test(id) || /[^\0-\xFF]/.test(id)) return id;
  const decodedId = strFromU8(strToU8(id, true));
  return decodedId.includes(REPLACEMENT_CHARACTER) ? id : decodedId;
}

function decodeId(id: string, hasId: (id: string) => boolean): string {
  const baseId = /^(.+)[_-]\d+$/.exec(id)?.[1];
  const unescapedId = (baseId !== undefined && hasId(baseId) ? baseId : id)
    .replace(/(.)_\d+_$/, '$1')
    .replace(/_x([0-9A-F]{2,4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return decodeByteReferences(unescapedId);
}

/** Returns `null` if the element has no name, or one that an app generated. */
export function readElementName(
  element: XmlElement,
  hasId: (id: string) => boolean,
): string | null {
  const { attributes, children } = element;
  const name = [
    ...NAME_ATTRIBUTES.map((attribute) => attributes[attribute]),
    children.find((child) => getTagName(child) === 'title')?.text,
    attributes.id && decodeId(attributes.id.slice(0, MAX_NAME_LENGTH), hasId),
  ]
    .map((candidate) => candidate?.trim())
    .find(Boolean)
    ?.slice(0, MAX_NAME_LENGTH)
    .normalize('NFC');
  if (name?.includes(REPLACEMENT_CHARACTER)) {
    throw new UserError('The layer names in this SVG can’t be read', 'Save it as UTF-8.');
  }
  return name === undefined || isGeneratedName(name) ? null : name;
}
