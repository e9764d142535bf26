// Checks the native settings that `expo prebuild` would write, which no test of the app can see.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withBackupRules from '../plugins/with-backup-rules.js';

const introspect = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
const { android, ios } = JSON.parse(execFileSync(process.execPath, introspect))._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
assert.deepEqual(
  asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort(),
  // Up to Android 12, the photo picker asks for both storage permissions.
  ['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
);
assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ['NSPhotoLibraryUsageDescription'],
);

assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '1024');
assert.equal(application['android:allowBackup'], 'true');

// Introspection writes no files, so the rules that the manifest names are written here.
const root = mkdtempSync(join(tmpdir(), 'backup-rules-'));
try {
  await withBackupRules({}).mods.android.dangerous({ modRequest: { platformProjectRoot: root } });
  for (const [attribute, section] of [
    ['android:fullBackupContent', 'full-backup-content'],
    ['android:dataExtractionRules', 'cloud-backup'],
    ['android:dataExtractionRules', 'device-transfer'],
  ]) {
    const xml = readFileSync(
      join(root, 'app/src/main/res', `${application[attribute].slice(1)}.xml`),
      'utf8',
    );
    const included = xml.split(section)[1].matchAll(/<include domain="(.*?)" path="(.*?)"/g);
    assert.deepEqual(
      Array.from(included, ([, domain, path]) => `${domain}/${path}`),
      ['database/.', 'file/logos'],
    );
  }
} finally {
  rmSync(root, { recursive: true });
}
console.log('Permissions, storage settings and backup rules are as intended.');
