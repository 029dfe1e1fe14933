/** Splits OpenType feature code into its blocks and statements, without interpreting them. */
import type { Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { MAX_NESTING_DEPTH } from './limits';

export interface FeatureBlock {
  /** The words before the opening brace, such as `feature liga`; empty for the whole file. */
  readonly header: readonly string[];
  /** A string is one statement, without comments and without its semicolon. */
  readonly items: (FeatureBlock | string)[];
}

const TOKENS_PER_STEP = 300;

export function splitWords(text: string): string[] {
  return text.match(/[[\]=']|[^\s[\]=']+/g) ?? [];
}

/** Tolerates unbalanced braces, because broken feature code must not keep the outlines out. */
export function* parseFeatureBlocks(code: string): Task<FeatureBlock> {
  const tokenPattern = /#[^\r\n]*|"[^"]*"?|[;{}]|[^#";{}]+/g;
  const stack: FeatureBlock[] = [{ header: [], items: [] }];
  let text = '';
  let isAfterBlock = false;
  let tokenCount = 0;
  for (let match = tokenPattern.exec(code); match; match = tokenPattern.exec(code)) {
    if (++tokenCount % TOKENS_PER_STEP === 0) yield match.index / code.length;
    const token = match[0];
    const { items } = stack[stack.length - 1]!;
    if (token === '{') {
      if (stack.length > MAX_NESTING_DEPTH) {
        throw new UserError('The feature code is nested too deeply');
      }
      const block = { header: splitWords(text), items: [] };
      items.push(block);
      stack.push(block);
    } else if (token === ';' || token === '}') {
      // The text between a closing brace and its semicolon repeats the block's name.
      if (!isAfterBlock && text.trim() !== '') items.push(text.trim());
      if (token === '}' && stack.length > 1) stack.pop();
    } else {
      if (token[0] !== '#') text += token;
      continue;
    }
    text = '';
    isAfterBlock = token === '}';
  }
  return stack[0]!;
}
