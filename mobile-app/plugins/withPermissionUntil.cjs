const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares a permission on older versions of Android only, whatever range a library asks for. */
module.exports = (config, { name, lastApiLevel }) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const others = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== name);
    const limit = { 'android:maxSdkVersion': String(lastApiLevel), 'tools:replace': 'android:maxSdkVersion' };
    manifest['uses-permission'] = [...others, { $: { 'android:name': name, ...limit } }];
    return mod;
  });
