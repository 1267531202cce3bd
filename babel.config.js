const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module instead of importing them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [
    // The Intl.PluralRules polyfill uses static class blocks, which the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
