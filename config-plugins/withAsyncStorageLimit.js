const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is less than the snapshots of a few plugins with thousands of parameters.
const MAX_DATABASE_MEGABYTES = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_MEGABYTES),
    );
    return gradleConfig;
  });
};
