import { writeUfoArchive } from '@/core/formats/ufo/write-ufo-archive';
import { completeTask } from '@/core/runtime/task';

import { createUfoZip } from '../../scripts/bench/inputs/desktop-sources';
import { createUfoFamilyFiles, zipFiles } from '../support/desktop-sources';
import { getSampleFontWithFeatures } from '../support/sample-font';
import { expect, test } from './capture';

const SIX_STYLES = { Thin: 100, Light: 300, Regular: 400, Medium: 500, Bold: 700, Black: 900 };

async function openFile(app, name, content) {
  await app.open();
  await app.pickFile(() => app.tapButton('Open file'), name, content);
}

test('choosing styles and the summary', async ({ app, page, capture }) => {
  const name = 'Harbour sources for the second release (final).zip';
  await openFile(app, name, zipFiles(createUfoFamilyFiles(SIX_STYLES)));
  await page.getByRole('checkbox', { name: 'Thin' }).tap();
  await capture('open-file-choose-styles');
  await app.tapButton('Continue with 5 styles');
  await expect(page.getByText('Comes over')).toBeVisible();
  await capture('open-file-summary');
  await page.getByText('Your file is never changed').scrollIntoViewIfNeeded();
  await capture('open-file-summary-end');
  await page.evaluate(() => window.devControls.setDiskFull(true));
  await app.tapButton('Import 5 styles');
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('open-file-disk-full');
});

test('the summary of one style', async ({ app, page, capture }) => {
  const { fileName, bytes } = completeTask(writeUfoArchive([getSampleFontWithFeatures()]));
  await openFile(app, fileName, bytes);
  await expect(page.getByText('Comes over')).toBeVisible();
  await capture('open-file-summary-one-style');
});

test('progress', async ({ app, page, devTools, capture }) => {
  await openFile(app, 'Large family.zip', createUfoZip(6000));
  await expect(page.getByRole('progressbar', { name: 'Reading the glyphs…' })).toBeVisible();
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await capture('open-file-progress');
});

test('refusals and other files', async ({ app, page, capture }) => {
  await app.open({ path: '/open' });
  await capture('open-file-empty');
  await app.pickFile(() => app.tapButton('Choose a file'), 'Harbour.otf', 'OTTO');
  await expect(page.getByText('finished font')).toBeVisible();
  await capture('open-file-refused');
  const svg = '<svg><path id="a" d="M0 0H9V9Z"/></svg>';
  await app.pickFile(() => app.tapButton('Choose another file'), 'Letters.svg', svg);
  await expect(app.getButton('Start a new font')).toBeVisible();
  await capture('open-file-svg');
});
