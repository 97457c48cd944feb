// The real device services and the phone's entry, under jest-expo's iOS and Android presets.
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: `${import.meta.dirname}/..`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  // Many dependencies ship only as ES modules, so all are transformed but the test tools themselves.
  transformIgnorePatterns: ['node_modules/(@babel|@testing-library|react|react-dom|react-test-renderer|sql\\.js)/'],
});

export default { projects: [project('ios'), project('android')], testTimeout: 180_000 };
