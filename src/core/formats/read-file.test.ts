import { strToU8 } from 'fflate';

import {
  createUfoFamilyFiles,
  formatGlyphs3Source,
  getRefusalCause,
  GLYPHS_2_SOURCE,
  zipFiles,
} from '../../../test/support/desktop-sources';
import { createTestFont, TEST_TIMESTAMP } from '../../../test/support/fonts';
import { findGlyphByCharacter, hasDrawing } from '../font/glyph-lookup';
import { completeTask } from '../runtime/task';
import { writeProjectFile } from './project/write-project-file';
import { readFontFile } from './read-file';

let idCount = 0;
const context = { createId: () => `id-${(idCount += 1)}`, timestamp: TEST_TIMESTAMP };
const startReading = (bytes) => readFontFile({ name: '', bytes }, context);

const projectBytes = completeTask(writeProjectFile([createTestFont()]));
const ufoBytes = zipFiles(createUfoFamilyFiles());
const FILES = [
  ['a project file', projectBytes, 'Sample Hand'],
  ['a zip of UFOs', ufoBytes, 'Harbour'],
  ['a Glyphs 2 file', strToU8(GLYPHS_2_SOURCE), 'Quay'],
  ['a Glyphs 3 file', strToU8(formatGlyphs3Source()), 'Quay Sans'],
  ['an SVG drawing', strToU8('<svg><path id="a" d="M0 0H9V9Z"/></svg>'), 'Untitled'],
];

it.each(FILES)('identifies %s without its name', (_, bytes, familyName) => {
  expect(completeTask(startReading(bytes))[0].familyName).toBe(familyName);
});

it.each([
  ['a byte order mark and CRLF', Buffer.from('\uFEFF<svg>\r\n<path id="a" d="M0 0H9V9Z"/></svg>')],
  [
    'a comment in Latin-1',
    Buffer.from('<!-- Créé --><svg><path id="a" d="M0 0H9V9Z"/></svg>', 'latin1'),
  ],
])('opens an SVG drawing with %s', (_, bytes) => {
  expect(hasDrawing(findGlyphByCharacter(completeTask(startReading(bytes))[0], 'a'))).toBe(true);
});

it.each(FILES)('gives %s new IDs each time', (_, bytes) => {
  const [first, second] = [0, 1].map(() => completeTask(startReading(bytes))[0]);
  expect(second.id).not.toBe(first.id);
  expect(second.familyId).not.toBe(first.familyId);
});

it.each(FILES)('reports progress in 0..1 that never goes back for %s', (_, bytes) => {
  const values = [0, ...startReading(bytes), 1];
  expect(values).toEqual(values.toSorted((first, second) => first - second));
});

it.each(
  [
    ['The file is empty', new Uint8Array(0)],
    ['finished font', 'OTTO\0\x0B'],
    ['finished font', { 'fonts/Sans.ttf': '' }],
    ['This SVG is damaged', '<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg">'],
    ['Zip it together with its UFO folders', '<designspace format="5.0"/>'],
    ['Zip the whole .ufo folder', '<glyph name="A" format="2"/>'],
    ['FontLab or FontForge', 'SplineFontDB: 3.2'],
    ['saved as UTF-16', Buffer.from('\uFEFF<svg/>', 'utf16le')],
    ['saved as UTF-16', Buffer.from(`\uFEFF${GLYPHS_2_SOURCE}`, 'utf16le').swap16()],
    ['holds no font source', { 'notes.txt': '' }],
    ['not a font project', '{"familyName": "JSON"}'],
    ['damaged or incomplete', ufoBytes.subarray(0, 2000)],
    ['damaged or incomplete', projectBytes.subarray(0, 200)],
    ['damaged or incomplete near line 4', GLYPHS_2_SOURCE.slice(0, 95)],
    ['larger than the app can open (64 MB)', new Uint8Array(64 * 2 ** 20 + 1)],
  ].map(([cause, content]) => ({ cause, content })),
)('refuses with the cause: $cause', ({ cause, content }) => {
  expect(getRefusalCause(content)).toMatch(cause);
});
