/** From the top down. A directory may import only from later rows and from itself. */
const LAYERS = [
  ['navigation'],
  ['page'],
  ['component'],
  ['store'],
  ['importer', 'exporter', 'storage', 'design-system', 'i18n'],
  ['service'],
  ['domain'],
];
const PAGES = require('node:fs').readdirSync(`${__dirname}/src/page`);
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-html-to-pdf',
  'react-native-iap',
  'react-native-localize',
  'react-native-share',
];

const toPath = directory => `./src/${directory}`;
const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  layer.map(directory => ({
    target: toPath(directory),
    from: LAYERS.slice(0, index + 2)
      .flat()
      .filter(other => other !== directory)
      .map(toPath),
  })),
);
const pageZones = PAGES.map(page => ({
  target: `./src/page/${page}`,
  from: './src/page',
  except: [`./${page}`],
}));
const entryPointZones = [
  {target: './src', from: ['./dev', './test', './scripts']},
  {target: [...LAYERS.flat(), 'App.tsx'].map(toPath), from: './src/native'},
  {target: './src/native', from: LAYERS.slice(0, -2).flat().map(toPath)},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'i18next'],
  ignorePatterns: ['build/', 'generated/', 'android/', 'ios/'],
  settings: {'import/resolver': {typescript: true}, 'import/ignore': ['node_modules']},
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-bitwise': 'off',
    'no-void': 'off',
    // Allows `const Row = memo(function Row() {})`, which names the component in stack traces.
    '@typescript-eslint/no-shadow': ['error', {ignoreOnInitialization: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {zones: [...layerZones, ...pageZones, ...entryPointZones]},
        ],
        'i18next/no-literal-string': 'error',
        // Logs could leak document text.
        'no-console': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {'no-restricted-imports': ['error', {patterns: DEVICE_LIBRARIES}]},
    },
    {
      files: ['src/{domain,importer,exporter,storage}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [...DEVICE_LIBRARIES, 'react', 'react-*', '@react-*']},
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**', '*.config.js'],
      env: {browser: true, node: true, es2022: true},
    },
    {
      files: ['test/**'],
      rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}]},
    },
  ],
};
