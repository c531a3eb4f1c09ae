/** The app's real JavaScript and its libraries', on one platform, over faked native modules. */
const phone = platform => ({
  displayName: platform,
  testMatch: [
    `<rootDir>/test/phone/*.test.{ts,tsx}`,
    `<rootDir>/test/phone/${platform}/*.test.{ts,tsx}`,
  ],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  // The source that Metro takes, in place of the package's CommonJS build.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@[^/]+/)?[^/]*react-native|@react-navigation|@gorhom|@shopify|@exodus|uuid)',
    'node_modules/.*/lib/commonjs/.*\\.js$',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/phone/device/setup.ts'],
});

/** All that can be checked of a release without the platforms' SDKs. */
const release = { displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] };

module.exports = { projects: [phone('ios'), phone('android'), release], testTimeout: 600_000 };
