// Day boundaries in the tests are those of the app's users.
process.env.TZ = 'Asia/Dhaka';

export default {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{models,services}/**/*.test.js'],
    },
  ],
};
