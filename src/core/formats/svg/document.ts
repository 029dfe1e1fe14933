/** The parts of an SVG document that its elements refer to. */
import type { Bounds } from '../../geometry/types';
import type { XmlElement } from '../xml';
import { parseStyleSheet, type StyleSheet } from './styles';
import { getTagName, parseLength, parseViewBox } from './values';

export interface SvgDocument {
  readonly root: XmlElement;
  readonly viewBox: Bounds | null;
  readonly elementsById: ReadonlyMap<string, XmlElement>;
  readonly styleSheet: StyleSheet;
}

function readRootViewBox({ attributes }: XmlElement): Bounds | null {
  const width = parseLength(attributes.width, 0) ?? 0;
  const height = parseLength(attributes.height, 0) ?? 0;
  return parseViewBox(attributes.viewBox) ?? parseViewBox(`0 0 ${width} ${height}`);
}

export function indexDocument(root: XmlElement): SvgDocument {
  const elementsById = new Map<string, XmlElement>();
  let css = '';
  function visitElement(element: XmlElement): void {
    const { id } = element.attributes;
    if (id !== undefined && !elementsById.has(id)) elementsById.set(id, element);
    if (getTagName(element) === 'style') css += element.text;
    element.children.forEach(visitElement);
  }
  visitElement(root);
  return { root, viewBox: readRootViewBox(root), elementsById, styleSheet: parseStyleSheet(css) };
}
