import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router/testing-library installs this module as the Reanimated mock, so it is extended here.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  isSharedValue: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// Metro bundles this source. In the CommonJS build, Babel does not recognize every worklet.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  default: jest.requireActual('./bottomSheetMock').BottomSheetMock,
  BottomSheetFooter: jest.requireActual('react-native').View,
}));

// The iOS control is one native view. The Android implementation has a button for each segment.
jest.mock('@react-native-segmented-control/segmented-control', () =>
  jest.requireActual('@react-native-segmented-control/segmented-control/js/SegmentedControl.js'),
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

// React Native's preset reports a font scale of 2.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
