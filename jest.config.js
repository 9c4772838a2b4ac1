/** Directories whose code imports neither React nor React Native. */
const LOGIC_DIRECTORIES = ['domain', 'importer', 'exporter', 'storage', 'scripts'].map(
  name => `<rootDir>/test/${name}/`,
);

const sharedConfig = {
  // Many dependencies publish only ES modules or untranspiled React Native source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@legendapp|@dr.pogodin|@sayem314|@exodus|pdfjs-dist|marked|htmlparser2|dom|entities|uuid|iconv-lite|immer|standard-navigation))',
  ],
  transform: {
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf|otf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
};

module.exports = {
  // With a cold cache, the first test that loads pdf.js also waits for Babel to transform it.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: LOGIC_DIRECTORIES.map(directory => `${directory}**/*.test.ts`),
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupAppTests.tsx'],
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: LOGIC_DIRECTORIES,
    },
  ],
};
