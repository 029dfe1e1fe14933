/** A bounded XML reader for SVG, UFO and designspace files. It never loads external entities. */
import { SaxesParser } from 'saxes';

import { completeTask, type Task } from '../runtime/task';
import { UserError } from '../runtime/user-error';

export const MAX_XML_LENGTH = 20_000_000;
export const MAX_XML_DEPTH = 100;
/** Characters that the entities of an internal DOCTYPE may add to a document. */
const MAX_ENTITY_EXPANSION_LENGTH = 2_000_000;

/** Characters per step of `readXmlInSteps`. */
const CHUNK_LENGTH = 8192;
const ENTITY_DECLARATION = /<!ENTITY\s+([\w.:-]+)\s+(?:"([^"]*)"|'([^']*)')/g;

export interface XmlElement {
  /** The qualified name, including any namespace prefix. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: readonly XmlElement[];
  /** The element's own character data, without that of its children. */
  readonly text: string;
}

interface OpenElement extends XmlElement {
  readonly children: XmlElement[];
  text: string;
}

/** Defines the internal entities of `doctype` as getters, which count the expanded characters. */
function declareEntities(parser: SaxesParser, doctype: string, documentLabel: string): void {
  let expandedLength = 0;
  function countExpansion(value: string): string {
    expandedLength += value.length;
    if (expandedLength > MAX_ENTITY_EXPANSION_LENGTH) {
      throw new UserError(`${documentLabel} is too large`);
    }
    return value;
  }

  for (const [, name = '', doubleQuoted, singleQuoted = ''] of doctype.matchAll(
    ENTITY_DECLARATION,
  )) {
    if (name in parser.ENTITIES) continue;
    const value = (doubleQuoted ?? singleQuoted).replace(
      /&([\w.:-]+);/g,
      (reference, referencedName: string) => parser.ENTITIES[referencedName] ?? reference,
    );
    Object.defineProperty(parser.ENTITIES, name, { get: () => countExpansion(value) });
  }
}

/**
 * Returns the root element. Throws a `UserError` whose message starts with `documentLabel`, such as
 * "This SVG" or "fontinfo.plist", if `source` is malformed or exceeds a limit.
 */
export function* readXmlInSteps(source: string, documentLabel: string): Task<XmlElement> {
  if (source.length > MAX_XML_LENGTH) throw new UserError(`${documentLabel} is too large`);
  const parser = new SaxesParser();
  const documentNode: OpenElement = { name: '', attributes: {}, children: [], text: '' };
  const ancestors: OpenElement[] = [];
  let current = documentNode;

  parser.on('doctype', (doctype) => declareEntities(parser, doctype, documentLabel));
  parser.on('opentag', ({ name, attributes }) => {
    if (ancestors.length === MAX_XML_DEPTH) {
      throw new UserError(`${documentLabel} is nested too deeply`);
    }
    const element: OpenElement = { name, attributes, children: [], text: '' };
    current.children.push(element);
    ancestors.push(current);
    current = element;
  });
  parser.on('closetag', () => (current = ancestors.pop() ?? documentNode));
  parser.on('text', (text) => (current.text += text));
  parser.on('cdata', (text) => (current.text += text));
  parser.on('error', () => {
    throw new UserError(`${documentLabel} is damaged or incomplete near line ${parser.line}`);
  });

  const trimmedSource = source.trimStart();
  for (let index = 0; index < trimmedSource.length; index += CHUNK_LENGTH) {
    if (index > 0) yield index / trimmedSource.length;
    parser.write(trimmedSource.slice(index, index + CHUNK_LENGTH));
  }
  parser.close();
  // `close` reports an error for a document without a root element.
  return documentNode.children[0]!;
}

/** `readXmlInSteps` without interruption, for short documents. */
export function readXml(source: string, documentLabel: string): XmlElement {
  return completeTask(readXmlInSteps(source, documentLabel));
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
