/** The CSS cascade for presentation attributes, `style` elements and `style` attributes. */
import type { XmlElement } from '../xml';
import { createComplexityError, MAX_RULES_PER_SELECTOR, MAX_STYLE_RULE_COUNT } from './limits';
import { getTagName } from './values';

const INHERITED_PROPERTIES = [
  'clip-rule',
  'color',
  'fill',
  'fill-opacity',
  'fill-rule',
  'stroke',
  'stroke-dasharray',
  'stroke-dashoffset',
  'stroke-linecap',
  'stroke-linejoin',
  'stroke-miterlimit',
  'stroke-opacity',
  'stroke-width',
  'visibility',
] as const;
const OWN_PROPERTIES = [
  'clip-path',
  'display',
  'mask',
  'mask-type',
  'opacity',
  'paint-order',
  'stop-color',
  'transform',
] as const;
const PROPERTIES: ReadonlySet<string> = new Set([...INHERITED_PROPERTIES, ...OWN_PROPERTIES]);

/** Type, class and ID selectors, joined by descendant combinators. */
const SUPPORTED_SELECTOR = /^[^[\]:+~@]+$/;

type Property = (typeof INHERITED_PROPERTIES)[number] | (typeof OWN_PROPERTIES)[number];
export type Style = { [Key in Property]?: string };

interface Declaration {
  readonly property: Property;
  readonly value: string;
  readonly isImportant: boolean;
}

interface StyleRule {
  /** The simple selectors of each compound selector, from the subject to its outermost ancestor. */
  readonly compounds: readonly (readonly string[])[];
  readonly declarations: readonly Declaration[];
  /** Orders rules by specificity, then by position. */
  readonly precedence: number;
}

/** Rules by one simple selector of their subject, such as `.cls-1`, `#a`, `path` or `*`. */
export type StyleSheet = ReadonlyMap<string, readonly StyleRule[]>;

function parseDeclarations(text = ''): Declaration[] {
  return text.split(';').flatMap((declaration) => {
    const colonIndex = declaration.indexOf(':');
    const property = declaration.slice(0, colonIndex).trim().toLowerCase() as Property;
    if (colonIndex < 0 || !PROPERTIES.has(property)) return [];
    const [value = '', priority] = declaration.slice(colonIndex + 1).split('!');
    return [{ property, value: value.trim(), isImportant: priority !== undefined }];
  });
}

/** The selector list and body of each top-level block. */
function listBlocks(css: string): { selectors: string; body: string }[] {
  const blocks = [];
  let depth = 0;
  let selectors = '';
  let text = '';
  for (const token of css.replace(/\/\*[^]*?(?:\*\/|$)/g, '').split(/([{}])/)) {
    if (token === '{') {
      // Statements such as `@import` precede the selectors and end with a semicolon.
      if (depth === 0) selectors = text.slice(text.lastIndexOf(';') + 1);
      depth += 1;
    } else if (token === '}') {
      if (depth === 1) blocks.push({ selectors, body: text });
      depth = Math.max(depth - 1, 0);
    } else {
      text = token;
    }
  }
  return blocks;
}

function getSpecificity(simpleSelector: string): number {
  if (simpleSelector.startsWith('#')) return 10_000;
  if (simpleSelector.startsWith('.')) return 100;
  return simpleSelector === '*' ? 0 : 1;
}

export function parseStyleSheet(css: string): StyleSheet {
  const styleSheet = new Map<string, StyleRule[]>();
  let ruleCount = 0;
  for (const { selectors, body } of listBlocks(css)) {
    const declarations = parseDeclarations(body);
    for (const selector of selectors.split(',').map((text) => text.trim())) {
      if (!SUPPORTED_SELECTOR.test(selector)) continue;
      if (ruleCount === MAX_STYLE_RULE_COUNT) throw createComplexityError();
      const compounds = selector
        .split(/[\s>]+/)
        .map((compound) => compound.split(/(?=[.#])/))
        .reverse();
      const specificity = compounds.flat().reduce((sum, part) => sum + getSpecificity(part), 0);
      const key = compounds[0]![0]!;
      const rules = styleSheet.get(key) ?? [];
      if (rules.length === MAX_RULES_PER_SELECTOR) throw createComplexityError();
      rules.push({
        compounds,
        declarations,
        precedence: specificity * MAX_STYLE_RULE_COUNT + ruleCount++,
      });
      styleSheet.set(key, rules);
    }
  }
  return styleSheet;
}

function listMatchingSelectors(element: XmlElement): string[] {
  const { id, class: classNames = '' } = element.attributes;
  const classSelectors = (classNames.match(/\S+/g) ?? []).map((name) => `.${name}`);
  return ['*', getTagName(element), ...classSelectors, ...(id ? [`#${id}`] : [])];
}

/** `lineage` lists the element and then its ancestors. */
function matchesRule({ compounds }: StyleRule, lineage: readonly XmlElement[]): boolean {
  let matchCount = 0;
  for (const element of lineage) {
    const selectors = listMatchingSelectors(element);
    if (compounds[matchCount]!.every((part) => selectors.includes(part))) matchCount += 1;
    if (matchCount === 0 || matchCount === compounds.length) break;
  }
  return matchCount === compounds.length;
}

/** The style of `lineage[0]`, whose ancestors follow it in `lineage`. */
export function computeStyle(
  lineage: readonly XmlElement[],
  parentStyle: Style,
  styleSheet: StyleSheet,
): Style {
  const element = lineage[0]!;
  const style: Style = {};
  function setProperty(property: Property, value: string): void {
    style[property] = value === 'inherit' || value === '' ? parentStyle[property] : value;
  }

  for (const property of INHERITED_PROPERTIES) style[property] = parentStyle[property];
  for (const [name, value] of Object.entries(element.attributes)) {
    if (PROPERTIES.has(name)) setProperty(name as Property, value.trim());
  }
  const declarations = listMatchingSelectors(element)
    .flatMap((selector) => styleSheet.get(selector) ?? [])
    .filter((rule) => matchesRule(rule, lineage))
    .sort((first, second) => first.precedence - second.precedence)
    .flatMap((rule) => rule.declarations)
    .concat(parseDeclarations(element.attributes.style));
  for (const { property, value, isImportant } of declarations) {
    if (!isImportant) setProperty(property, value);
  }
  for (const { property, value, isImportant } of declarations) {
    if (isImportant) setProperty(property, value);
  }
  return style;
}
