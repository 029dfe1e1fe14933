const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that publish untranspiled sources or only ES modules. */
const transformedPackages = [
  '.*react-native.*',
  '@?expo.*',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'tinybase',
  'clipper2-ts',
  'brotli-lib',
  'fontkit',
  'brotli',
  'dfa',
  'restructure',
  'unicode-(properties|trie)',
];
const transformIgnorePatterns = [`/node_modules/(?!(${transformedPackages.join('|')})/)`];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/setup.js'],
    moduleNameMapper: {
      ...sourceAlias,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  passWithNoTests: false,
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups in Jest's sandbox are slow, and geometry calls Math in every inner loop.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/{src,test,dev,scripts,plugins}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': '<rootDir>/test/support/esbuild-transform.js' },
      moduleNameMapper: sourceAlias,
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
