// Day boundaries in the tests are those of the app's users.
process.env.TZ = 'Asia/Dhaka';

// These packages ship ES modules, Flow or JSX.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{adapters,app}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockUiLibraries.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/babel-preset/',
      '/plugin/',
    ],
    moduleNameMapper: {
      // Metro uses this source build too; the prebuilt one has worklets that Babel cannot compile.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{models,services,i18n,theme}/**/*.test.js'],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
