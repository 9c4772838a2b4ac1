module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 uses `export * as`. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Imports only the Paper components in use, instead of evaluating all of them at launch.
  env: {production: {plugins: ['react-native-paper/babel']}},
  overrides: [
    {
      // A function, since Babel rejects a pattern when a caller passes no file name.
      test: fileName => /node_modules[\\/]pdfjs-dist[\\/]/.test(fileName ?? ''),
      plugins: [
        '@babel/plugin-transform-class-static-block',
        './scripts/babel/removeModuleLoading.js',
      ],
    },
  ],
};
