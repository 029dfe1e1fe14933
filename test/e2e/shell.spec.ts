import { getGlyphId } from '../support/fonts';
import { getSampleFontWithFeatures } from '../support/sample-font';
import { listAccessibilityFaults } from './support/accessibility';
import { expect, test } from './support/test';

const TOOL_NAMES = ['Brush', 'Pencil', 'Pen', 'Nodes', 'Eraser', 'Select'];

test('every control of every screen has a label, a role and a size of 44 points', async ({
  app,
  page,
}) => {
  const font = getSampleFontWithFeatures();
  const faults = [];
  async function auditScreen(landmark) {
    await landmark.waitFor();
    faults.push(...(await listAccessibilityFaults(page)));
  }
  async function auditPage(projectPage: string, buttonName: string) {
    await page.goto(`/project/${font.id}/${projectPage}`);
    await auditScreen(app.getButton(buttonName));
  }

  await app.open({ fonts: [font] });
  await auditScreen(app.getButton('Sample Hand Regular'));
  await app.tapButton('Sample Hand Regular');
  await auditScreen(app.getButton('!, drawn'));
  for (const [tabName, landmark] of [
    ['Spacing', app.getButton('Auto kern')],
    ['Features', app.getButton('Add a ligature')],
    ['Font info', app.getField('Ascender')],
    ['Export', app.getButton('Share font')],
  ] as const) {
    await app.openTab(tabName);
    await auditScreen(landmark);
  }
  for (const projectPage of ['install', 'share-image', 'weight'])
    await auditPage(projectPage, 'Back');
  await auditPage('quick-draw', 'Close Quick draw');
  await auditPage(`glyph/${getGlyphId(font, 'g')}`, 'Layers');
  for (const name of TOOL_NAMES) {
    await page.getByRole('radio', { name, exact: true }).tap();
    await auditScreen(page.getByRole('radio', { name, exact: true, checked: true }));
  }
  await app.tapButton('Layers');
  await auditScreen(app.getButton('Flatten'));

  expect(faults).toEqual([]);
});

test('an error on a screen shows the recovery screen and loses no edit', async ({ app, page }) => {
  await app.openProject(getSampleFontWithFeatures(), 'info');
  await app.getField('Designer').fill('Unsaved');
  await app.openTab('Export');
  await app.getButton('Install on this device').waitFor();
  await page.evaluate(() => {
    window.devControls.fontInstaller.getInstallMethod = () => {
      throw new Error('Injected failure');
    };
  });
  await app.tapButton('Install on this device');
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await app.tapButton('Back to your fonts');
  await app.tapButton('Sample Hand Regular');
  await app.openTab('Font info');
  await expect(app.getField('Designer')).toHaveValue('Unsaved');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

  test('the mouse draws inside a phone-sized frame', async ({ page }) => {
    await page.goto('/');
    const phone = page.frameLocator('iframe');
    await phone.getByRole('button', { name: 'Create your first font' }).click();
    await phone.getByRole('textbox', { name: 'Family name' }).fill('Mouse');
    await phone.getByRole('button', { name: 'Create', exact: true }).click();
    await phone.getByRole('button', { name: '1, empty' }).click();
    await phone.getByTestId('em-square').waitFor({ state: 'attached' });

    const frame = await page.locator('iframe').boundingBox();
    expect([frame.width, frame.height]).toEqual([390, 844]);
    await page.mouse.move(frame.x + 195, frame.y + 280);
    await page.mouse.down();
    await page.mouse.move(frame.x + 195, frame.y + 480, { steps: 8 });
    await page.mouse.up();
    await phone.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(phone.getByRole('button', { name: '1, drawn' })).toBeVisible();
  });
});
