const { stopTestWallets } = require('./dev/fakes/runningWallets');

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An afterEach here would run before the testing library has unmounted the app.
beforeEach(stopTestWallets);
afterAll(stopTestWallets);
