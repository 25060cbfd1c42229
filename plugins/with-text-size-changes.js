const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps the Android activity when the text or display size changes. Recreating it would clear open
 * forms, and shut expo-speech down until the process restarts.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set(attributes['android:configChanges']?.split('|'))
      .add('fontScale')
      .add('density');
    attributes['android:configChanges'] = [...changes].join('|');
    return mod;
  });
