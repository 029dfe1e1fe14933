import { unzipSync } from 'fflate';

import { deleteGlyph } from '@/core/font/delete-glyph';
import { nameStyle } from '@/core/font/family';

import { createRectangle, createTestFont, drawCharacter, getGlyphId } from '../support/fonts';
import { expect, test } from './support/test';

const REGULAR = drawCharacter(createTestFont(), 'A', [createRectangle(50, 0, 150, 700)]);
/** Its A has another glyph ID, as in separately imported masters. */
const BOLD = drawCharacter(
  nameStyle({ ...deleteGlyph(REGULAR, getGlyphId(REGULAR, 'A')), id: 'bold' }, 'Bold'),
  'A',
  [createRectangle(50, 0, 300, 700)],
);

function openFamily(app, projectPage) {
  return app.open({ fonts: [REGULAR, BOLD], path: `/project/${REGULAR.id}/${projectPage}` });
}

test('switching the style in the editor stays on the glyph, above that style’s grid', async ({
  app,
  page,
}) => {
  await openFamily(app, '');
  await app.tapButton('A, drawn');
  await app.tapButton('More');
  await page.getByRole('dialog').getByRole('button', { name: 'Styles' }).tap();
  await page.getByRole('radio', { name: 'Bold', exact: true }).tap();
  await expect(page).toHaveURL(new RegExp(`/project/bold/glyph/${getGlyphId(BOLD, 'A')}`));
  await app.tapButton('Back');
  await expect(app.getButton('Styles')).toContainText('Bold');
  await app.tapButton('Back');
  await expect(app.getButton('New font')).toBeVisible();
});

test('Export shares the fonts of all styles', async ({ app }) => {
  await openFamily(app, 'export');
  const file = await app.captureSharedFile(() => app.tapButton('Share all fonts'));
  expect(Object.keys(unzipSync(file.bytes)).map((name) => name.slice(0, -4))).toEqual([
    'SampleHand-Regular',
    'SampleHand-Bold',
  ]);
});
