import { getPointIn } from '../e2e/support/touch';
import { createTestFont } from '../support/fonts';
import { getSampleFont } from '../support/sample-font';
import { test } from './capture';

test('thickness', async ({ app, page, touch, capture }) => {
  await app.openProject(getSampleFont(), 'weight');
  await app.getButton('Make Bold').waitFor();
  await capture('weight');
  await touch.tap(await getPointIn(page.getByRole('slider', { name: 'Thickness' }), 0.75));
  await capture('weight-changed');
  await app.tapButton('Apply');
  await app.getButton('Undo thickness').waitFor();
  await capture('weight-applied');
});

test('derived styles', async ({ app, capture }) => {
  await app.openProject(getSampleFont(), 'weight');
  await app.tapButton('Make Bold');
  await app.getButton('Open Bold').waitFor();
  await capture('weight-bold-added');
  await app.tapButton('Make Bold again');
  await capture('weight-replace');
});

test('progress', async ({ app, devTools, capture }) => {
  await app.openProject(getSampleFont(), 'weight');
  await app.getButton('Make Bold').waitFor();
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await app.tapButton('Make Bold');
  await capture('weight-progress');
});

test('nothing drawn', async ({ app, capture }) => {
  await app.openProject(createTestFont(), 'weight');
  await app.getButton('Start drawing').waitFor();
  await capture('weight-empty');
});
