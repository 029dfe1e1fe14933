/**
 * Prints, as JSON, the worklets in the given files that would crash on a phone. It reads the code
 * that Metro builds for iOS, because React Compiler can move a callback out of a worklet.
 */
import babel from '@babel/core';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  supportsReactCompiler: true,
  supportsStaticESM: true,
};
const WORKLET_LIBRARY_PATTERN = /^react-native-(reanimated|worklets|gesture-handler)$/;

const programs = new Map();

function compileProgram(file) {
  if (!programs.has(file)) {
    const { code } = babel.transformFileSync(file, { caller: METRO_CALLER, envName: 'production' });
    // Parsing the output again gives scopes that match it.
    const ast = babel.parseSync(code, { configFile: false, babelrc: false });
    babel.traverse(ast, { Program: (program) => void programs.set(file, program) });
  }
  return programs.get(file);
}

/** The worklets plugin turns a worklet into a factory that is called with its closure. */
function isWorkletFactoryCall(path) {
  return path.isCallExpression() && /Factory$/.test(path.node.callee.id?.name ?? '');
}

/** The plugin also converts the callbacks of a gesture with `runOnJS: true`, which stay on that thread. */
function isJsThreadCallback({ parentPath, scope }) {
  if (parentPath.isAssignmentExpression()) {
    const temporary = scope.getBinding(parentPath.node.left.name);
    return temporary?.referencePaths.some(isJsThreadCallback) ?? false;
  }
  return (
    parentPath.isObjectProperty() &&
    parentPath.parent.properties.some(({ key, value }) => key?.name === 'runOnJS' && value.value)
  );
}

function resolveSourceFile(file, specifier) {
  const stem = specifier.startsWith('@/')
    ? join('src', specifier.slice(2))
    : join(dirname(file), specifier);
  return [`${stem}.ts`, `${stem}.tsx`].find(existsSync);
}

/** Returns `worklet`, `function` for a plain one, or `unknown`, which includes data. */
function classifyBinding(file, binding) {
  if (!binding) return 'unknown';
  if (binding.kind === 'module') {
    const specifier = binding.path.parent.source.value;
    if (WORKLET_LIBRARY_PATTERN.test(specifier)) return 'worklet';
    const sourceFile = resolveSourceFile(file, specifier);
    const name = binding.path.node.imported?.name;
    if (!sourceFile || !name) return 'unknown';
    return classifyBinding(sourceFile, compileProgram(sourceFile).scope.getBinding(name));
  }
  if (binding.path.isFunction()) return 'function';
  if (!binding.path.isVariableDeclarator()) return 'unknown';
  // React Compiler assigns a memoized value to a temporary first.
  const value = binding.path.node.init
    ? binding.path.get('init')
    : binding.constantViolations[0]?.get('right');
  if (!value?.node) return 'unknown';
  if (isWorkletFactoryCall(value)) return 'worklet';
  if (value.isFunction()) return 'function';
  if (!value.isIdentifier()) return 'unknown';
  return classifyBinding(file, value.scope.getBinding(value.node.name));
}

function findFault(file, factoryCall, name) {
  const binding = factoryCall.scope.getBinding(name);
  const isCapturedAtLoad = factoryCall.scope.path.isProgram();
  if (isCapturedAtLoad && binding && binding.identifier.start > factoryCall.node.start) {
    return `captures ${name} before its definition`;
  }
  const references = factoryCall.get('callee').scope.getBinding(name).referencePaths;
  const isCalled = references.some(({ key }) => key === 'callee');
  const isCallback = references.some(
    ({ listKey, parent }) => listKey === 'arguments' && parent.callee.name !== 'scheduleOnRN',
  );
  if (!isCalled && !isCallback) return null;
  const kind = classifyBinding(file, binding);
  const isFault = isCalled ? kind !== 'worklet' : kind === 'function';
  return isFault ? `calls ${name}, which is not a worklet` : null;
}

const report = { workletCount: 0, faults: [] };
for (const file of process.argv.slice(2)) {
  compileProgram(file).traverse({
    CallExpression(path) {
      if (!isWorkletFactoryCall(path) || isJsThreadCallback(path)) return;
      report.workletCount += 1;
      for (const { name } of path.node.arguments[0].elements) {
        const fault = findFault(file, path, name);
        if (fault) report.faults.push(`${file}: a worklet ${fault}`);
      }
    },
  });
}
console.log(JSON.stringify(report));
