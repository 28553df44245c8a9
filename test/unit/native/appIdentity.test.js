import { readProjectFile } from './projectFiles';

const { version } = JSON.parse(readProjectFile('package.json'));
const { expo: appConfig } = JSON.parse(readProjectFile('app.json'));

function getXcodeSettingValues(settingName) {
  const xcodeProject = readProjectFile('ios/Emberwise.xcodeproj/project.pbxproj');
  const matches = xcodeProject.matchAll(new RegExp(`${settingName} = "?([^";]+)"?;`, 'g'));
  return [...new Set([...matches].map(([, value]) => value))];
}

function getGradleSettingValue(settingName) {
  return readProjectFile('android/app/build.gradle').match(new RegExp(`${settingName} "(.+)"`))[1];
}

test('the iOS bundle identifier is the one in app.json', () => {
  expect(getXcodeSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([appConfig.ios.bundleIdentifier]);
});

test('the Android application id is the one in app.json', () => {
  expect(getGradleSettingValue('applicationId')).toBe(appConfig.android.package);
});

test('the iOS version is the one in package.json', () => {
  expect(getXcodeSettingValues('MARKETING_VERSION')).toEqual([version]);
});

test('the Android version is the one in package.json', () => {
  expect(getGradleSettingValue('versionName')).toBe(version);
});
