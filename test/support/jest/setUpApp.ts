import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: require('./FakeBottomSheet').FakeBottomSheet,
  useBottomSheetScrollableCreator: () => require('react-native').ScrollView,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => {
  const safeArea = jest.requireActual('react-native-safe-area-context');
  const { createElement } = require('react');
  const initialMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  // The provider renders no children until it has metrics.
  return {
    ...safeArea,
    SafeAreaProvider: props =>
      createElement(safeArea.SafeAreaProvider, { ...props, initialMetrics }),
  };
});

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 15_000 });

// Listeners and callables update the app at times that no test controls, so
// React schedules those updates as it does on a phone, outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
