const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Room for two copies of the largest backup, since a restore is written beside the old diary. */
const STORAGE_MB = '400';

/**
 * Raises AsyncStorage's 6 MB cap on Android.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MB,
    );
    return gradle;
  });
