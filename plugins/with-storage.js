const { withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const SIZE_MB = 1024;

/** As installed, AsyncStorage stops at 6 MB on Android and is left out of device backups on iOS. */
module.exports = function withStorage(config) {
  const roomy = withGradleProperties(config, (android) => {
    android.modResults = [
      ...android.modResults.filter((item) => item.key !== SIZE_PROPERTY),
      { type: 'property', key: SIZE_PROPERTY, value: String(SIZE_MB) },
    ];
    return android;
  });
  return withInfoPlist(roomy, (ios) => {
    ios.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return ios;
  });
};
