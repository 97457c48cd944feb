// No transform: rules and services must load in plain Node just as they are.
export default {
  rootDir: '.',
  testMatch: ['<rootDir>/unit/**/*.test.js'],
  transform: {},
  setupFiles: ['<rootDir>/support/seedProperties.js'],
  testTimeout: 180_000,
};
