/**
 * Removes the network permissions from Android release builds, so that the system itself prevents
 * any connection. `android.blockedPermissions` would also cut development builds off from Metro.
 */
const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const DEVELOPMENT_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  // The template requests it for React Native's development overlay.
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function formatReleaseManifest() {
  const removals = DEVELOPMENT_PERMISSIONS.map(
    (name) => `  <uses-permission android:name="${name}" tools:node="remove"/>`,
  );
  return [
    '<manifest xmlns:android="http://schemas.android.com/apk/res/android"',
    '  xmlns:tools="http://schemas.android.com/tools">',
    ...removals,
    '</manifest>',
    '',
  ].join('\n');
}

module.exports = function withOfflineRelease(expoConfig) {
  return withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'AndroidManifest.xml'), formatReleaseManifest());
      return config;
    },
  ]);
};
