import { escapeXml } from '../xml';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** Attributes that are `undefined` or `null` are not written. */
type Attributes = Readonly<Record<string, string | number | null | undefined>>;

/** Returns the lines of an element, with `childLines` indented. */
export function formatElement(
  name: string,
  attributes: Attributes,
  childLines: readonly string[] = [],
): string[] {
  let tag = name;
  for (const key in attributes) {
    const value = attributes[key];
    if (value === undefined || value === null) continue;
    tag += ` ${key}="${typeof value === 'string' ? escapeXml(value) : value}"`;
  }
  if (childLines.length === 0) return [`<${tag}/>`];
  return [`<${tag}>`, ...childLines.map((line) => `  ${line}`), `</${name}>`];
}

export function formatDocument(rootLines: readonly string[]): string {
  return `${XML_DECLARATION}\n${rootLines.join('\n')}\n`;
}
