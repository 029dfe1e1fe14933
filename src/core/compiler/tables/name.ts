/** Names and credits, for the Windows platform. OpenType: "name — Naming Table". */
import type { FontInfo } from '../../font/types';
import { UserError } from '../../runtime/user-error';
import { encodeWords, listCodeUnits, MAX_UINT16 } from '../binary/words';
import type { FontNames } from '../font-names';

/** The name ID of the first entry of `featureLabels`. */
export const FIRST_FEATURE_NAME_ID = 256;

const WINDOWS_UNICODE_ENGLISH = [3, 1, 0x0409];

function listNameRecords(names: FontNames, info: FontInfo, featureLabels: readonly string[]) {
  const hasOwnFamily =
    names.familyName !== names.linkedFamilyName || names.styleName !== names.linkedStyleName;
  const records: (readonly [nameId: number, text: string])[] = [
    [0, info.copyright.trim()],
    [1, names.linkedFamilyName],
    [2, names.linkedStyleName],
    [3, names.uniqueId],
    [4, names.fullName],
    [5, `Version ${info.version}`],
    [6, names.postScriptName],
    [9, info.designer.trim()],
    [13, info.license.trim()],
    [14, info.licenseUrl.trim()],
    [16, hasOwnFamily ? names.familyName : ''],
    [17, hasOwnFamily ? names.styleName : ''],
    ...featureLabels.map((label, index) => [FIRST_FEATURE_NAME_ID + index, label] as const),
  ];
  return records.filter(([, text]) => text !== '');
}

export function writeNameTable(
  names: FontNames,
  info: FontInfo,
  featureLabels: readonly string[],
): Uint8Array {
  const records = listNameRecords(names, info, featureLabels);
  const recordWords: number[] = [];
  let storage = '';
  for (const [nameId, text] of records) {
    recordWords.push(...WINDOWS_UNICODE_ENGLISH, nameId, 2 * text.length, 2 * storage.length);
    storage += text;
  }
  if (2 * storage.length > MAX_UINT16) {
    throw new UserError(
      'The licence and credits are too long for a font file',
      'Shorten the licence in Font info, and link to its full text.',
    );
  }
  const header = [0, records.length, 6 + 12 * records.length];
  return encodeWords(header.concat(recordWords, listCodeUnits(storage)));
}
