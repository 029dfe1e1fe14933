/**
 * Checks the native configuration without an SDK: generates both native projects in a temporary
 * directory and asserts on their files. It compiles nothing, so it finds no Swift or Kotlin type error.
 */
import { rmSync } from 'node:fs';

import { checkAndroidManifest, checkReleasePermissions } from './android';
import { checkEntitlements, checkInfoPlist } from './ios';
import { checkAutolinking, checkNativeSyntax } from './local-module';
import { createNativeProjects } from './prebuild';

const CHECKS = {
  'iOS Info.plist': checkInfoPlist,
  'iOS entitlements': checkEntitlements,
  'Android manifest and intent filters': checkAndroidManifest,
  'Android release permissions': checkReleasePermissions,
  'Autolinking of the local module': checkAutolinking,
  'Swift and Kotlin syntax': checkNativeSyntax,
};

const projectDirectory = createNativeProjects();
for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck(projectDirectory);
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
rmSync(projectDirectory, { recursive: true });
