import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';

function parsePlistFile(fileName: string) {
  return parse(readFileSync(path.join(__dirname, '../../ios/Twoyes', fileName), 'utf8'));
}

const infoPlist = parsePlistFile('Info.plist');

it('has usage descriptions only for the documented permissions', () => {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('has no exception for cleartext HTTP', () => {
  expect(infoPlist).toHaveProperty('NSAppTransportSecurity', {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it('keeps stored photos and exports out of the Files app', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

it('opens twoyes:// links', () => {
  expect(infoPlist).toMatchObject({ CFBundleURLTypes: [{ CFBundleURLSchemes: ['twoyes'] }] });
});

it('declares no tracking in the privacy manifest', () => {
  expect(parsePlistFile('PrivacyInfo.xcprivacy')).toHaveProperty('NSPrivacyTracking', false);
});
