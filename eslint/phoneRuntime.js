// Forbids APIs that work in Jest and in the browser preview but fail on a phone.

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const BROWSER_ONLY = 'The app runs on phones; browser code belongs in dev/.';
const NONSTANDARD_URL =
  "React Native's implementation is incomplete. Use react-native-url-polyfill.";

function restrictGlobals(names, message) {
  return names.map(name => ({ name, message }));
}

function restrictProperties(object, properties) {
  return properties.map(property => ({ object, property, message: MISSING_IN_HERMES }));
}

module.exports = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...restrictGlobals(
        ['Buffer', 'crypto', 'process', 'structuredClone', 'TextDecoder'],
        MISSING_IN_HERMES,
      ),
      ...restrictGlobals(
        [
          'document',
          'indexedDB',
          'localStorage',
          'location',
          'navigator',
          'sessionStorage',
          'window',
        ],
        BROWSER_ONLY,
      ),
      ...restrictGlobals(['URL', 'URLSearchParams'], NONSTANDARD_URL),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: MISSING_IN_HERMES },
      { property: 'formatToParts', message: 'Hermes does not implement it for numbers on iOS.' },
      ...restrictProperties('Object', ['groupBy']),
      ...restrictProperties('Map', ['groupBy']),
      ...restrictProperties('Intl', [
        'DisplayNames',
        'DurationFormat',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
        'supportedValuesOf',
      ]),
    ],
  },
};
