/** A bounded XML reader for SVG, UFO and designspace files. */
import { parseXml, XmlElement as ParsedElement, XmlError } from '@rgrove/parse-xml';

import { UserError } from '../runtime/user-error';

export const MAX_XML_LENGTH = 20_000_000;
export const MAX_XML_DEPTH = 100;

export interface XmlElement {
  /** The qualified name, including any namespace prefix. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: readonly XmlElement[];
  /** The element's own character data, without that of its children. */
  readonly text: string;
}

function convertElement(element: ParsedElement, depth: number): XmlElement {
  if (depth > MAX_XML_DEPTH) throw new RangeError(`depth exceeds ${MAX_XML_DEPTH}`);
  const children: XmlElement[] = [];
  let text = '';
  for (const child of element.children) {
    if (child instanceof ParsedElement) children.push(convertElement(child, depth + 1));
    else if ('text' in child) text += child.text;
  }
  return { name: element.name, attributes: element.attributes, children, text };
}

/**
 * Returns the root element. Throws a `UserError` whose message starts with `documentLabel`, such as
 * "This SVG" or "fontinfo.plist", if `source` is malformed or exceeds a limit.
 */
export function readXml(source: string, documentLabel: string): XmlElement {
  if (source.length > MAX_XML_LENGTH) throw new UserError(`${documentLabel} is too large`);
  try {
    return convertElement(parseXml(source.trimStart()).root as ParsedElement, 1);
  } catch (error) {
    if (error instanceof RangeError) throw new UserError(`${documentLabel} is nested too deeply`);
    if (!(error instanceof XmlError)) throw error;
    throw new UserError(`${documentLabel} is damaged or incomplete near line ${error.line}`);
  }
}

/** Escapes `text` for element content or a double-quoted attribute, without characters XML forbids. */
export function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/"/g, '&quot;')
    .replace(/\r/g, '&#13;');
}
