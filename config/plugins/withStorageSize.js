const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android gives AsyncStorage 6 MB in all, unless this Gradle property raises it. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
