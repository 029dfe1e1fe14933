import { strFromU8 } from 'fflate';
import * as v from 'valibot';

import { MAX_JSON_DEPTH } from './limits';
import { ProjectFileError } from './project-errors';

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

function exceedsMaxDepth(bytes: Uint8Array): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0, length = bytes.length; index < length; index += 1) {
    const byte = bytes[index] as number;
    if (byte === QUOTE) isInString = !isInString;
    else if (byte < OPENING_BRACKET) continue;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSING_BRACKET || byte === CLOSING_BRACE) depth -= 1;
    else if (byte === OPENING_BRACKET || byte === OPENING_BRACE) {
      depth += 1;
      if (depth > MAX_JSON_DEPTH) return true;
    }
  }
  return false;
}

export function parseJsonEntry(entryName: string, bytes: Uint8Array): unknown {
  if (exceedsMaxDepth(bytes)) {
    throw new ProjectFileError('tooLarge', `${entryName} nests deeper than ${MAX_JSON_DEPTH}`);
  }
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new ProjectFileError('damaged', `${entryName} is not JSON: ${error}`);
  }
}

export function validateJsonEntry<Output>(
  entryName: string,
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
): Output {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ProjectFileError('damaged', `${entryName} at ${v.getDotPath(issue)}: ${issue.message}`);
}
