const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Under a right-to-left system language, Android would mirror the keys and sliders but not the touches on them.
 * iOS mirrors only an app that has such a localization.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
