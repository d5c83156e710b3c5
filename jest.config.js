// Day boundaries in the tests are those of the app's users.
process.env.TZ = 'Asia/Dhaka';

// Expo's Babel preset compiles React Native, Expo and the device libraries. The app and the UI libraries need only
// syntax conversion, for which SWC takes a fraction of the time. Lazy imports load only the modules that a test uses.
const SWC_OPTIONS = {
  jsc: { parser: { syntax: 'typescript', tsx: true }, transform: { react: { runtime: 'automatic' } } },
};
const LAZY_SWC_OPTIONS = { ...SWC_OPTIONS, module: { type: 'commonjs', lazy: { patterns: ['.*'] } } };
const APP_SOURCE = '^(?!.*/(node_modules|test)/).*/src/.+\\.js$'; // /app/src/App.js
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

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,adapters,app}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockUiLibraries.js'],
    transform: {
      [`/node_modules/(${UI_LIBRARIES})/.+\\.[jt]sx?$`]: ['@swc/jest', { ...LAZY_SWC_OPTIONS, sourceMaps: false }],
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
