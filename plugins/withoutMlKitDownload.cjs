const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function removeMlKitMetadata(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const name = 'com.google.mlkit.vision.DEPENDENCIES';
  const otherItems = (application['meta-data'] ?? []).filter((item) => item.$['android:name'] !== name);
  application['meta-data'] = [...otherItems, { $: { 'android:name': name, 'tools:node': 'remove' } }];
  return config;
}

/** Even with its scanner off, expo-camera's manifest asks Google Play to download ML Kit's barcode module. */
module.exports = function withoutMlKitDownload(config) {
  return withAndroidManifest(config, removeMlKitMetadata);
};
