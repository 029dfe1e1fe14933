/** The names that operating systems list a font under, and the links between its styles. */
import { BOLD_WEIGHT_CLASS, inferWeightClass, REGULAR_WEIGHT_CLASS } from '../font/style-names';
import type { Font } from '../font/types';
import type { FontFormat } from './types';

/** Windows refuses a font whose name ID 1 is longer. */
const MAX_LINKED_FAMILY_LENGTH = 31;
const MAX_POSTSCRIPT_FAMILY_LENGTH = 40;
/** With the family and a hyphen, this makes the limit of 63 characters. */
const MAX_POSTSCRIPT_STYLE_LENGTH = 22;
const HASH_LENGTH = 6;
/** The weight class from which apps treat a font as bold. */
const MIN_BOLD_WEIGHT_CLASS = 600;

export interface FontNames {
  /** Name IDs 16 and 17. */
  readonly familyName: string;
  readonly styleName: string;
  /** Name ID 1: shared by up to four styles, between which Bold and Italic buttons switch. */
  readonly linkedFamilyName: string;
  /** Name ID 2: Regular, Italic, Bold or Bold Italic. */
  readonly linkedStyleName: string;
  /** Name ID 3. It changes with each edit, which tells an installed copy from the current font. */
  readonly uniqueId: string;
  /** Name ID 4. */
  readonly fullName: string;
  /** Name ID 6. */
  readonly postScriptName: string;
  readonly isBold: boolean;
  readonly isItalic: boolean;
  /** The font's weight class, unless that contradicts `linkedStyleName`. */
  readonly weightClass: number;
}

type NamedFont = Pick<Font, 'familyName' | 'styleName' | 'weightClass' | 'updatedAt' | 'info'>;

/** The low 24 bits of the FNV-1a hash. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash & 0xffffff).toString(16).toUpperCase().padStart(HASH_LENGTH, '0');
}

function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** A name that loses more than its spaces ends in a hash, so that it stays distinct. */
function toPostScriptPart(name: string, maxLength: number, fallback: string): string {
  const part = name.normalize('NFD').replace(/[^A-Za-z0-9]/g, '');
  if (part === name.replace(/ /g, '') && part.length <= maxLength) return part;
  return (part || fallback).slice(0, maxLength - HASH_LENGTH) + hashText(name);
}

function shortenLinkedFamilyName(name: string): string {
  if (name.length <= MAX_LINKED_FAMILY_LENGTH) return name;
  const start = name.slice(0, MAX_LINKED_FAMILY_LENGTH - HASH_LENGTH - 1);
  return `${start.replace(/[\uD800-\uDBFF ]$/, '')} ${hashText(name)}`;
}

/** Splits "Condensed Bold Italic" into the two link flags and the remainder, "Condensed". */
function parseStyleName(styleName: string) {
  const hasBoldWeight = inferWeightClass(styleName) === BOLD_WEIGHT_CLASS;
  const upright = styleName.replace(/italic|oblique/i, '');
  const remainder = (hasBoldWeight ? upright.replace(/bold/i, '') : upright)
    .replace(/\bregular\b/i, '')
    .replace(/^[ -]+|[ -]+$/g, '');
  return { isBold: hasBoldWeight, isItalic: upright !== styleName, remainder };
}

function getLinkedWeightClass(weightClass: number, isBold: boolean, remainder: string): number {
  const isHeavy = weightClass >= MIN_BOLD_WEIGHT_CLASS;
  if (isBold) return isHeavy ? weightClass : BOLD_WEIGHT_CLASS;
  return isHeavy && remainder === '' ? REGULAR_WEIGHT_CLASS : weightClass;
}

export function getFontNames(font: NamedFont): FontNames {
  const familyName = normalizeName(font.familyName);
  const styleName = normalizeName(font.styleName) || 'Regular';
  const { isBold, isItalic, remainder } = parseStyleName(styleName);
  const postScriptName = [
    toPostScriptPart(familyName, MAX_POSTSCRIPT_FAMILY_LENGTH, 'Font'),
    toPostScriptPart(styleName, MAX_POSTSCRIPT_STYLE_LENGTH, 'Style'),
  ].join('-');
  return {
    familyName,
    styleName,
    linkedFamilyName: shortenLinkedFamilyName(normalizeName(`${familyName} ${remainder}`)),
    linkedStyleName:
      [isBold && 'Bold', isItalic && 'Italic'].filter(Boolean).join(' ') || 'Regular',
    uniqueId: `${font.info.version};${postScriptName};${font.updatedAt}`,
    fullName: `${familyName} ${styleName}`,
    postScriptName,
    isBold,
    isItalic,
    weightClass: getLinkedWeightClass(font.weightClass, isBold, remainder),
  };
}

export function getFontFileName(font: NamedFont, format: FontFormat): string {
  return `${getFontNames(font).postScriptName}.${format}`;
}
