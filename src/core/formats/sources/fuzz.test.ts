import {
  createUfoFamilyFiles,
  formatGlyphs3Source,
  GLYPHS_2_SOURCE,
  importSource,
} from '../../../../test/support/desktop-sources';
import {
  expectExportOrRefusal,
  getFuzzCaseCount,
  replaceRandomMatch,
} from '../../../../test/support/fuzz';
import { createRandom, pickInteger, pickItem } from '../../../../test/support/random';
import { completeTask } from '../../runtime/task';
import { readProjectFile } from '../project/read-project-file';
import { writeProjectFile } from '../project/write-project-file';
import { CANNOT_OPEN_MESSAGE } from '../read-file';
import { writeUfoArchive } from '../ufo/write-ufo-archive';

const CASE_COUNT = getFuzzCaseCount(60);
const WORD_PATTERN = /[\w.-]+/g;
const WORDS = [
  '',
  '0',
  '-0',
  '-1',
  '0.5',
  '1e308',
  '-1e308',
  '99999',
  'NaN',
  '__proto__',
  'constructor',
  'A',
  'Aacute',
  'move',
  'qcurve',
  'curve',
  'o',
  'dict',
  'array',
  '()',
  '{}',
  '""',
  'ก',
  'D800',
  '@A',
  'x'.repeat(300),
];

/** Mostly replaces a word, which keeps the syntax valid and so reaches the code behind the parser. */
function mutateText(random, text) {
  const choice = random();
  if (choice < 0.8) {
    const replacements = choice < 0.55 ? WORDS : text.match(WORD_PATTERN);
    return replaceRandomMatch(random, text, WORD_PATTERN, () => pickItem(random, replacements));
  }
  const lines = text.split('\n');
  const copies = choice < 0.9 ? [] : [pickItem(random, lines)];
  return lines.toSpliced(pickInteger(random, 0, lines.length - 1), 1, ...copies).join('\n');
}

function mutateFiles(random, files) {
  const path = pickItem(random, Object.keys(files));
  return { ...files, [path]: mutateText(random, files[path]) };
}

/** Returns `null` after a refusal that names its cause. */
function importOrRefuse(content) {
  try {
    return importSource(content).fonts;
  } catch (error) {
    if (error.message !== CANNOT_OPEN_MESSAGE || !error.advice) throw error;
    return null;
  }
}

it.each([
  ['UFO', createUfoFamilyFiles({ Regular: 400 }), mutateFiles],
  ['Glyphs 2', GLYPHS_2_SOURCE, mutateText],
  ['Glyphs 3', formatGlyphs3Source(), mutateText],
])(
  'refuses a mutated %s source, or imports fonts that can be saved and exported',
  (_, source, mutate) => {
    let importCount = 0;
    for (let seed = 1; seed <= CASE_COUNT; seed++) {
      const random = createRandom(seed);
      const fonts = importOrRefuse(mutate(random, mutate(random, source)));
      if (!fonts) continue;
      importCount += 1;
      expectExportOrRefusal(fonts[0], seed);
      expect(completeTask(readProjectFile(completeTask(writeProjectFile(fonts))))).toEqual(fonts);
      expect(importSource(completeTask(writeUfoArchive(fonts)).bytes).fonts).toHaveLength(
        fonts.length,
      );
    }
    expect(importCount).toBeGreaterThan(CASE_COUNT / 10);
  },
);
