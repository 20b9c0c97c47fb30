const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size limit on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabyteCount }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabyteCount),
    );
    return gradleConfig;
  });
};
