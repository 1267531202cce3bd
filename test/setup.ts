import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setFontScale } from './setFontScale';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React Native's preset simulates 200% text size.
beforeEach(() => setFontScale(1));

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
