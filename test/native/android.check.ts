import { existsSync, readdirSync } from 'node:fs';
import { AndroidConfig } from 'expo/config-plugins';
import { linkedLibraries, pathTo, textOf } from './generated';

const MAIN = 'android/app/src/main';
const WIDGET_LIBRARY = 'node_modules/react-native-android-widget/android/src/main';

async function manifestAt(...path) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(pathTo(...path));
  return manifest;
}

async function application() {
  return (await manifestAt(MAIN, 'AndroidManifest.xml')).application[0];
}

/** What the app's own manifests ask for once a build type's is laid over the main one. */
async function permissionsOf(buildType) {
  const permissions = new Set();
  for (const sourceSet of ['main', buildType]) {
    const manifest = await manifestAt('android/app/src', sourceSet, 'AndroidManifest.xml');
    for (const { $: entry } of manifest['uses-permission']) {
      const name = entry['android:name'].replace('android.permission.', '');
      if (entry['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

describe('the app', () => {
  it('asks in a release only for what alerts, speech and haptics need', async () => {
    expect(await permissionsOf('release')).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('can still reach Metro in a debug build', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  it('stays out of cloud backups', async () => {
    expect((await application()).$['android:allowBackup']).toBe('false');
  });

  it('has the icon that alerts name', () => {
    expect(readdirSync(pathTo(MAIN, 'res/drawable-xxxhdpi'))).toContain('notification_icon.png');
  });

  it("points Gradle at Notifee's core library", () => {
    const [, repositories] = textOf('android/gradle.properties').match(/extraMavenRepos=(.*)/);
    const [{ url }] = JSON.parse(repositories);

    expect(existsSync(pathTo('android/app', url, 'app/notifee/core'))).toBe(true);
  });

  it("links the widget's library but not the watch's", () => {
    const libraries = linkedLibraries('android');

    expect(libraries).toContain('react-native-android-widget');
    expect(libraries).not.toContain('react-native-watch-connectivity');
  });
});

describe('the widget', () => {
  it('has a receiver that no other app can call', async () => {
    expect((await application()).receiver).toMatchObject([
      { $: { 'android:name': '.widget.Today', 'android:exported': 'false' } },
    ]);
  });

  it('is redrawn every half hour, so that it turns to a new day', () => {
    expect(textOf(MAIN, 'res/xml/widgetprovider_today.xml')).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  it('has its fonts', () => {
    expect(readdirSync(pathTo(MAIN, 'assets/fonts'))).toEqual([
      'Manrope_500Medium.ttf',
      'Manrope_600SemiBold.ttf',
      'Manrope_700Bold.ttf',
    ]);
  });

  it('has a library whose image provider is closed to other apps', async () => {
    const manifest = await manifestAt(WIDGET_LIBRARY, 'AndroidManifestNew.xml');

    expect(manifest.application[0].provider).toMatchObject([
      { $: { 'android:exported': 'false' } },
    ]);
  });

  it('has a library that draws without that provider', () => {
    const source = textOf(WIDGET_LIBRARY, 'java/com/reactnativeandroidwidget/RNWidget.java');

    expect(source.match(/RNWidgetImageProvider\.\w+/g)).toBeNull();
  });
});
