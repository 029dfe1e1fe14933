/** The iOS configuration profile that installs one font for all apps. */
import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';

import { escapeXml } from './xml';

export const PROFILE_FILE_EXTENSION = 'mobileconfig';
export const PROFILE_MIME_TYPE = 'application/x-apple-aspen-config';

const IDENTIFIER_PREFIX = 'app.fontcreationstudio.fonts';

export interface ProfileFont {
  /** A TTF or OTF file. */
  readonly bytes: Uint8Array;
  readonly fullName: string;
  readonly postScriptName: string;
}

function formatString(key: string, value: string): string {
  return `<key>${key}</key><string>${escapeXml(value)}</string>`;
}

function formatPayloadKeys(type: string, identifier: string, uuid: string, name: string): string[] {
  return [
    formatString('PayloadType', type),
    '<key>PayloadVersion</key><integer>1</integer>',
    formatString('PayloadIdentifier', identifier),
    formatString('PayloadUUID', uuid.toUpperCase()),
    formatString('PayloadDisplayName', name),
  ];
}

/**
 * The identifier depends only on the PostScript name, because iOS replaces an installed profile
 * that has the same identifier, and refuses a second font with the same name.
 */
export function writeFontProfile(font: ProfileFont, createUuid: () => string): Uint8Array {
  const { bytes, fullName, postScriptName } = font;
  const identifier = `${IDENTIFIER_PREFIX}.${postScriptName}`;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">',
    '<plist version="1.0"><dict>',
    ...formatPayloadKeys('Configuration', identifier, createUuid(), fullName),
    formatString('PayloadOrganization', 'Font Creation Studio'),
    formatString('PayloadDescription', `Adds the font “${fullName}” and changes nothing else.`),
    '<key>PayloadContent</key><array><dict>',
    ...formatPayloadKeys('com.apple.font', `${identifier}.font`, createUuid(), fullName),
    formatString('Name', fullName),
    `<key>Font</key><data>${fromByteArray(bytes)}</data>`,
    '</dict></array>',
    '</dict></plist>',
    '',
  ];
  return strToU8(lines.join('\n'));
}
