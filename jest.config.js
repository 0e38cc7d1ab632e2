const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'rn-swipe-button',
  'uuid',
  'standard-navigation',
  'color[^/]*',
];

const SHARED_CONFIG = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  transform: {
    // Jest runs CommonJS, so the import() of a lazy screen becomes a require().
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '^.+\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

/** `platform` selects React Native's .android.js or .ios.js modules, and so `Platform.OS`. */
function createProject(platform, testPattern) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: [testPattern],
  };
}

module.exports = {
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', '**/*.platform.test.{ts,tsx}'),
  ],
  // The first render of a test file transforms every module that it reaches.
  testTimeout: 120_000,
};
