import { pasteText } from '../e2e/support/exchange';
import { createTestFont } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { formatOutlinedText, readSvgFixture } from '../support/svg';
import { expect, test } from './capture';
import { slowDownTasks } from './slow-tasks';

test('paste of unnamed outlines', async ({ app, page, capture }) => {
  await app.openProject(createTestFont());
  await pasteText(app, page, formatOutlinedText(getSampleFont(), ['abcdefghij', 'ABCDEFG']));
  const field = app.getField('Characters, from left to right');
  await expect(field).toBeVisible();
  await capture('paste-assignment');
  await field.fill('abcdefg');
  await app.tapButton('Outline 8: no character');
  await capture('paste-assignment-selection');
  await field.fill('abcdefghij ABCDEFGH');
  await capture('paste-assignment-error');
  await field.fill('abcdefghij ABCDEFG');
  await app.tapButton('Paste 17 glyphs');
  await capture('paste-done');
});

test('paste over drawings', async ({ app, page, capture }) => {
  await app.openProject(getSampleFont());
  await pasteText(app, page, readSvgFixture('live_text.svg'));
  await capture('paste-live-text');
  await pasteText(app, page, readSvgFixture('illustrator_data_name.svg'));
  await expect(app.getButton('Replace')).toBeVisible();
  await capture('paste-conflicts');
});

test('paste progress', async ({ app, page, capture }) => {
  await app.openProject(createTestFont());
  await app.getButton('Paste').waitFor();
  await page.evaluate(slowDownTasks, 400);
  await pasteText(
    app,
    page,
    formatOutlinedText(getSampleFont(), ['abcdefghijklm', 'ABCDEFGHIJKLM']),
  );
  await page.getByText('Reading your outlines…').waitFor();
  await capture('paste-progress');
});
