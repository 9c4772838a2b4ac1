const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** jschardet's default export condition requires node:zlib. Its `browser` build does not. */
function resolveRequest(context, moduleName, platform) {
  const conditionNames =
    moduleName === 'jschardet'
      ? [...context.unstable_conditionNames, 'browser']
      : context.unstable_conditionNames;
  return context.resolveRequest(
    {...context, unstable_conditionNames: conditionNames},
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {resolver: {resolveRequest}});
