/**
 * A fast path in front of the XML library, which alone would take longer on Hermes than the
 * whole import of a family does. It reads only the plain subset that font editors write: double-quoted attributes without
 * references, and text with the five predefined entities. Every other document, malformed ones
 * included, goes to the library.
 */
import type { Task } from '../../runtime/task';
import { MAX_XML_DEPTH, MAX_XML_LENGTH, readXmlInSteps, type XmlElement } from '../xml';

interface MutableElement extends XmlElement {
  readonly children: XmlElement[];
  text: string;
}

const PROLOG = /^(?:<\?xml [^<>]*\?>)?\s*(?:<!DOCTYPE [^<>[]*>\s*)?/;
const OTHER_REFERENCE = /&(?!(?:amp|lt|gt|quot|apos);)/;
/** Groups: end tag slash, name, attributes, empty-element slash, text up to the next tag. */
const TAG_SOURCE =
  /<(\/?)([A-Za-z][\w:-]*)((?: [A-Za-z][\w:]*="[^"<&\0-\x1F]*")*) ?(\/?)>([^<\0-\x08\x0B-\x1F]*)/
    .source;
const ENTITIES: Readonly<Record<string, string>> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};
const NO_ATTRIBUTES: XmlElement['attributes'] = {};
const TAGS_PER_STEP = 500;

/** `text` has the form ` name="value" name="value"`. Returns `null` if a name is repeated. */
function parseAttributes(text: string): XmlElement['attributes'] | null {
  if (text === '') return NO_ATTRIBUTES;
  const attributes: Record<string, string> = {};
  const parts = text.split('"');
  for (let index = 1; index < parts.length; index += 2) {
    const name = parts[index - 1]!.slice(1, -1);
    if (attributes[name] !== undefined) return null;
    attributes[name] = parts[index]!;
  }
  return attributes;
}

function* parsePlainXml(source: string): Task<XmlElement | null> {
  const tagPattern = new RegExp(TAG_SOURCE, 'y');
  tagPattern.lastIndex = PROLOG.exec(source)![0].length;
  const top: MutableElement = { name: '', attributes: NO_ATTRIBUTES, children: [], text: '' };
  const ancestors: MutableElement[] = [];
  let parent = top;
  for (let tagCount = 1; tagPattern.lastIndex < source.length; tagCount++) {
    if (tagCount % TAGS_PER_STEP === 0) yield tagPattern.lastIndex / source.length;
    const match = tagPattern.exec(source);
    if (!match) return null;
    if (match[1]) {
      if (match[2] !== parent.name || match[3] || match[4]) return null;
      if (parent.text.includes('&')) {
        parent.text = parent.text.replace(/&\w+;/g, (entity) => ENTITIES[entity]!);
      }
      parent = ancestors.pop()!;
    } else {
      const attributes = parseAttributes(match[3]!);
      if (!attributes || ancestors.length >= MAX_XML_DEPTH) return null;
      const element = { name: match[2]!, attributes, children: [], text: '' };
      parent.children.push(element);
      if (!match[4]) {
        ancestors.push(parent);
        parent = element;
      }
    }
    // These formats have no mixed content, so the indentation between elements is not collected.
    if (parent.children.length === 0 || parent === top) parent.text += match[5];
  }
  const isComplete = parent === top && top.children.length === 1 && top.text.trim() === '';
  return isComplete ? top.children[0]! : null;
}

/** Like `readXmlInSteps`, but `text` is only reliable on elements without children. */
export function* readSourceXml(source: string, documentLabel: string): Task<XmlElement> {
  const text = source.includes('\r') ? source.replace(/\r\n?/g, '\n') : source;
  const isPlain =
    text.length <= MAX_XML_LENGTH &&
    !text.includes(']]>') &&
    !(text.includes('&') && OTHER_REFERENCE.test(text));
  return (
    (isPlain ? yield* parsePlainXml(text) : null) ?? (yield* readXmlInSteps(text, documentLabel))
  );
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}
