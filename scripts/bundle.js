// Builds the release bundles of both platforms and compiles them to Hermes bytecode. This needs
// no platform SDK, and it fails on imports and syntax that only the browser preview accepts.
const { execFileSync } = require('node:child_process');
const { mkdirSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 4_000_000;
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
// The flags of React Native's Android release build.
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];

function formatSize(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const options = [
    '--dev=false',
    // Metro's cache outlives a change to babel.config.js.
    '--reset-cache',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync('react-native', ['bundle', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return bundlePath;
}

function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBundle(bundlePath)).size;
  console.log(
    `${platform}: ${formatSize(bundleBytes)} of JavaScript, ${formatSize(bytecodeBytes)} of bytecode`,
  );
  if (Math.max(bundleBytes, bytecodeBytes) > MAX_BUNDLE_BYTES) {
    console.error(`The ${platform} bundle exceeds the limit of ${formatSize(MAX_BUNDLE_BYTES)}.`);
    process.exitCode = 1;
  }
}
