// Builds the phone bundles and the server binary into dist/, and verifies what they contain.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MAX_ANDROID_BYTECODE_BYTES = 5_200_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|testkit|e2e)\//;

function runCommand(command, ...commandArguments) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function verifyBundle(platform) {
  const { fileMetadata } = JSON.parse(
    fs.readFileSync('dist/app/metadata.json'),
  );
  const bundlePath = path.join('dist/app', fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  assert.ok(
    sources.includes('/src/App.jsx'),
    `${platform} source map does not list /src/App.jsx`,
  );
  assert.deepEqual(
    sources.filter(source => DEV_SOURCE_PATTERN.test(source)),
    [],
    `${platform} bundle contains dev code`,
  );

  const { size } = fs.statSync(bundlePath);
  console.log(`${bundlePath}: ${size} bytes`);
  return size;
}

function buildApp() {
  // Metro's cache does not notice a change of EXPO_PUBLIC_API_URL.
  runCommand(
    'npx',
    'expo',
    'export',
    '--clear',
    '--source-maps',
    '--output-dir',
    'dist/app',
  );
  verifyBundle('ios');
  const androidSize = verifyBundle('android');
  assert.ok(
    androidSize <= MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode has ${androidSize} bytes, expected at most ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
}

function buildServer() {
  runCommand(
    'go',
    '-C',
    'server',
    'build',
    '-trimpath',
    '-o',
    '../dist/lontar',
    './cmd/lontar',
  );
  const binary = fs.readFileSync('dist/lontar');
  assert.ok(
    binary.includes('lontar/server/internal/'),
    'dist/lontar holds no package paths',
  );
  assert.ok(
    !binary.includes('lontar/server/dev'),
    'dist/lontar contains dev code',
  );
  console.log(`dist/lontar: ${binary.length} bytes`);
}

buildApp();
buildServer();
