import { Platform } from 'react-native';

import { createDeviceFontInstaller } from './font-installer';

const IDENTITY = { postScriptName: 'SampleHand-Regular', uniqueId: 'revision 2' };

it.each([
  [null, 'notInstalled'],
  ['revision 1', 'outdated'],
  ['revision 2', 'installed'],
])('maps the installed unique ID %j to %s on iOS only', async (installedUniqueId, iosStatus) => {
  const installer = createDeviceFontInstaller({
    getInstalledUniqueId: async () => installedUniqueId,
  });
  expect(await installer.getInstallStatus(IDENTITY)).toBe(
    Platform.OS === 'ios' ? iosStatus : 'notInstalled',
  );
});

it('uses a profile on iOS and a file on Android', () => {
  const expectedMethod = { ios: 'profile', android: 'file' }[Platform.OS];
  expect(createDeviceFontInstaller({}).getInstallMethod()).toBe(expectedMethod);
});
