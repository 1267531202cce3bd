const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module instead of importing them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
