// Each module mock is the one that its library ships.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Metro uses this source build too; the prebuilt one prints a warning about its JSX transform.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));

const ReactNative = jest.requireActual('react-native');

// The draggable list reads InteractionManager, whose getter prints a deprecation notice.
Object.defineProperty(ReactNative, 'InteractionManager', {
  value: jest.requireActual('react-native/Libraries/Interaction/InteractionManager').default,
});

// jest-expo's mock of the native image loader takes a callback, whereas React Native expects a promise.
jest.spyOn(ReactNative.Image, 'getSize').mockImplementation((uri, reportSize) => reportSize(1500, 2000));
