const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

// Only what is named goes. So the sign-in token stays behind, and so does the spare copy of the
// database, which would take half of the 25 MB that Android backs up.
const KEPT = '<include domain="database" path="."/><include domain="file" path="logos"/>';

/** By the manifest's attribute: the first is read up to Android 11, and the second from 12. */
const RULES = {
  'android:fullBackupContent': {
    name: 'backup_rules',
    xml: `<full-backup-content>${KEPT}</full-backup-content>`,
  },
  'android:dataExtractionRules': {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${KEPT}</cloud-backup><device-transfer>${KEPT}</device-transfer></data-extraction-rules>`,
  },
};

function writeRules(android) {
  const folder = join(android.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of Object.values(RULES))
    writeFileSync(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  return android;
}

/** Puts projects and logos in Android's backup and its transfer to a new phone. expo-secure-store's rules leave them out. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    for (const [attribute, { name }] of Object.entries(RULES)) application.$[attribute] = `@xml/${name}`;
    return android;
  });
};
