import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { prepareAssetPath, PROJECT_DIRECTORY, readJson, writeFormattedFile } from '../common/output.js';

const ARTWORK_SOURCES = [
  { name: 'Barlow', licenseId: 'OFL-1.1', licensePath: '@expo-google-fonts/barlow/LICENSE_FONT' },
  { name: 'Phosphor Icons', licenseId: 'MIT', licensePath: '@phosphor-icons/core/LICENSE' },
];

// These packages declare build tools as dependencies, so the ones that reach the app are listed here instead.
const SHIPPED_DEPENDENCIES_BY_PACKAGE_NAME = {
  expo: [
    '@babel/runtime',
    '@expo/dom-webview',
    '@ungap/structured-clone',
    'expo-constants',
    'expo-file-system',
    'expo-keep-awake',
    'expo-modules-core',
    'whatwg-url-minimum',
  ],
  'expo-asset': [],
  'expo-constants': [],
  'react-native': [
    'abort-controller',
    'base64-js',
    'invariant',
    'memoize-one',
    'nullthrows',
    'promise',
    'regenerator-runtime',
    'scheduler',
    'stacktrace-parser',
    'whatwg-fetch',
  ],
  'react-native-gesture-handler': ['hoist-non-react-statics'],
  'react-native-worklets': [],
};

/** Follows Node's search order from `parentDirectory`, since npm nests some packages. */
function findPackageDirectory(packageName, parentDirectory) {
  const searchPaths = createRequire(path.join(parentDirectory, 'package.json')).resolve.paths(packageName);
  return searchPaths.map((searchPath) => path.join(searchPath, packageName)).find((directory) => existsSync(directory));
}

function readManifest(directory) {
  return readJson(path.join(directory, 'package.json'));
}

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
async function readLicenseText(filePath) {
  const paragraphs = (await readFile(filePath, 'utf8')).trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replaceAll(/-{4,}/g, '').replaceAll(/\s+/g, ' ').trim()).join('\n\n');
}

async function readPackageNotice(directory) {
  const { name, license, author } = await readManifest(directory);
  const licenseFileName = (await readdir(directory)).find((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenseFileName
    ? await readLicenseText(path.join(directory, licenseFileName))
    : `Copyright (c) ${author?.name ?? author ?? `the authors of ${name}`}\n\nReleased under the ${license} license.`;
  return { name, licenseId: license, text };
}

/** Adds the shipped dependencies of the package in `directory`, direct and transitive, to `directoryByPackageName`. */
async function collectDependencies(directory, directoryByPackageName) {
  const { name, dependencies = {} } = await readManifest(directory);
  for (const dependencyName of SHIPPED_DEPENDENCIES_BY_PACKAGE_NAME[name] ?? Object.keys(dependencies)) {
    if (!directoryByPackageName.has(dependencyName)) {
      const dependencyDirectory = findPackageDirectory(dependencyName, directory);
      directoryByPackageName.set(dependencyName, dependencyDirectory);
      await collectDependencies(dependencyDirectory, directoryByPackageName);
    }
  }
}

async function readLibraryNotices() {
  const directoryByPackageName = new Map();
  await collectDependencies(PROJECT_DIRECTORY, directoryByPackageName);
  const notices = await Promise.all([...directoryByPackageName.values()].map(readPackageNotice));
  return notices.sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

async function readArtworkNotice({ name, licenseId, licensePath }) {
  return { name, licenseId, text: await readLicenseText(path.join(PROJECT_DIRECTORY, 'node_modules', licensePath)) };
}

/** Writes the notices that Settings shows, from the installed packages. Run it after a runtime dependency changes. */
export async function renderGroup() {
  const notices = {
    artwork: await Promise.all(ARTWORK_SOURCES.map(readArtworkNotice)),
    libraries: await readLibraryNotices(),
  };
  await writeFormattedFile(await prepareAssetPath('licenses/notices.json'), JSON.stringify(notices));
}
