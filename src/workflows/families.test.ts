import { unzipSync } from 'fflate';

import { createTestLibrary } from '../../test/support/database';
import { createFeaturedFamily } from '../../test/support/featured-font';
import { createTestFont } from '../../test/support/fonts';
import { createTestServices } from '../../test/support/services';
import { assignNewIds } from '@/core/font/family';
import { hasDrawing } from '@/core/font/glyph-lookup';
import { readProjectFile } from '@/core/formats/project/read-project-file';
import { completeTask } from '@/core/runtime/task';

import { addStyle, groupByFamily, renameFamily } from './families';
import { duplicateProject } from './projects';
import { createFileName } from './share-bytes';
import { shareFamilyFonts } from './share-family-fonts';
import { shareProjectFile } from './share-project';

const FAMILY = createFeaturedFamily().map((font) => ({ ...font, familyName: 'Market' }));
const FAMILY_EXPORT = { familyId: 'regular', format: 'ttf', includesColor: false };

async function openLibrary(fonts = FAMILY) {
  const { services, controls } = await createTestServices(fonts);
  const library = createTestLibrary(controls.connection);
  await library.load();
  return { library, services, controls };
}

function listGroups(library) {
  return groupByFamily(library.getState().summaries).map((styles) =>
    styles.map(({ familyName, styleName }) => `${familyName} ${styleName}`),
  );
}

it('groups linked styles by weight, with the latest edited family first', async () => {
  const { library } = await openLibrary([FAMILY[1], createTestFont({ timestamp: 0 }), FAMILY[0]]);
  expect(listGroups(library)).toEqual([['Market Regular', 'Market Bold'], ['Sample Hand Regular']]);
});

it('renames every style of one family', async () => {
  const { library } = await openLibrary([...FAMILY, createTestFont()]);
  await renameFamily(library, 'regular', 'Bakery');
  await library.flush();
  expect(listGroups(library)).toEqual([['Bakery Regular', 'Bakery Bold'], ['Sample Hand Regular']]);
});

it('adds an empty style with the weight and slant of its name, over its source', async () => {
  const { library, services } = await openLibrary();
  const font = await addStyle(library, services, {
    sourceId: 'regular',
    styleName: 'Light Italic',
    copiesDrawings: false,
  });
  expect(font).toMatchObject({
    familyId: 'regular',
    weightClass: 300,
    italicAngle: -12,
    settings: { backgroundStyleId: 'regular' },
  });
  expect(Object.values(font.glyphs).filter(hasDrawing)).toEqual([]);
  expect(font.source).toBeUndefined();
});

it('duplicates a style as a family of its own', async () => {
  const { library, services } = await openLibrary();
  await duplicateProject(library, services, 'bold');
  expect(listGroups(library)).toEqual([['Market 2 Bold'], ['Market Regular', 'Market Bold']]);
});

it('stores a family again as new linked projects', async () => {
  const { library, services } = await openLibrary();
  const [regular, bold] = assignNewIds(FAMILY, services.idGenerator.createId);
  await library.addProjects([regular, bold]);
  expect(listGroups(library).map((styles) => styles.length)).toEqual([2, 2]);
  expect(bold.settings.backgroundStyleId).toBe(regular.id);
});

it('shares edits that the full database could not save', async () => {
  const { library, services, controls } = await openLibrary();
  controls.connection.setDiskFull(true);
  await renameFamily(library, 'regular', 'Bakery');
  await shareProjectFile(library, services, ['bold'], {});
  controls.connection.setDiskFull(false);
  await library.flush();
  const [{ name, bytes }] = controls.sharedFiles;
  expect(name).toBe('Bakery Bold.fontstudio');
  expect(completeTask(readProjectFile(bytes))).toMatchObject([{ familyName: 'Bakery' }]);
});

it('shares one zip with a font for each style', async () => {
  const { library, services, controls } = await openLibrary();
  await shareFamilyFonts(library, services, FAMILY_EXPORT, {});
  expect(Object.keys(unzipSync(controls.sharedFiles[0].bytes))).toEqual([
    'Market-Regular.ttf',
    'Market-Bold.ttf',
  ]);
});

it('names the style that cannot be exported', async () => {
  const { library, services } = await openLibrary();
  await addStyle(library, services, {
    sourceId: 'regular',
    styleName: 'Light',
    copiesDrawings: false,
  });
  await expect(shareFamilyFonts(library, services, FAMILY_EXPORT, {})).rejects.toThrow(
    'Light: Draw at least one glyph',
  );
});

it.each([
  ['../../etc/passwd', 'etc passwd.zip'],
  ['a\u0000b:c*?', 'a b c.zip'],
  [' . ', 'Font.zip'],
  ['😀'.repeat(63), `${'😀'.repeat(56)}.zip`],
])('turns %j into a safe file name', (text, expected) => {
  expect(createFileName(text, 'zip')).toBe(expected);
});
