// Day boundaries in the tests are those of the app's users.
process.env.TZ = 'Asia/Dhaka';

const UI_LIBRARIES = [
  '@react-navigation',
  'react-error-boundary',
  'react-native-draggable-flatlist',
  'react-native-gesture-handler',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'react-native-zoom-toolkit',
  'standard-navigation',
].join('|');
const UI_LIBRARY_SOURCE = `/node_modules/(${UI_LIBRARIES})/.+\\.[jt]sx?$`; // /node_modules/react-native-svg/src/index.ts
const REACT_NATIVE_SOURCE = '/node_modules/@?react-native/.+\\.js$'; // /node_modules/react-native/index.js
const APP_SOURCE = '^(?!.*/(node_modules|test)/).*/src/.+\\.js$'; // /app/src/App.js

const JSX_TRANSFORM = { react: { runtime: 'automatic' } };
const SWC_OPTIONS = { jsc: { parser: { syntax: 'typescript', tsx: true }, transform: JSX_TRANSFORM } };

// Lazy imports load only the modules that a test uses.
const LAZY_SWC_OPTIONS = { ...SWC_OPTIONS, module: { type: 'commonjs', lazy: { patterns: ['.*'] } } };

// React Native relies on two effects of its Babel preset: const becomes var, and class fields become assignments.
const FLOW_SWC_OPTIONS = {
  jsc: {
    target: 'es5',
    parser: { syntax: 'flow', jsx: true, components: true, enums: true },
    transform: { ...JSX_TRANSFORM, useDefineForClassFields: false },
  },
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,adapters,app}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockUiLibraries.js'],
    // These need only syntax conversion, for which SWC is faster. The preset's Babel compiles Expo and the rest.
    transform: {
      [REACT_NATIVE_SOURCE]: ['@swc/jest', { ...FLOW_SWC_OPTIONS, sourceMaps: false }],
      [UI_LIBRARY_SOURCE]: ['@swc/jest', { ...LAZY_SWC_OPTIONS, sourceMaps: false }],
      [APP_SOURCE]: ['@swc/jest', LAZY_SWC_OPTIONS],
    },
    transformIgnorePatterns: [`/node_modules/(?!@?react-native|@?expo|${UI_LIBRARIES})`],
  };
}

export default {
  // With an empty cache, the first test also compiles React Native.
  testTimeout: 600_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{models,services,i18n,theme}/**/*.test.js'],
      transform: { '\\.js$': ['@swc/jest', SWC_OPTIONS] },
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
