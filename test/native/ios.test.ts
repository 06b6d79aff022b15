import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

const readText = name => readFileSync(`ios/Curbnote/${name}`, 'utf8');
const info = plist.parse(readText('Info.plist'));
const project = xcode
  .project('ios/Curbnote.xcodeproj/project.pbxproj')
  .parseSync();

function listResourcePaths() {
  return project.pbxResourcesBuildPhaseObj().files.map(({ value }) => {
    const { path } =
      project.pbxFileReferenceSection()[
        project.pbxBuildFileSection()[value].fileRef
      ];
    return join('ios', path.replaceAll('"', ''));
  });
}

test.each([
  'Camera',
  'FaceID',
  'LocationWhenInUse',
  'Microphone',
  'PhotoLibrary',
  'SpeechRecognition',
])('the %s usage string is a sentence', name => {
  expect(info[`NS${name}UsageDescription`]).toMatch(/\w+ \w+.*\.$/);
});

test('background modes cover tracking and sync', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch', 'location'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('the scene manifest names a class that exists', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(readText('AppDelegate.swift')).toContain(
    `class ${scene.UISceneDelegateClassName.split('.')[1]}:`,
  );
});

test('the Podfile raises the deployment target of resource bundles', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
    /resource_bundle_targets.*\n.*IPHONEOS_DEPLOYMENT_TARGET/,
  );
});

test('invite links open the app', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['curbnote']);
});

test('plain HTTP is refused outside the local network', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the fonts and the privacy manifest are bundled', () => {
  const expectedPaths = [
    ...info.UIAppFonts.map(font => `src/assets/fonts/${font}`),
    'ios/Curbnote/PrivacyInfo.xcprivacy',
  ];

  expect(listResourcePaths().filter(existsSync)).toEqual(
    expect.arrayContaining(expectedPaths),
  );
});

test('the privacy manifest declares health data and no tracking', () => {
  expect(plist.parse(readText('PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
      }),
    ]),
  });
});
