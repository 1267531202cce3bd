const { readdirSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');

// Packages that fail at import without their native module.
const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];

const layerZones = [
  {
    target: 'src/screens',
    from: 'src/navigation',
    except: ['./types.ts'],
    message: 'A screen imports only the route types from navigation.',
  },
  {
    target: ['src/components', 'src/libs'],
    from: ['src/navigation', 'src/screens'],
    message: 'Components and libs do not depend on screens or navigation.',
  },
  {
    target: 'src/components',
    from: [
      'src/libs/cache',
      'src/libs/queries',
      'src/libs/queue',
      'src/libs/session',
      'node_modules/@tanstack',
      'node_modules/@react-navigation',
    ],
    message: 'A shared component receives data and navigation callbacks as props.',
  },
  {
    target: 'src/services',
    from: 'src',
    except: ['./services', './types'],
    message: 'Services depend only on other services and on types.',
  },
  {
    target: 'src/types',
    from: 'src',
    except: ['./types'],
    message: 'Types depend only on other types.',
  },
];

const screenZones = readdirSync(path.join(PROJECT_ROOT, 'src/screens')).map(screenName => ({
  target: `src/screens/${screenName}`,
  from: 'src/screens',
  except: [`./${screenName}`],
  message: 'Move code that two screens share to src/components or src/libs.',
}));

const nativeZone = {
  target: ['src/*', 'src/services/*', 'src/!(services)/**'],
  from: 'src/services/native',
  message: 'Only index.js imports the native services. Use useServices().',
};

const developmentZone = {
  target: 'src',
  from: ['dev', 'e2e', 'scripts'],
  message: 'The app must build without the development tools.',
};

const testZone = {
  target: 'src/**/!(*.test).{ts,tsx}',
  from: 'test',
  message: 'Only tests import test helpers.',
};

module.exports = [
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: PROJECT_ROOT,
          zones: [...layerZones, ...screenZones, nativeZone, developmentZone, testZone],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['AppState', 'Clipboard', 'Linking', 'Share'],
              message: 'Use the equivalent service from useServices().',
            },
          ],
          patterns: [
            { group: NATIVE_PACKAGES, message: 'Native modules belong in src/services/native.' },
          ],
        },
      ],
    },
  },
];
