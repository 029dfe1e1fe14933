/** The iOS configuration profile that installs one font for all apps. */
import { strToU8 } from 'fflate';

import { type PlistValue, writePlist } from './ufo/plist';

export const PROFILE_FILE_EXTENSION = 'mobileconfig';
export const PROFILE_MIME_TYPE = 'application/x-apple-aspen-config';

const IDENTIFIER_PREFIX = 'app.fontcreationstudio.fonts';

export interface ProfileFont {
  /** A TTF or OTF file. */
  readonly bytes: Uint8Array;
  readonly fullName: string;
  readonly postScriptName: string;
}

function createPayload(entries: Readonly<Record<string, PlistValue>>): PlistValue {
  return new Map(Object.entries(entries));
}

/**
 * The identifier depends only on the PostScript name, because iOS replaces an installed profile
 * that has the same identifier, and refuses a second font with the same name.
 */
export function writeFontProfile(font: ProfileFont, createUuid: () => string): Uint8Array {
  const { bytes, fullName, postScriptName } = font;
  const identifier = `${IDENTIFIER_PREFIX}.${postScriptName}`;
  const fontPayload = createPayload({
    PayloadType: 'com.apple.font',
    PayloadVersion: 1,
    PayloadIdentifier: `${identifier}.font`,
    PayloadUUID: createUuid().toUpperCase(),
    PayloadDisplayName: fullName,
    Name: fullName,
    Font: bytes,
  });
  const profile = createPayload({
    PayloadType: 'Configuration',
    PayloadVersion: 1,
    PayloadIdentifier: identifier,
    PayloadUUID: createUuid().toUpperCase(),
    PayloadDisplayName: fullName,
    PayloadOrganization: 'Font Creation Studio',
    PayloadDescription: `Adds the font “${fullName}” and changes nothing else.`,
    PayloadContent: [fontPayload],
  });
  return strToU8(writePlist(profile));
}
