/** The fields of fontinfo.plist that the model has, in both directions. */
import type { Font } from '../../font/types';
import { addNote, type ImportNotes } from '../sources/import-notes';
import { getNumber, getString, type Dictionary } from '../sources/plist-values';
import type { SourceFont } from '../sources/types';
import { formatVersion } from '../sources/version';
import type { PlistValue } from './plist';

const HINT_KEY = /^postscript(Blue|Other|Family|Stem)/;

export function readFontInfo(
  fontInfo: Dictionary,
  fileLabel: string,
  notes: ImportNotes,
): Pick<SourceFont, 'info' | 'metrics' | 'weightClass' | 'italicAngle'> {
  const importedKeys = new Set(['familyName', 'styleName']);
  const readText = (key: string) => {
    importedKeys.add(key);
    return getString(fontInfo[key]) ?? '';
  };
  const readNumber = (key: string) => {
    importedKeys.add(key);
    return getNumber(fontInfo[key], fileLabel);
  };
  const fields = {
    info: {
      version: formatVersion(readNumber('versionMajor'), readNumber('versionMinor')),
      designer: readText('openTypeNameDesigner'),
      copyright: readText('copyright'),
      license: readText('openTypeNameLicense'),
      licenseUrl: readText('openTypeNameLicenseURL'),
    },
    metrics: {
      unitsPerEm: readNumber('unitsPerEm'),
      ascender: readNumber('ascender'),
      descender: readNumber('descender'),
      xHeight: readNumber('xHeight'),
      capHeight: readNumber('capHeight'),
      lineGap: readNumber('openTypeOS2TypoLineGap') ?? readNumber('openTypeHheaLineGap'),
    },
    weightClass: readNumber('openTypeOS2WeightClass'),
    italicAngle: readNumber('italicAngle') ?? 0,
  };
  for (const [key, value] of Object.entries(fontInfo)) {
    const isEmpty = value === '' || (Array.isArray(value) && value.length === 0);
    if (importedKeys.has(key) || isEmpty) continue;
    if (key === 'guidelines') addNote(notes, 'editorData');
    else addNote(notes, HINT_KEY.test(key) ? 'hints' : 'fontInfo');
  }
  return fields;
}

export function createFontInfo(font: Font): PlistValue {
  const { info, metrics } = font;
  const [major = '', minor = ''] = info.version.split('.');
  return new Map<string, PlistValue | undefined>([
    ['ascender', metrics.ascender],
    ['capHeight', metrics.capHeight],
    ['copyright', info.copyright || undefined],
    ['descender', metrics.descender],
    ['familyName', font.familyName],
    ['italicAngle', font.italicAngle],
    ['openTypeNameDesigner', info.designer || undefined],
    ['openTypeNameLicense', info.license || undefined],
    ['openTypeNameLicenseURL', info.licenseUrl || undefined],
    ['openTypeOS2Type', []],
    ['openTypeOS2TypoLineGap', metrics.lineGap],
    ['openTypeOS2WeightClass', font.weightClass],
    ['styleName', font.styleName],
    ['unitsPerEm', metrics.unitsPerEm],
    ['versionMajor', parseInt(major, 10) || 0],
    ['versionMinor', parseInt(minor.padEnd(3, '0'), 10) || 0],
    ['xHeight', metrics.xHeight],
  ]);
}
