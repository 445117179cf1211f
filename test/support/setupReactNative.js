import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {failOnConsoleErrors} from './consoleErrors';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// In CI a query can wait for a lazily loaded screen that is not yet in the transform cache.
configure({asyncUtilTimeout: process.env.CI ? 120_000 : 20_000});

failOnConsoleErrors();
