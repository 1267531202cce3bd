module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The Intl.PluralRules polyfill uses static class blocks, which the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
