import { readdirSync } from 'node:fs';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { linkedLibraries, pathTo, textOf } from './generated';

const { unquote, getPbxproj, getBuildConfigurationForListIdAndName } = IOSConfig.XcodeUtils;

const APP_GROUP = 'group.app.soak.planner';
const project = getPbxproj(pathTo());

const plistAt = (...path) => plist.parse(textOf(...path));
const namesOf = (references) => references.map(({ comment }) => comment);
const target = (name) => IOSConfig.Target.findNativeTargetByName(project, name)[1];

function releaseSetting(targetName, setting) {
  const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
    configurationListId: target(targetName).buildConfigurationList,
    buildConfiguration: 'Release',
  });
  return unquote(buildSettings[setting]);
}

describe('the app', () => {
  it('embeds the widget and the watch app', () => {
    const phases = Object.values(project.hash.project.objects.PBXCopyFilesBuildPhase);

    expect(phases.flatMap(({ files = [] }) => namesOf(files)).sort()).toEqual([
      'SoakWatch.app in Embed Watch Content',
      'SoakWidget.appex in Embed Foundation Extensions',
    ]);
  });

  it.each([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSRemindersFullAccessUsageDescription',
    'NSRemindersUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])('has its own words for %s', (key) => {
    expect(plistAt('ios/Soak/Info.plist')[key]).toMatch(/^Soak .+\.$/);
  });

  it('has only one usage text besides, and a build phase to strip it', () => {
    const others = Object.entries(plistAt('ios/Soak/Info.plist'))
      .filter(([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Soak'))
      .map(([key]) => key);

    expect(others).toEqual(['NSLocalNetworkUsageDescription']);
    expect(namesOf(target('Soak').buildPhases).join()).toContain('Strip Local Network Keys');
  });

  it('declares that it collects and tracks nothing', () => {
    expect(plistAt('ios/Soak/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("links the watch's library", () => {
    expect(linkedLibraries('ios')).toContain('react-native-watch-connectivity');
  });

  it("is the watch app's companion", () => {
    expect(releaseSetting('SoakWatch', 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier')).toBe(
      'app.soak.planner',
    );
  });
});

describe('the app group', () => {
  it.each(['Soak', 'SoakWidget'])('is the only entitlement of %s', (name) => {
    expect(plistAt('ios', releaseSetting(name, 'CODE_SIGN_ENTITLEMENTS'))).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  it.each(['src/services/glance/phoneGlance.ios.ts', 'targets/widget/SharedFiles.swift'])(
    'is the one that %s opens',
    (file) => {
      expect(textOf(file).match(/group\.[\w.]+/g)).toEqual([APP_GROUP]);
    },
  );
});

describe.each([
  { name: 'SoakWidget', folder: 'widget', bundleId: 'app.soak.planner.widget' },
  { name: 'SoakWatch', folder: 'watch', bundleId: 'app.soak.planner.watchkitapp' },
])('$name', ({ name, folder, bundleId }) => {
  it("has a bundle id under the app's", () => {
    expect(releaseSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(bundleId);
  });

  it('is built from its own folder and the shared one', () => {
    expect(namesOf(target(name).fileSystemSynchronizedGroups)).toEqual([folder, '_shared']);
  });

  it('has the fonts that it lists', () => {
    const fonts = readdirSync(pathTo('targets', folder)).filter((file) => file.endsWith('.ttf'));

    expect(fonts).toEqual(plistAt('targets', folder, 'Info.plist').UIAppFonts);
  });

  it('has every colour and picture that the views name', () => {
    const swift = textOf('targets/_shared/Look.swift') + textOf('targets/_shared/DayViews.swift');
    const named = swift.match(/(?<=Color\("|Image\(decorative: ")\w+/g);
    const assets = readdirSync(pathTo('targets', folder, 'Assets.xcassets'));

    expect(assets.map((asset) => asset.split('.')[0])).toEqual(expect.arrayContaining(named));
  });
});
