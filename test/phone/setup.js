import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 60_000 });

// The sync engine updates stores when the server answers, outside any `act` scope. Every other console error fails the test.
let consoleErrors = [];
jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
  if (!/\bact\(/.test(String(message))) consoleErrors.push([message, ...details].join(' '));
});

afterEach(() => {
  const errors = consoleErrors;
  consoleErrors = [];
  expect(errors).toEqual([]);
});
