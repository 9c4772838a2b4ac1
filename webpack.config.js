const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');
const {previewRoutes} = require('./dev/server/previewRoutes');

/** Packages that publish untranspiled source, or that need a plugin from babel.config.js. */
const TRANSPILED_PACKAGES =
  /node_modules[\\/](react-native-(reanimated|worklets|gesture-handler)|@react-native-vector-icons|@react-native-community|pdfjs-dist)[\\/]/;

/** The browser preview. `--env noReload` keeps file changes from reloading the page. */
module.exports = (env, {mode = 'development'}) => ({
  mode,
  entry: './dev/browser/index.tsx',
  output: {path: path.join(__dirname, 'build/preview'), publicPath: '/'},
  devtool: mode === 'development' && 'cheap-source-map',
  cache: {
    type: 'filesystem',
    buildDependencies: {
      config: [__filename, path.join(__dirname, 'babel.config.js')],
      // webpack otherwise assumes that a package changes only with its version.
      patches: [path.join(__dirname, 'patches/')],
    },
  },
  performance: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      // React Native packages mix `import` and `require`, and omit file extensions.
      {test: /\.m?js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
      {
        test: /\.(m?js|tsx?)$/,
        include: [path.join(__dirname, 'src'), path.join(__dirname, 'dev'), TRANSPILED_PACKAGES],
        exclude: /generated/,
        loader: 'babel-loader',
      },
      {test: /\.(ttf|otf|png)$/, type: 'asset/resource'},
    ],
  },
  // These modules require optional packages inside try blocks.
  ignoreWarnings: [{module: /MaterialCommunityIcon|@react-native-vector-icons[\\/]common/}],
  plugins: [
    new HtmlWebpackPlugin({template: 'dev/browser/index.html'}),
    new DefinePlugin({__DEV__: mode === 'development', 'process.env.JEST_WORKER_ID': undefined}),
  ],
  devServer: {
    host: '127.0.0.1',
    port: process.env.PORT ?? 8080,
    static: false,
    compress: false,
    hot: false,
    ...(env.noReload && {client: false, webSocketServer: false}),
    setupMiddlewares: middlewares => [...middlewares, ...previewRoutes],
    onListening({server}) {
      console.log(`Fovea preview: http://127.0.0.1:${server.address().port}`);
    },
  },
});
