/**
 * On a phone a worklet can only call worklets that were defined before it. Jest and browsers run
 * everything on one thread and accept any call, so this test reads the source instead.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseSync, traverse } from '@babel/core';

const SOURCE_DIRECTORY = join(__dirname, '../src');
/** The Babel plugin turns the callbacks of these hooks into worklets. */
const WORKLET_HOOK = /use(?:AnimatedStyle|AnimatedProps|AnimatedReaction|DerivedValue)/;

function isWorklet({ node, parent }) {
  const hasDirective = node.body.directives?.some(({ value }) => value.value === 'worklet');
  return hasDirective || WORKLET_HOOK.test(parent.callee?.name ?? '');
}

/** The project's own functions that `path` calls and that are declared outside it. */
function listCalleeNames(path) {
  const names = [];
  path.traverse({
    CallExpression({ node, scope }) {
      const binding = node.callee.name && scope.getBinding(node.callee.name);
      if (!binding || binding.path.isDescendant(path)) return;
      if (!binding.path.parent.source?.value.startsWith('react-native'))
        names.push(node.callee.name);
    },
  });
  return names;
}

function listWorklets(fileName, source) {
  const parserOpts = { plugins: fileName.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] };
  const worklets = [];
  traverse(parseSync(source, { configFile: false, parserOpts }), {
    Function(path) {
      if (!isWorklet(path)) return;
      const name = path.node.id?.name ?? path.parent.id?.name;
      worklets.push({ fileName, name, start: path.node.start, calleeNames: listCalleeNames(path) });
    },
  });
  return worklets;
}

function listInvalidCalls(worklets) {
  return worklets.flatMap(({ fileName, start, calleeNames }) =>
    calleeNames
      .filter((calleeName) => {
        const callees = worklets.filter(({ name }) => name === calleeName);
        return !callees.some((callee) => callee.fileName !== fileName || callee.start < start);
      })
      .map((calleeName) => `${fileName}: ${calleeName}`),
  );
}

it('finds a call to a plain function and to a later worklet', () => {
  const source = `
    function getPlain() {}
    function runFirst() { 'worklet'; getPlain(); runSecond(); }
    function runSecond() { 'worklet'; runFirst(); }`;
  expect(listInvalidCalls(listWorklets('a.ts', source))).toEqual([
    'a.ts: getPlain',
    'a.ts: runSecond',
  ]);
});

it('finds no invalid call in the worklets of the app', () => {
  const worklets = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const source = readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8');
      const mayHaveWorklets = source.includes("'worklet'") || WORKLET_HOOK.test(source);
      return mayHaveWorklets ? listWorklets(fileName, source) : [];
    });
  expect(worklets.length).toBeGreaterThan(0);
  expect(listInvalidCalls(worklets)).toEqual([]);
});
