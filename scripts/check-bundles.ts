/** Builds the production bundles for iOS and Android, and checks that they hold no development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|scripts)\/|\/node_modules\/(sql\.js|react-native-web)\//;
/** Proves that the source paths have the form that the pattern above expects. */
const PRODUCTION_SOURCE = '/src/platform/create-device-services.ts';

function listBundledSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8'));
      return sourceMap.sources as string[];
    });
}

function checkBundle(platform: string): void {
  const sources = listBundledSources(join(OUTPUT_DIRECTORY, '_expo/static/js', platform));
  if (!sources.includes(PRODUCTION_SOURCE)) {
    throw new Error(`The ${platform} bundle must contain ${PRODUCTION_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`ok    ${platform}: ${sources.length} modules, none for development`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  },
);
for (const platform of PLATFORMS) checkBundle(platform);
