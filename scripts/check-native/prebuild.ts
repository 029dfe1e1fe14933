import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs a command of an installed package and returns its standard output. */
function runPackageCommand(projectDirectory: string, commandLine: readonly string[]): string {
  return execFileSync('npx', ['--no-install', ...commandLine], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

/** Runs `expo prebuild` in a temporary copy of its inputs, and returns that directory. */
export function createNativeProjects(): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runPackageCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
  return projectDirectory;
}

/** The output of `expo-modules-autolinking COMMAND`. */
export function queryAutolinking<Result>(
  projectDirectory: string,
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): Result {
  const commandLine = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runPackageCommand(projectDirectory, commandLine));
}
