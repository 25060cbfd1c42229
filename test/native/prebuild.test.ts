import { cpSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_ROOT, runExecutable } from './project';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

let projectDirectory: string;

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

// Prebuild writes ios/ and android/ and can edit package.json, so it runs on a copy.
beforeAll(() => {
  projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExecutable('expo', ['prebuild', '--no-install', '--platform', 'all'], {
    cwd: projectDirectory,
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  it.each([
    ['HomeScreenWidget', '[.systemSmall, .systemMedium]'],
    ['LockScreenWidget', '[.accessoryCircular, .accessoryRectangular, .accessoryInline]'],
  ])('declares the families of %s', (widgetName, families) => {
    expect(readProjectFile(`ios/ExpoWidgetsTarget/${widgetName}.swift`)).toContain(
      `.supportedFamilies(${families})`,
    );
  });

  it('puts the widget extension in the App Group', () => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toContain(
      '<string>group.com.spryway.app</string>',
    );
  });

  it('declares no tracking in its privacy manifest', () => {
    expect(readProjectFile('ios/Spryway/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});

describe('the Android project', () => {
  it('sets the minSdkVersion that Health Connect requires', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('removes the INTERNET permission from release builds', () => {
    expect(readProjectFile('android/app/src/release/AndroidManifest.xml')).toContain(
      'android:name="android.permission.INTERNET" tools:node="remove"',
    );
  });

  it.each(['android:resizeMode="horizontal|vertical"', 'android:updatePeriodMillis="3600000"'])(
    'declares the widget with %s',
    (attribute) => {
      expect(
        readProjectFile('android/app/src/main/res/xml/widgetprovider_homescreenwidget.xml'),
      ).toContain(attribute);
    },
  );

  it('contains the fonts of the widget', () => {
    expect(readdirSync(path.join(projectDirectory, 'android/app/src/main/assets/fonts'))).toEqual([
      'Figtree_600SemiBold.ttf',
      'Outfit_600SemiBold.ttf',
    ]);
  });
});
