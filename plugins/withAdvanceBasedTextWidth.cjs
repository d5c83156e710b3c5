const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

function disableBoundsForWidth(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'android:useBoundsForWidth',
    value: 'false',
    targetApi: '35',
  });
  return config;
}

/**
 * Android 15 wraps text by its glyphs' bounds, while React Native measures their advances. The difference can drop a
 * line's last word, which in Bangla may be the negation.
 */
module.exports = function withAdvanceBasedTextWidth(config) {
  return withAndroidStyles(config, disableBoundsForWidth);
};
