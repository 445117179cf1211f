import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {Platform, TextInput} from 'react-native';
import {version} from 'react-native/package.json';
import {failOnConsoleErrors} from './consoleErrors';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset reports minor version 0, for which Paper selects an obsolete animation driver.
Platform.constants.reactNativeVersion.minor = Number(version.split('.')[1]);

// The preset's TextInput mock lacks this method of the real component.
TextInput.prototype.setSelection = jest.fn();

// In CI a query can wait for a lazily loaded screen that is not yet in the transform cache.
configure({asyncUtilTimeout: process.env.CI ? 120_000 : 20_000});

failOnConsoleErrors();
