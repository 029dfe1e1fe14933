const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Imports point down these lists, never up. */
const APP_LAYERS = ['app', 'screens', 'ui', 'workflows', 'store', 'platform', 'services', 'core'];
const CORE_LAYERS = [
  'compiler',
  'formats',
  'sample',
  'quick-draw',
  'styling',
  'tools',
  'spacing',
  'shaping',
  'font',
  'geometry',
  'characters',
  'runtime',
];

function listUpwardImports(layers, root) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `${root}/${upperLayer}`),
  }));
}

const importZones = [
  ...listUpwardImports(APP_LAYERS, './src'),
  ...listUpwardImports(CORE_LAYERS, './src/core'),
  { target: './src', from: ['./dev', './test', './scripts'] },
  {
    target: ['./src/app', './src/screens', './src/ui', './src/workflows', './src/store'],
    from: './src/platform',
    message: 'Only entry points import device implementations; use the services interfaces.',
  },
  {
    target: './src/ui',
    from: ['./src/store', './src/workflows', './src/core/font'],
    message: 'Primitives know no font project.',
  },
];

const BROWSER_AND_NETWORK_GLOBALS = [
  'document',
  'window',
  'localStorage',
  'navigator',
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  '__DEV__',
  'Buffer',
  'process',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'build', 'ios', 'android', 'dev/public', 'test-results'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      // tsc checks imported names, and these rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', ...BROWSER_AND_NETWORK_GLOBALS],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
          ],
          patterns: ['node:*'],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'tinybase*', 'node:*', '@/*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the timestamp as a parameter.' },
        { object: 'Math', property: 'random', message: 'core is deterministic.' },
      ],
    },
  },
]);
