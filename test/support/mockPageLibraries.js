// What the strip of pages and the photo viewer need under Jest. Import this file before the App.

// Metro uses this source build too; the prebuilt one has worklets that Babel cannot compile.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));

const ReactNative = jest.requireActual('react-native');

// The draggable list reads InteractionManager, whose getter prints a deprecation notice.
Object.defineProperty(ReactNative, 'InteractionManager', {
  value: jest.requireActual('react-native/Libraries/Interaction/InteractionManager').default,
});

// jest-expo's mock of the native image loader takes a callback, whereas React Native expects a promise.
jest.spyOn(ReactNative.Image, 'getSize').mockImplementation((uri, reportSize) => reportSize(1500, 2000));
