// Day boundaries in the tests are those of the app's users.
process.env.TZ = 'Asia/Dhaka';

// Expo's Babel preset compiles the app and its device libraries, as it does for a phone. The UI libraries and the
// platform-free tests need only syntax conversion, for which SWC takes a fraction of the time.
const SWC_TRANSFORMER = [
  '@swc/jest',
  { jsc: { parser: { syntax: 'typescript', tsx: true }, transform: { react: { runtime: 'automatic' } } } },
];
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
    testMatch: ['<rootDir>/test/{adapters,app}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockUiLibraries.js'],
    transform: { [`/node_modules/(${UI_LIBRARIES})/.+\\.[jt]sx?$`]: SWC_TRANSFORMER },
    transformIgnorePatterns: [`/node_modules/(?!@?react-native|@?expo|${UI_LIBRARIES})`],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{models,services,i18n,theme}/**/*.test.js'],
      transform: { '\\.js$': SWC_TRANSFORMER },
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
