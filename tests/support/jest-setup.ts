import { afterAll, afterEach, expect, jest } from '@jest/globals';
import { Platform, ReactNativeVersion } from 'react-native';
import { closeTestConnections } from './test-connection';

// Each mock is the one that its library ships for Jest.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Paper selects its animation driver by this value, which the Jest preset sets to 0.
Platform.constants.reactNativeVersion.minor = ReactNativeVersion.minor;

const consoleErrors: unknown[][] = [];
console.error = (...values) => consoleErrors.push(values);
afterEach(() => expect(consoleErrors.splice(0)).toEqual([]));

// Not after each test, because Testing Library unmounts the app after this file's hooks.
afterAll(closeTestConnections);
