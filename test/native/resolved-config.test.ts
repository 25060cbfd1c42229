import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExecutable } from './project';

interface ManifestElement {
  $: Record<string, string>;
}

const config = JSON.parse(runExecutable('expo', ['config', '--type', 'introspect', '--json']));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

function listNames(elements: ManifestElement[]) {
  return elements.map(({ $ }) => $['android:name']).sort();
}

function listPermissions({ isRemoved }: { isRemoved: boolean }) {
  const elements: ManifestElement[] = manifest['uses-permission'];
  return listNames(elements.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved));
}

function findLinkedModule(platform: 'apple' | 'android', name: string) {
  const output = runExecutable('expo-modules-autolinking', [
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === name);
}

describe('iOS', () => {
  it('has only the HealthKit and App Group entitlements', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.security.application-groups': ['group.com.spryway.app'],
    });
  });

  it('has usage descriptions only for Health and for saving an image', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'NSSupportsLiveActivities'])(
    'does not declare %s',
    (key) => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );

  it('keeps an iPhone in portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('allows all four orientations on an iPad', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('links the subscriber that excludes the database from backups', () => {
    expect(findLinkedModule('apple', 'spryway-privacy').appDelegateSubscribers).toEqual([
      'BackupExclusionSubscriber',
    ]);
  });
});

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'android.permission.health.READ_FLOORS_CLIMBED',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_SPEED',
      'android.permission.health.READ_STEPS',
    ]);
  });

  it.each([
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('prevents a library from adding %s', (permission) => {
    expect(listPermissions({ isRemoved: true })).toContain(permission);
  });

  it('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  // From Android 12, allowBackup does not cover device transfer.
  it('limits device transfer to shared preferences', () => {
    const resourceName = application.$['android:dataExtractionRules'].replace('@', '');
    const rulesPath = `node_modules/expo-secure-store/android/src/main/res/${resourceName}.xml`;
    const [, transferRules] = readFileSync(path.join(PROJECT_ROOT, rulesPath), 'utf8').split(
      /<\/?device-transfer>/,
    );
    expect(transferRules.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
  });

  it('links the package that routes the rationale intents', () => {
    expect(findLinkedModule('android', 'spryway-privacy').projects[0].packages).toEqual([
      'com.spryway.privacy.SprywayPrivacyPackage',
    ]);
  });

  it.each([
    ['activity', 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'],
    ['activity-alias', 'android.intent.action.VIEW_PERMISSION_USAGE'],
  ])('has an %s that receives %s', (elementName, actionName) => {
    const actions = application[elementName][0]['intent-filter'].flatMap(({ action }) => action);
    expect(listNames(actions)).toContain(actionName);
  });

  it('does not link expo-widgets, whose WorkManager classes conflict with the Android widget library', () => {
    expect(findLinkedModule('android', 'expo-widgets')).toBeUndefined();
  });
});

it('keeps the Android activity when the text size changes', () => {
  expect(application.activity[0].$['android:configChanges'].split('|')).toContain('fontScale');
});

it('links the Magic Tap module on iOS', () => {
  expect(JSON.stringify(findLinkedModule('apple', 'spryway-magic-tap'))).toContain(
    'SprywayMagicTapModule',
  );
});
