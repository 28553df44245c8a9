import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpTests();

// A React warning or an unhandled navigation action is reported through console.error, and fails the test.
let consoleErrors;

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => consoleErrors.push(format(...parts)));
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
