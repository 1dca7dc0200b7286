// Checks what can be checked of the phone app without a platform SDK: the config plugins run
// and give what the app depends on, and both Hermes bundles compile.
import assert from 'node:assert/strict';

import { expo } from './expo.mjs';

const { ios, android } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal
  .modResults;
const [application] = android.manifest.manifest.application;
const attributes = (elements) => elements.map((element) => element.$);
const permissions = attributes(android.manifest.manifest['uses-permission'])
  .filter((permission) => permission['tools:node'] !== 'remove')
  .map((permission) => permission['android:name'].replace('android.permission.', ''));

assert.equal(application.$['android:allowBackup'], 'false');
assert.ok(permissions.includes('CAMERA'));
assert.ok(permissions.includes('FOREGROUND_SERVICE_SPECIAL_USE'));
assert.ok(!permissions.some((name) => /EXTERNAL_STORAGE|RECORD_AUDIO|LOCATION/.test(name)));
assert.ok(
  attributes(application.service).some((s) => s['android:foregroundServiceType'] === 'specialUse'),
);
assert.equal(
  attributes(application['meta-data']).find(
    (item) => item['android:name'] === 'firebase_messaging_auto_init_enabled',
  )['android:value'],
  'false',
);
assert.equal(ios.entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
assert.ok(!ios.infoPlist.UIBackgroundModes?.includes('audio'));
console.log('The config plugins ran');

const platforms = ['--platform', 'ios', '--platform', 'android'];
const report = expo('export', ...platforms, '--output-dir', '.cache/native');
console.log(report.match(/^.*\.hbc.*$/gm).join('\n'));
