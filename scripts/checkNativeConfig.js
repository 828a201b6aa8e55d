// Verifies the Android manifest and the Info.plist that app.config.js generates.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { test } = require('node:test');

const config = JSON.parse(execSync('npx expo config --type introspect --json'));
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;
const applicationAttributes = manifest.application[0].$;

test('Android refuses cleartext traffic', () => {
  assert.equal(applicationAttributes['android:usesCleartextTraffic'], 'false');
});

test('Android backs up no app data', () => {
  assert.equal(applicationAttributes['android:allowBackup'], 'false');
});

test('Android requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('iOS refuses cleartext traffic', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
  });
});

test('iOS describes only the permissions that the app uses', () => {
  const keys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    // Added by expo-dev-client, whose build phase removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
