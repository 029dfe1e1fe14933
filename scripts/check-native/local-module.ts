import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { queryAutolinking } from './prebuild';

const MODULE_NAME = 'font-installer';
const CLASS_NAMES = {
  apple: 'FontInstaller::FontInstallerModule',
  android: 'app.fontcreationstudio.fontinstaller.FontInstallerModule',
};
const EXTENSIONS = { swift: '.swift', kotlin: '.kt' };

export function checkAutolinking(projectDirectory: string): void {
  for (const platform of ['apple', 'android'] as const) {
    const { modules } = queryAutolinking<{ modules: { packageName: string }[] }>(
      projectDirectory,
      'resolve',
      platform,
    );
    const linkedModule = modules.find(({ packageName }) => packageName === MODULE_NAME);
    assert.ok(
      JSON.stringify(linkedModule ?? null).includes(`"${CLASS_NAMES[platform]}"`),
      `Autolinking for ${platform} does not register ${CLASS_NAMES[platform]}`,
    );
  }
}

/** The parser reports unexpected text as an ERROR node, and a missing token as an empty leaf. */
function listErrorLines(node: SgNode): number[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

export function checkNativeSyntax(projectDirectory: string): void {
  registerDynamicLanguage({ swift, kotlin });
  const moduleDirectory = path.join(projectDirectory, 'modules', MODULE_NAME);
  const fileNames = readdirSync(moduleDirectory, { recursive: true, encoding: 'utf8' });
  for (const [language, extension] of Object.entries(EXTENSIONS)) {
    const sourceNames = fileNames.filter((name) => name.endsWith(extension));
    assert.ok(sourceNames.length > 0, `${MODULE_NAME} has no ${extension} file`);
    for (const name of sourceNames) {
      const source = readFileSync(path.join(moduleDirectory, name), 'utf8');
      const errorLines = listErrorLines(parse(language, source).root());
      assert.ok(errorLines.length === 0, `${name} has syntax errors at lines ${errorLines}`);
    }
  }
}
