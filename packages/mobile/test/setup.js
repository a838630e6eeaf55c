const {
  setUpTests,
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');

setUpTests();
// bottom-sheet passes dependency arrays, and Reanimated warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
