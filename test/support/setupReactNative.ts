import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {Platform, TextInput} from 'react-native';
import {version} from 'react-native/package.json';
import {failOnConsoleErrors} from './consoleErrors';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each export of react-native is a getter that calls `require`, which is slow in Jest.
jest.mock('react-native', () => {
  const cachedExports = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (actualExports, name) => (cachedExports[name] ??= actualExports[name]),
  });
});

// React captures the stack traces of 10,000 elements per second of this clock, and the preset's
// mock records every call. Timers, animations and tasks use `Date.now`.
performance.now = () => 0;

// The Jest preset reports minor version 0, for which Paper selects an obsolete animation driver.
Platform.constants.reactNativeVersion.minor = Number(version.split('.')[1]);

// The preset's TextInput mock lacks this method of the real component.
TextInput.prototype.setSelection = jest.fn();

// In CI a query can wait for a lazily loaded screen that is not yet in the transform cache.
configure({asyncUtilTimeout: process.env.CI ? 120_000 : 20_000});

failOnConsoleErrors();
