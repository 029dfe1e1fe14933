import { CHARACTER_SETS, listCharacterSets } from './character-sets';
import { listCodePoints } from './code-points';
import { getProductionName, parseProductionName } from './production-names';
import { getCategory } from './properties';

function listMissingCharacters(setId, text) {
  return [...text].filter(
    (character) => !CHARACTER_SETS[setId].codePoints.includes(character.codePointAt(0)),
  );
}

it.each([
  ['Spanish', 'áéíóúüñÁÉÍÓÚÜÑ¡¿'],
  ['Portuguese', 'áâãàçéêíóôõúÁÂÃÀÇÉÊÍÓÔÕÚºª'],
  ['French', 'àâæçéèêëîïôœùûüÿÀÂÆÇÉÈÊËÎÏÔŒÙÛÜŸ«»'],
  ['German', 'äöüßÄÖÜ„“'],
  ['Italian', 'àèéìòùÀÈÉÌÒÙ'],
  ['Dutch', 'áéíóúëïöü'],
  ['quotes and currency signs', '‘’“”$€£¥¢'],
])('covers %s with the Latin set', (_, text) => {
  expect(listMissingCharacters('latin', text)).toEqual([]);
});

it('has 134 letters beyond ASCII and 8 marks in the Vietnamese set', () => {
  const categories = CHARACTER_SETS.vietnamese.codePoints
    .filter((codePoint) => codePoint > 0x7f)
    .map(getCategory);
  expect(categories.filter((category) => category.endsWith('case'))).toHaveLength(134);
  expect(categories.filter((category) => category === 'mark')).toHaveLength(8);
});

it('includes the combining voicing marks in the kana set', () => {
  expect(listMissingCharacters('kana', '\u3099\u309A')).toEqual([]);
});

it('gives production names by the Adobe Glyph List rules', () => {
  expect(listCodePoints('Aß!ếก😀').map(getProductionName)).toEqual([
    'A',
    'germandbls',
    'exclam',
    'uni1EBF',
    'uni0E01',
    'u1F600',
  ]);
});

it('parses every production name back to its code point', () => {
  const codePoints = listCharacterSets().flatMap((set) => set.codePoints);
  expect(codePoints.map(getProductionName).map(parseProductionName)).toEqual(codePoints);
});
