import { compileAndDecode, createDrawnFont } from '../../../test/support/compiled-fonts';
import { createTestFont } from '../../../test/support/fonts';
import { getFontNames } from './font-names';

const LONG_NAME = 'Grandmother Wilhelmina’s Very Best Sunday Letter Writing Hand';

function getNames(options) {
  return getFontNames(createTestFont({ characterSets: [], ...options }));
}

function readNames(font, format = 'ttf') {
  const { records } = compileAndDecode(font, format).name;
  return Object.fromEntries(Object.entries(records).map(([key, texts]) => [key, texts.en]));
}

it.each([
  ['Regular', 'Sample Hand', 'Regular'],
  ['Bold', 'Sample Hand', 'Bold'],
  ['Oblique', 'Sample Hand', 'Italic'],
  ['BoldItalic', 'Sample Hand', 'Bold Italic'],
  ['Semi Bold', 'Sample Hand Semi Bold', 'Regular'],
  ['Light Italic', 'Sample Hand Light', 'Italic'],
  ['Condensed Bold', 'Sample Hand Condensed', 'Bold'],
  ['Irregular', 'Sample Hand Irregular', 'Regular'],
])('links the style %s as %s, %s', (styleName, linkedFamilyName, linkedStyleName) => {
  expect(getNames({ styleName })).toMatchObject({ linkedFamilyName, linkedStyleName });
});

it('shortens name ID 1 to 31 characters', () => {
  expect(getNames({ familyName: LONG_NAME }).linkedFamilyName).toHaveLength(31);
});

it('links the Bold of a long family name with its Regular', () => {
  const bold = getNames({ familyName: LONG_NAME, styleName: 'Bold' });
  expect(bold.linkedFamilyName).toBe(getNames({ familyName: LONG_NAME }).linkedFamilyName);
});

it('keeps the Light of a long family name apart from its Regular', () => {
  const light = getNames({ familyName: LONG_NAME, styleName: 'Light' });
  expect(light.linkedFamilyName).not.toBe(getNames({ familyName: LONG_NAME }).linkedFamilyName);
});

it('does not cut name ID 1 inside a surrogate pair', () => {
  const { linkedFamilyName } = getNames({ familyName: `a${'😀'.repeat(20)}` });
  expect(linkedFamilyName.isWellFormed()).toBe(true);
});

describe('PostScript name', () => {
  const familyNames = [
    'ลายมือ',
    'ตัวเขียน',
    'てがき',
    'Café',
    'Cafe',
    'Cafe copy',
    'Cafe (copy)',
    '../<a>',
    LONG_NAME,
    `${LONG_NAME} 2`,
  ];

  it.each(familyNames)('has at most 63 letters, digits and hyphens for %s', (familyName) => {
    const { postScriptName } = getNames({ familyName, styleName: familyName });
    expect(postScriptName).toMatch(/^[A-Za-z0-9-]{1,63}$/);
  });

  it('differs between families', () => {
    const names = familyNames.map((familyName) => getNames({ familyName }).postScriptName);
    expect(new Set(names).size).toBe(familyNames.length);
  });

  it('equals the CFF font name', () => {
    const decoded = compileAndDecode(createDrawnFont('A', { familyName: 'ลายมือ' }), 'otf');
    expect(decoded['CFF '].postscriptName).toBe(decoded.postscriptName);
  });
});

it('changes the unique ID with each edit', () => {
  expect(getNames({ timestamp: 1 }).uniqueId).not.toBe(getNames({ timestamp: 2 }).uniqueId);
});

describe('name table', () => {
  it('has IDs 1 to 6', () => {
    expect(readNames(createDrawnFont('A', { timestamp: 5 }))).toEqual({
      fontFamily: 'Sample Hand',
      fontSubfamily: 'Regular',
      uniqueSubfamily: '1.000;SampleHand-Regular;5',
      fullName: 'Sample Hand Regular',
      version: 'Version 1.000',
      postscriptName: 'SampleHand-Regular',
    });
  });

  it('has the complete names in IDs 16 and 17', () => {
    expect(
      readNames(createDrawnFont('A', { familyName: LONG_NAME, styleName: 'Light' })),
    ).toMatchObject({
      preferredFamily: LONG_NAME,
      preferredSubfamily: 'Light',
    });
  });

  it('has the credits', () => {
    const credits = { designer: 'สมชาย 😀', copyright: '© 2027', license: 'Line 1\nLine 2' };
    const info = { ...credits, version: '2.5', licenseUrl: 'https://example.com/licence' };
    expect(readNames({ ...createDrawnFont(), info })).toMatchObject({
      ...credits,
      licenseURL: info.licenseUrl,
    });
  });
});
