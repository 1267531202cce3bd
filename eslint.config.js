const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const importBoundaries = require('./eslint/importBoundaries');
const phoneRuntime = require('./eslint/phoneRuntime');

const WEB_BRANCH = {
  selector: [
    'BinaryExpression[left.property.name="OS"][right.value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
  ].join(),
  message: 'The app has no web branch. Put the difference behind a service.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Define colours in src/libs/theme.',
};

const UNTRANSLATED_TEXT = {
  selector: [
    'JSXText[value=/[a-z]/i]',
    'JSXAttribute[name.name=/^(aria-label|accessibilityHint|label|placeholder|title)$/] > Literal[value=/[a-z]/i]',
  ].join(),
  message: 'Text that users see comes from useTranslation().',
};

module.exports = [
  {
    ignores: ['android', 'build', 'coverage', 'ios', 'server', 'test-results', '**/*.generated.ts'],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      curly: 'error',
      'import/no-duplicates': 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...importBoundaries,
  phoneRuntime,
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL, UNTRANSLATED_TEXT] },
  },
  {
    files: ['src/libs/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] },
  },
  {
    files: ['scripts/**'],
    rules: { 'no-console': 'off' },
  },
];
