/** The stand-ins that native libraries publish for Jest. The app's own modules are never mocked. */
require('react-native-skia/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
require('@shopify/flash-list/jestSetup');
