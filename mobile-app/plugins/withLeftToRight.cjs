const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

/** The app is in English, so it is not mirrored on a phone that is set to Arabic or Hebrew. */
module.exports = (config) =>
  withAndroidManifest(withPlugins(config, [['expo-localization', { supportsRTL: false }]]), (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
