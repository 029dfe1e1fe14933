/** The route of the Open file screen, which carries the file to open. */
import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';

import type { PickedFile } from '@/services/files';

/**
 * The router decodes a parameter more than once, which would change the escapes inside a URI. So
 * the file travels as URL-safe Base64 of its name and URI.
 */
export function getOpenFilePath({ uri, name }: PickedFile): string {
  const base64 = fromByteArray(strToU8(`${uri}\n${name}`));
  return `/open?file=${base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')}`;
}

/** Returns `null` unless `parameter` comes from `getOpenFilePath`. */
export function parseFileParameter(parameter: unknown): PickedFile | null {
  if (typeof parameter !== 'string') return null;
  const padding = '='.repeat((4 - (parameter.length % 4)) % 4);
  const [uri, name] = strFromU8(toByteArray(parameter + padding)).split('\n');
  return uri && name !== undefined ? { uri, name } : null;
}

function getFileName(uri: string): string {
  try {
    return decodeURIComponent(uri.replace(/[?#].*/, '')).replace(/.*[/:]/, '');
  } catch {
    return '';
  }
}

/** Sends a file that another app hands over to the Open file screen, and leaves other links alone. */
export function redirectIncomingUri(uri: string): string {
  return /^(file|content):/i.test(uri) ? getOpenFilePath({ uri, name: getFileName(uri) }) : uri;
}
