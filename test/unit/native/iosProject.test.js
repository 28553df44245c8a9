import plist from 'plist';
import { findFiles, readProjectFile } from './projectFiles';

function readPropertyList(filePath) {
  return plist.parse(readProjectFile(filePath));
}

function readCameraPurpose(language) {
  const source = readProjectFile(`ios/Emberwise/${language}.lproj/InfoPlist.strings`);
  return source.match(/^"NSCameraUsageDescription" = "(.+)";$/m)[1];
}

function getAccessedApiReasons(privacyManifest) {
  return privacyManifest.NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

const infoPlist = readPropertyList('ios/Emberwise/Info.plist');
const privacyManifest = readPropertyList('ios/Emberwise/PrivacyInfo.xcprivacy');
const xcodeProject = readProjectFile('ios/Emberwise.xcodeproj/project.pbxproj');

describe('privacy manifest', () => {
  const libraryManifests = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .flatMap((packageName) => findFiles(`node_modules/${packageName}`, /PrivacyInfo\.xcprivacy$/))
    .map(readPropertyList);

  test('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  });

  test('declares no data collection', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test('no library declares tracking or data collection', () => {
    const collectingManifests = libraryManifests.filter(
      (manifest) => manifest.NSPrivacyTracking || manifest.NSPrivacyCollectedDataTypes?.length > 0,
    );
    expect(collectingManifests).toEqual([]);
  });

  test('declares exactly the required-reason APIs that the libraries declare', () => {
    expect(new Set(getAccessedApiReasons(privacyManifest))).toEqual(
      new Set(libraryManifests.flatMap(getAccessedApiReasons)),
    );
  });

  test('is copied into the app', () => {
    expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });
});

describe('Info.plist', () => {
  test('the camera is the only protected resource', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  test('the English camera purpose is the default one', () => {
    expect(readCameraPurpose('en')).toBe(infoPlist.NSCameraUsageDescription);
  });

  test('the camera purpose is translated into Spanish', () => {
    expect(readCameraPurpose('es')).toContain('cámara');
  });

  test('neither ARKit nor a camera is required', () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  test('stored data is excluded from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('a phone is locked to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('the scene delegate is a class that the installed Expo exports', () => {
    const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(readProjectFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${scene.UISceneDelegateClassName})`,
    );
  });
});
