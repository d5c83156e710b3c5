const { cp: copyFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_SOURCE_PATH = path.join(__dirname, 'dataExtractionRules.xml');
const RULES_RESOURCE_PATH = 'app/src/main/res/xml/data_extraction_rules.xml';

function referToRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function copyRules(config) {
  await copyFile(RULES_SOURCE_PATH, path.join(config.modRequest.platformProjectRoot, RULES_RESOURCE_PATH));
  return config;
}

/** From Android 12, allowBackup="false" still lets a new phone copy the app's files. These rules stop that. */
module.exports = function withoutAndroidDataTransfer(config) {
  return withDangerousMod(withAndroidManifest(config, referToRules), ['android', copyRules]);
};
