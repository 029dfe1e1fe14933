import { getSampleFont } from '../support/sample-font';
import { test } from './capture';

test('font info', async ({ app, capture }) => {
  await app.openProject(getSampleFont(), 'info');
  await app.getField('Ascender').waitFor();
  await capture('font-info');
  await app.getField('Ascender').fill('450');
  await capture('font-info-error');
  await app.getField('Licence URL').fill('example');
  await app.getField('Licence').fill('Free for personal use.');
  await capture('font-info-credits');
  await app.getField('Units per em').fill('2048');
  await app.getField('Units per em').press('Enter');
  await capture('font-info-scale');
});
