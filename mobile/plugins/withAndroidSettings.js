const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** expo-notifications links Firebase Messaging, which would register with Google at every start. */
function withoutMessagingAutoInit(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });
    const name = 'firebase_messaging_auto_init_enabled';
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });
}

/** AsyncStorage holds 6 MB by default, too little for everything a user has seen. */
function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '50',
    );
    return mod;
  });
}

module.exports = (config) => withLargerStorage(withoutMessagingAutoInit(config));
