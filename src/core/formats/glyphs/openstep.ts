/**
 * The OpenStep property list dialect of Glyphs. Every scalar is read as a string, because `0041`
 * and `1E00` are code points and not numbers. The libraries for this format reject the octal
 * escapes and the line breaks that Glyphs writes in strings, and cannot yield.
 */
import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { MAX_NESTING_DEPTH } from '../sources/limits';
import { createDictionary, SAVE_AGAIN_ADVICE } from '../sources/plist-values';

/**
 * Groups: the items of a list without spaces, such as the node `(10,20,l)`; a quoted string
 * without escapes; a bare word or data; a bracket or an opening quote; and the separator that follows.
 */
const TOKEN_SOURCE =
  /\s*(?:\(([\w.-]+(?:,[\w.-]+)*)\)|"([^"\\]*)"|(<[^<>]*>|[^\s"(){}=;,]+)|([(){}"]))\s*([=;,]?)/
    .source;
const ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|U([0-9a-fA-F]{4})|([^]))/g;
const ESCAPED_CHARACTERS: Readonly<Record<string, string>> = { n: '\n', r: '\r', t: '\t' };
const TOKENS_PER_STEP = 500;

interface Frame {
  /** The unused one of `items` and `entries` is `null`. */
  readonly items: unknown[] | null;
  readonly entries: Record<string, unknown> | null;
  /** The key whose value comes next. */
  key: string | null;
  /** Set after an item without a comma, when only the closing bracket may follow. */
  isComplete: boolean;
}

function unescapeText(text: string): string {
  return text.replace(ESCAPE_PATTERN, (_, octal?: string, hex?: string, character?: string) => {
    if (character !== undefined) return ESCAPED_CHARACTERS[character] ?? character;
    return String.fromCharCode(octal ? parseInt(octal, 8) : parseInt(hex!, 16));
  });
}

/** A pattern for a string with many escapes would overflow the stack of the regular expression engine. */
function findClosingQuote(source: string, start: number): number {
  const pattern = /\\[^]|"/g;
  pattern.lastIndex = start;
  let match = pattern.exec(source);
  while (match && match[0] !== '"') match = pattern.exec(source);
  return match?.index ?? -1;
}

function createFrame(bracket: string): Frame {
  const isList = bracket === '(';
  const entries = isList ? null : createDictionary();
  return { items: isList ? [] : null, entries, key: null, isComplete: false };
}

/** Returns false when `value` or `separator` cannot stand at this position. */
function addValue(frame: Frame, value: unknown, separator: string): boolean {
  if (frame.items) {
    if (frame.isComplete) return false;
    frame.items.push(value);
    frame.isComplete = separator === '';
    return separator === ',' || separator === '';
  }
  if (frame.key === null) {
    frame.key = typeof value === 'string' ? value : null;
    return frame.key !== null && separator === '=';
  }
  frame.entries![frame.key] = value;
  frame.key = null;
  return separator === ';';
}

export function* readOpenStep(source: string, fileLabel: string): Task<unknown> {
  const tokenPattern = new RegExp(TOKEN_SOURCE, 'y');
  const separatorPattern = /\s*([=;,]?)/y;
  const top = createFrame('(');
  const ancestors: Frame[] = [];
  let frame = top;
  let offset = 0;
  for (let tokenCount = 1; !top.isComplete; tokenCount++) {
    if (tokenCount % TOKENS_PER_STEP === 0) yield offset / source.length;
    const match = tokenPattern.exec(source);
    if (!match) break;
    const bracket = match[4];
    let separator = match[5]!;
    let value: unknown;
    if (bracket === '(' || bracket === '{') {
      if (separator !== '') break;
      if (ancestors.push(frame) > MAX_NESTING_DEPTH) {
        throw new UserError(`${fileLabel} is nested too deeply`);
      }
      frame = createFrame(bracket);
      continue;
    } else if (bracket === '"') {
      const start = source.indexOf('"', match.index) + 1;
      const end = findClosingQuote(source, start);
      if (end < 0) break;
      value = unescapeText(source.slice(start, end));
      separatorPattern.lastIndex = end + 1;
      separator = separatorPattern.exec(source)![1]!;
      tokenPattern.lastIndex = separatorPattern.lastIndex;
    } else if (bracket !== undefined) {
      value = bracket === ')' ? frame.items : frame.entries;
      if (frame === top || value === null || frame.key !== null) break;
      frame = ancestors.pop()!;
    } else {
      value = match[3] ?? (match[1] ? match[1].split(',') : match[2]);
    }
    if (!addValue(frame, value, separator)) break;
    offset = tokenPattern.lastIndex;
  }
  if (top.isComplete && offset === source.length) return top.items![0];
  const lineNumber = source.slice(0, offset).split('\n').length;
  const message = `${fileLabel} is damaged or incomplete near line ${lineNumber}`;
  throw new UserError(message, SAVE_AGAIN_ADVICE);
}
