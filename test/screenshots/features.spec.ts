import { getSampleFont, getSampleFontWithFeatures } from '../support/sample-font';
import { test } from './capture';

test('first rules', async ({ app, capture }) => {
  await app.openProject(getSampleFont(), 'features');
  await app.getButton('Add a ligature').waitFor();
  await capture('features-empty');
  await app.tapButton('Add a ligature');
  await app.getField('Letters').fill('t');
  await app.tapButton('Add ligature');
  await capture('features-new-ligature-error');
  await app.getField('Letters').fill('tt');
  await app.tapButton('Add ligature');
  await capture('features-draw-offer');
});

test('existing rules', async ({ app, capture }) => {
  await app.openProject(getSampleFontWithFeatures(), 'features');
  await app.getButton('Ligature f_i').waitFor();
  await capture('features');
  await app.tapButton('Ligature f_i');
  await capture('features-ligature');
  await app.tapButton('Remove f_i');
  await capture('features-remove');
  await app.tapButton('Cancel');
  await app.tapButton('Alternates of a');
  await capture('features-alternates');
  await app.tapButton('Close');
  await app.tapButton('Swash g');
  await capture('features-set');
});
