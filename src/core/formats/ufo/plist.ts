/** XML property lists. Dates and data are read as their text. */
import { fromByteArray } from 'base64-js';

import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { createDictionary, requireNumber, SAVE_AGAIN_ADVICE } from '../sources/plist-values';
import { escapeXml, type XmlElement } from '../xml';
import { XML_DECLARATION } from './format-xml';
import { readSourceXml } from './plain-xml';

const PLIST_DOCTYPE =
  '<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">';

export type PlistValue =
  | string
  | number
  | Uint8Array
  | readonly PlistValue[]
  /** Entries with the value `undefined` are not written. */
  | ReadonlyMap<string, PlistValue | undefined>;

function refusePlist(fileLabel: string): never {
  throw new UserError(`${fileLabel} is not a valid property list`, SAVE_AGAIN_ADVICE);
}

export function convertPlistElement(element: XmlElement, fileLabel: string): unknown {
  const { name, children, text } = element;
  switch (name) {
    case 'string':
    case 'date':
    case 'data':
      return text;
    case 'integer':
    case 'real':
      return requireNumber(text.trim(), fileLabel);
    case 'true':
    case 'false':
      return name === 'true';
    case 'array':
      return children.map((child) => convertPlistElement(child, fileLabel));
    case 'dict': {
      const dictionary = createDictionary();
      for (let index = 0; index < children.length; index += 2) {
        const key = children[index]!;
        const value = children[index + 1];
        if (key.name !== 'key' || !value) refusePlist(fileLabel);
        dictionary[key.text] = convertPlistElement(value, fileLabel);
      }
      return dictionary;
    }
    default:
      return refusePlist(fileLabel);
  }
}

export function* readPlist(source: string, fileLabel: string): Task<unknown> {
  const root = yield* readSourceXml(source, fileLabel);
  if (root.name !== 'plist' || !root.children[0]) refusePlist(fileLabel);
  yield 1;
  return convertPlistElement(root.children[0], fileLabel);
}

function formatValue(value: PlistValue, indent: string): string {
  if (typeof value === 'string') return `${indent}<string>${escapeXml(value)}</string>\n`;
  if (typeof value === 'number') {
    const tag = Number.isInteger(value) ? 'integer' : 'real';
    return `${indent}<${tag}>${value}</${tag}>\n`;
  }
  if (value instanceof Uint8Array) return `${indent}<data>${fromByteArray(value)}</data>\n`;
  const childIndent = `${indent}  `;
  if (!('get' in value)) {
    const items = value.map((item) => formatValue(item, childIndent));
    return `${indent}<array>\n${items.join('')}${indent}</array>\n`;
  }
  const entries = Array.from(value, (entry) => formatEntry(entry[0], entry[1], childIndent));
  return `${indent}<dict>\n${entries.join('')}${indent}</dict>\n`;
}

function formatEntry(key: string, value: PlistValue | undefined, indent: string): string {
  if (value === undefined) return '';
  return `${indent}<key>${escapeXml(key)}</key>\n${formatValue(value, indent)}`;
}

function formatDocument(body: string): string {
  return `${XML_DECLARATION}\n${PLIST_DOCTYPE}\n<plist version="1.0">\n${body}</plist>\n`;
}

export function writePlist(value: PlistValue): string {
  return formatDocument(formatValue(value, '  '));
}

/** `writePlist` for a large dictionary, with one step per entry. */
export function* writePlistInSteps(dictionary: ReadonlyMap<string, PlistValue>): Task<string> {
  const entries: string[] = [];
  for (const [key, value] of dictionary) {
    entries.push(formatEntry(key, value, '    '));
    yield entries.length / dictionary.size;
  }
  return formatDocument(`  <dict>\n${entries.join('')}  </dict>\n`);
}
