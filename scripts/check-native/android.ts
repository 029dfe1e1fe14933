import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_MIME_TYPE } from '../../src/core/formats/project/layout';
import { readXml, type XmlElement } from '../../src/core/formats/xml';
import { queryAutolinking } from './prebuild';

const OPENED_MIME_TYPES = [
  PROJECT_MIME_TYPE,
  'application/zip',
  'application/octet-stream',
  'image/svg+xml',
];

function getManifestPath(moduleDirectory: string, sourceSet: string): string {
  return path.join(moduleDirectory, 'src', sourceSet, 'AndroidManifest.xml');
}

function readManifest(manifestPath: string): XmlElement {
  return readXml(readFileSync(manifestPath, 'utf8'), manifestPath);
}

function listDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) =>
    child.name === name ? [child] : listDescendants(child, name),
  );
}

function listAttributeValues(element: XmlElement, name: string, attribute: string): string[] {
  return listDescendants(element, name).flatMap((child) => child.attributes[attribute] ?? []);
}

export function checkAndroidManifest(projectDirectory: string): void {
  const manifest = readManifest(
    getManifestPath(path.join(projectDirectory, 'android/app'), 'main'),
  );
  assert.deepEqual(listAttributeValues(manifest, 'application', 'android:allowBackup'), ['false']);

  const filters = listDescendants(manifest, 'intent-filter').map((filter) => ({
    actions: listAttributeValues(filter, 'action', 'android:name'),
    categories: listAttributeValues(filter, 'category', 'android:name'),
    schemes: listAttributeValues(filter, 'data', 'android:scheme'),
    mimeTypes: listAttributeValues(filter, 'data', 'android:mimeType'),
  }));
  assert.ok(
    filters.some(({ schemes }) => schemes.includes('fontstudio')),
    'No intent filter has the fontstudio scheme',
  );
  // Another scheme in this filter would also require one of its MIME types.
  assert.deepEqual(
    filters.find(({ mimeTypes }) => mimeTypes.length > 0),
    {
      actions: ['android.intent.action.VIEW'],
      categories: ['android.intent.category.DEFAULT'],
      schemes: ['content'],
      mimeTypes: OPENED_MIME_TYPES,
    },
  );
}

function listLibraryDirectories(projectDirectory: string): string[] {
  const { modules } = queryAutolinking<{ modules: { projects: { sourceDir: string }[] }[] }>(
    projectDirectory,
    'resolve',
    'android',
  );
  const { dependencies } = queryAutolinking<{
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  }>(projectDirectory, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

/** Merges the permissions of the app and of its linked libraries as Gradle does for a release. */
export function checkReleasePermissions(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const permissions = [appDirectory, ...listLibraryDirectories(projectDirectory)]
    .flatMap((directory) => ['main', 'release'].map((name) => getManifestPath(directory, name)))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => listDescendants(readManifest(manifestPath), 'uses-permission'))
    .map(({ attributes }) => ({
      name: attributes['android:name'],
      isRemoval: attributes['tools:node'] === 'remove',
    }));
  const remainingNames = new Set(permissions.map(({ name }) => name));
  for (const { name, isRemoval } of permissions) if (isRemoval) remainingNames.delete(name);
  assert.deepEqual([...remainingNames], ['android.permission.VIBRATE']);
}
