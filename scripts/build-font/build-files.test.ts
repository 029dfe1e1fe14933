import { readProjectFile } from '@/core/formats/project/read-project-file';
import { completeTask } from '@/core/runtime/task';

import { TEST_TIMESTAMP } from '../../test/support/fonts';
import { buildFiles } from './build-files';
import { readInput } from './read-input';

const RECORDING = JSON.stringify({
  familyName: 'Recorded Hand',
  glyphs: [{ character: 'I', path: 'M80 0H180V700H80Z', advanceWidth: 900 }],
});

function buildFromText(name, text, options = {}) {
  let idCount = 0;
  const context = { createId: () => `id-${(idCount += 1)}`, timestamp: TEST_TIMESTAMP };
  const fonts = readInput({ name, bytes: new Uint8Array(Buffer.from(text)) }, context);
  return buildFiles(
    fonts,
    { autoSpaces: false, autoKerns: false, derivedStyles: [], ...options },
    context,
  );
}

function readProject(files) {
  return completeTask(readProjectFile(files.at(-1).bytes));
}

it('writes four formats and a project file for a recording', () => {
  expect(buildFromText('hand.json', RECORDING).map(({ fileName }) => fileName)).toEqual([
    ...['otf', 'ttf', 'woff', 'woff2'].map((format) => `RecordedHand-Regular.${format}`),
    'RecordedHand.fontstudio',
  ]);
});

it('replaces a recorded advance with autoSpaces', () => {
  const [font] = readProject(buildFromText('hand.json', RECORDING, { autoSpaces: true }));
  expect(Object.values(font.glyphs)[0].advanceWidth).toBeLessThan(400);
});

it('adds derived styles to the project file', () => {
  const fonts = readProject(
    buildFromText('hand.json', RECORDING, { derivedStyles: ['bold', 'italic'] }),
  );
  expect(fonts.map(({ styleName }) => styleName)).toEqual(['Regular', 'Bold', 'Italic']);
});

it('builds the same fonts again from its own project file', () => {
  const files = buildFromText('hand.json', RECORDING);
  expect(buildFromText('hand.fontstudio', files.at(-1).bytes)[0].bytes).toEqual(files[0].bytes);
});

it('accepts an SVG file', () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg"><path id="I" d="M0 0H10V70H0Z"/></svg>';
  expect(buildFromText('letters.svg', svg)).toHaveLength(5);
});

it('refuses a recording without a glyph', () => {
  expect(() => buildFromText('hand.json', '{"familyName":"A","glyphs":[]}')).toThrow(
    'Draw at least one glyph',
  );
});
