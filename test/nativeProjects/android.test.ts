import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';

interface PermissionElement {
  name: string;
  node?: 'remove';
}

const PROJECT_ROOT = path.join(__dirname, '../..');
const MAIN_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/src/main');
const MANIFEST_PATH = path.join(MAIN_DIRECTORY, 'AndroidManifest.xml');

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: tagName => tagName === 'uses-permission',
  removeNSPrefix: true,
});

function parseXmlFile(filePath: string) {
  return parser.parse(readFileSync(filePath));
}

/** Applies the manifest merger's rule to the manifests of the app and its npm dependencies. */
function getMergedPermissions() {
  const libraryManifestPaths = Object.keys(dependencies)
    .map(name =>
      path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const elements: PermissionElement[] = [...libraryManifestPaths, MANIFEST_PATH].flatMap(
    manifestPath => parseXmlFile(manifestPath).manifest['uses-permission'] ?? [],
  );
  const elementsByName = new Map(elements.map(element => [element.name, element]));
  return [...elementsByName.values()]
    .filter(element => element.node !== 'remove')
    .map(element => element.name)
    .sort();
}

const { application } = parseXmlFile(MANIFEST_PATH).manifest;

it('has only the documented permissions, including those that libraries declare', () => {
  expect(getMergedPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

it('disables backups', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])('excludes all internal storage from %s', section => {
  const rules = parseXmlFile(path.join(MAIN_DIRECTORY, 'res/xml/data_extraction_rules.xml'));

  expect(rules['data-extraction-rules'][section].exclude).toEqual([
    { domain: 'root', path: '.' },
    { domain: 'file', path: '.' },
    { domain: 'database', path: '.' },
    { domain: 'sharedpref', path: '.' },
  ]);
});

it('takes the cleartext HTTP setting from the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

it('exposes only the exports directory to the share sheet', () => {
  const { paths } = parseXmlFile(path.join(MAIN_DIRECTORY, 'res/xml/shared_file_paths.xml'));

  expect(paths).toEqual({ 'files-path': { name: 'exports', path: 'storage/exports/' } });
});

it('opens twoyes:// links', () => {
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: 'twoyes' } }),
  );
});
