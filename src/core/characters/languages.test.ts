import { CHARACTER_SETS } from './character-sets';
import { listCodePoints } from './code-points';
import { computeLanguageCoverage, LANGUAGES } from './languages';
import { listProofTexts } from './proof-texts';
import { CHARACTER_SET_IDS } from './types';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

function listMissingByLanguage(setIds, text) {
  const characterMap = new Map(listCodePoints(text).map((codePoint) => [codePoint, 'g1']));
  return Object.fromEntries(
    computeLanguageCoverage(setIds, characterMap).map(({ language, missingCodePoints }) => [
      language.name,
      String.fromCodePoint(...missingCodePoints),
    ]),
  );
}

function listForeignCodePoints(setId, codePoints) {
  return codePoints.filter((codePoint) => !CHARACTER_SETS[setId].codePoints.includes(codePoint));
}

it('lists the characters that each language lacks', () => {
  expect(listMissingByLanguage(['latin'], `${ALPHABET}äöÄÖ`)).toMatchObject({
    English: '',
    German: 'üÜß',
  });
});

it('reports a language of another set only when it is ready', () => {
  expect(Object.keys(listMissingByLanguage(['vietnamese'], ALPHABET))).toEqual([
    'English',
    'Vietnamese',
  ]);
});

it.each(LANGUAGES)('has every character of $name in its set', ({ characterSet, codePoints }) => {
  expect(listForeignCodePoints(characterSet, codePoints)).toEqual([]);
});

it.each(CHARACTER_SET_IDS)('writes the proof texts of %s with that set alone', (setId) => {
  const text = listProofTexts([setId])
    .map((proof) => proof.text)
    .join('');
  expect(listForeignCodePoints(setId, listCodePoints(text))).toEqual([]);
});
