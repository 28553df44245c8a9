import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { findFiles, readProjectFile, runAutolinking } from './projectFiles';

const LIST_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23', 'uses-feature'];
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => LIST_ELEMENTS.includes(name),
});

function readXml(filePath) {
  return xmlParser.parse(readProjectFile(filePath));
}

function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap((module) => module.projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config', 'android').dependencies).map(
    (dependency) => dependency.platforms.android,
  );
  const sourceDirectories = [...expoProjects, ...reactNativeProjects].map((project) => project.sourceDir);
  return [...sourceDirectories, 'node_modules/react-native/ReactAndroid']
    .flatMap((directory) => findFiles(path.join(directory, 'src'), /\b(main|release)\WAndroidManifest\w*\.xml$/))
    .map((filePath) => readXml(filePath).manifest);
}

function getPermissions(manifest) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

/** Applies the manifest merger's rule: the union of all permissions, less those marked tools:node="remove". */
function mergePermissionNames(manifests) {
  const permissions = manifests.flatMap(getPermissions);
  const removedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  const names = new Set(permissions.map((permission) => permission['android:name']));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

const libraryManifests = readLibraryManifests();
const mainManifest = readXml('android/app/src/main/AndroidManifest.xml').manifest;
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml').manifest;
const debugManifest = readXml('android/app/src/debug/AndroidManifest.xml').manifest;
const buildScript = readProjectFile('android/app/build.gradle');

describe('permissions', () => {
  test('a release build has only CAMERA and VIBRATE, with every autolinked library merged in', () => {
    expect(mergePermissionNames([releaseManifest, mainManifest, ...libraryManifests])).toEqual([
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
    ]);
  });

  test('each permission that a release build removes is one that a library declares', () => {
    const removedNames = getPermissions(releaseManifest).map((permission) => permission['android:name']);
    expect(mergePermissionNames(libraryManifests)).toEqual(expect.arrayContaining(removedNames));
  });

  test('a debug build can reach Metro', () => {
    expect(mergePermissionNames([debugManifest, mainManifest])).toContain('android.permission.INTERNET');
  });
});

describe('hardware', () => {
  test.each(['android.hardware.camera', 'android.hardware.camera.autofocus'])('%s is optional', (featureName) => {
    expect(mainManifest['uses-feature']).toContainEqual({ 'android:name': featureName, 'android:required': 'false' });
  });

  test('no library requires a hardware feature', () => {
    const features = libraryManifests.flatMap((manifest) => manifest['uses-feature'] ?? []);
    expect(features.filter((feature) => feature['android:required'] !== 'false')).toEqual([]);
  });

  test('ARCore is optional', () => {
    const { application } = readXml('native/spatial-session/android/src/main/AndroidManifest.xml').manifest;
    expect(application['meta-data']).toEqual({ 'android:name': 'com.google.ar.core', 'android:value': 'optional' });
  });

  test('the activity is locked to portrait', () => {
    expect(mainManifest.application.activity['android:screenOrientation']).toBe('portrait');
  });
});

describe('stored data', () => {
  test('backup is off', () => {
    expect(mainManifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];
    const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules[section]).toEqual({ exclude: expectedDomains.map((domain) => ({ domain, path: '.' })) });
  });

  test('the install referrer library is excluded', () => {
    expect(buildScript).toMatch(/^configurations\.configureEach \{\s+exclude group: "com\.android\.installreferrer"/m);
  });
});

describe('release signing', () => {
  test('the only signing configuration in use is the release one', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test.each(['storePassword', 'keyAlias', 'keyPassword'])('%s comes from the environment', (settingName) => {
    expect(buildScript).toContain(`${settingName} System.getenv(`);
  });
});

test('every resource that the manifest or another resource names exists', () => {
  const resourcePaths = findFiles('android/app/src/main/res', /\.\w+$/);
  const fileResources = resourcePaths.map(
    (filePath) => `@${path.basename(path.dirname(filePath)).split('-')[0]}/${path.parse(filePath).name}`,
  );
  const xmlSource = findFiles('android/app/src/main', /\.xml$/)
    .map(readProjectFile)
    .join('\n');
  const valueResources = [...xmlSource.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
    ([, type, name]) => `@${type}/${name}`,
  );
  expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(xmlSource.match(/@\w+\/\w+/g)));
});
