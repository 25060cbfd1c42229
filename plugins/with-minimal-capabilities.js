const fs = require('node:fs/promises');
const path = require('node:path');

const {
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * expo-notifications and expo-widgets both add the entitlement. Local notifications do not need it.
 * @type {ConfigPlugin}
 */
const removePushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * expo-widgets declares Live Activities for every app.
 * @type {ConfigPlugin}
 */
const removeLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

/**
 * `android.blockedPermissions` would also apply to debug builds, which must reach Metro.
 * @type {ConfigPlugin}
 */
const removeReleaseInternetPermission = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

/**
 * Removes the capabilities that libraries add and the app does not use. Mods run in reverse order,
 * so this plugin must be the first in app.json.
 * @type {ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [
    removePushEntitlement,
    removeLiveActivities,
    removeReleaseInternetPermission,
  ]);
