import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'plist';

import { PROJECT_FILE_EXTENSION, PROJECT_MIME_TYPE } from '../../src/core/formats/project/layout';

const TARGET_NAME = 'FontCreationStudio';
const PROJECT_TYPE_IDENTIFIER = 'app.fontcreationstudio.project';

interface InfoPlist {
  readonly UIUserInterfaceStyle: string;
  readonly LSSupportsOpeningDocumentsInPlace: boolean;
  readonly CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  readonly CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  readonly UTExportedTypeDeclarations: Record<string, unknown>[];
}

function readPlist<Content>(projectDirectory: string, fileName: string): Content {
  const filePath = path.join(projectDirectory, 'ios', TARGET_NAME, fileName);
  return parse(readFileSync(filePath, 'utf8')) as Content;
}

export function checkInfoPlist(projectDirectory: string): void {
  const info = readPlist<InfoPlist>(projectDirectory, 'Info.plist');
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  // iOS then hands over a copy, which the app can read without security-scoped access.
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);

  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes('fontstudio'), `CFBundleURLSchemes lacks fontstudio: ${schemes}`);

  const documentTypes = info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
  for (const type of [PROJECT_TYPE_IDENTIFIER, 'public.zip-archive', 'public.svg-image']) {
    assert.ok(documentTypes.includes(type), `CFBundleDocumentTypes lacks ${type}`);
  }

  const [projectType] = info.UTExportedTypeDeclarations;
  assert.equal(projectType?.UTTypeIdentifier, PROJECT_TYPE_IDENTIFIER);
  // Files unpacks a type that conforms to zip instead of opening it in the app.
  assert.deepEqual(projectType.UTTypeConformsTo, ['public.data', 'public.content']);
  assert.deepEqual(projectType.UTTypeTagSpecification, {
    'public.filename-extension': [PROJECT_FILE_EXTENSION],
    'public.mime-type': [PROJECT_MIME_TYPE],
  });
}

/** The exact comparison also excludes iCloud and push entitlements. */
export function checkEntitlements(projectDirectory: string): void {
  assert.deepEqual(readPlist(projectDirectory, `${TARGET_NAME}.entitlements`), {
    'com.apple.developer.user-fonts': ['app-usage'],
  });
}
