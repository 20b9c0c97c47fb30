import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// An icon whose font is not loaded updates its state after the render has returned.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
