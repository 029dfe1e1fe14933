import { getSampleFont } from '../support/sample-font';
import { test } from './capture';
import { slowDownTasks } from './slow-tasks';

test('loading project', async ({ app, page, capture }) => {
  await page.addInitScript(slowDownTasks, 2000);
  await app.openProject(getSampleFont());
  await page.getByText('Opening your font…').waitFor();
  await capture('shell-loading');
});

test('missing project', async ({ app, capture }) => {
  await app.open({ path: '/project/deleted' });
  await app.getButton('Back to your fonts').waitFor();
  await capture('shell-missing-project');
});

test('unknown route', async ({ app, capture }) => {
  await app.open({ path: '/nowhere' });
  await app.getButton('Back to your fonts').waitFor();
  await capture('shell-unknown-route');
});

test('full disk', async ({ app, page, capture }) => {
  await app.openProject(getSampleFont(), 'info');
  await app.getField('Licence').waitFor();
  await page.evaluate(() => window.devControls.setDiskFull(true));
  await app.getField('Licence').fill('Free for personal use. '.repeat(800));
  await page.getByText('Storage is full').waitFor();
  await app.openTab('Glyphs');
  await capture('shell-disk-full');
});

test('recovery', async ({ app, page, capture }) => {
  await app.openProject(getSampleFont(), 'export');
  await app.getButton('Install on this device').waitFor();
  await page.evaluate(() => {
    window.devControls.fontInstaller.getInstallMethod = () => {
      throw new Error('Injected failure');
    };
  });
  await app.tapButton('Install on this device');
  await app.getButton('Try again').waitFor();
  await capture('shell-recovery');
});
