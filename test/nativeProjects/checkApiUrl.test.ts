import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

let envFilePath: string;

function runBuildPhase(configuration: 'Debug' | 'Release') {
  return spawnSync(path.join(IOS_DIRECTORY, 'scripts/check-api-url.sh'), {
    encoding: 'utf8',
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      ENVFILE: envFilePath,
      SRCROOT: IOS_DIRECTORY,
    },
  });
}

beforeEach(() => {
  envFilePath = path.join(mkdtempSync(path.join(tmpdir(), 'twoyes-')), '.env');
});

afterEach(() => {
  rmSync(path.dirname(envFilePath), { recursive: true });
});

it.each([
  ['Debug', 'API_URL=http://localhost:8000'],
  ['Release', 'API_URL=https://example.com/api'],
  ['Release', 'API_URL="https://example.com/api"'],
] as const)('passes a %s build with %s', (configuration, envFileContent) => {
  writeFileSync(envFilePath, envFileContent);

  expect(runBuildPhase(configuration).status).toBe(0);
});

it('fails a build without an env file', () => {
  expect(runBuildPhase('Debug')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('API_URL is not set'),
  });
});

it('fails a release build with a cleartext API_URL', () => {
  writeFileSync(envFilePath, 'API_URL=http://localhost:8000');

  expect(runBuildPhase('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('requires an https API_URL'),
  });
});
