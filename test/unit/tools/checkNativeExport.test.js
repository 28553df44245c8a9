import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve(__dirname, '../../../tools/checkNativeExport.mjs');
const EXPORT_AT_LIMITS = {
  bytecodeBytes: 5_000_000,
  assetBytes: [40_000_000, 5_000_000],
  sources: ['/index.js', '/node_modules/library/dev/index.js'],
};

let exportDirectory;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'native-export-'));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

function writeSparseFile(fileName, byteCount) {
  writeFileSync(path.join(exportDirectory, fileName), '');
  truncateSync(path.join(exportDirectory, fileName), byteCount);
  return fileName;
}

function writePlatformExport(platform, { bytecodeBytes, assetBytes, sources }) {
  const bundle = writeSparseFile(`${platform}.hbc`, bytecodeBytes);
  writeFileSync(path.join(exportDirectory, `${bundle}.map`), JSON.stringify({ sources }));
  const assets = assetBytes.map((byteCount, index) => ({ path: writeSparseFile(`${platform}_${index}`, byteCount) }));
  return { bundle, assets };
}

function runCheck(changesByPlatform) {
  const fileMetadata = {
    ios: writePlatformExport('ios', { ...EXPORT_AT_LIMITS, ...changesByPlatform.ios }),
    android: writePlatformExport('android', { ...EXPORT_AT_LIMITS, ...changesByPlatform.android }),
  };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  return spawnSync(process.execPath, [SCRIPT_PATH, exportDirectory], { encoding: 'utf8' });
}

test('passes an export that is exactly at the limits', () => {
  expect(runCheck({})).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  ['bytecode over 5 MB', { ios: { bytecodeBytes: 5_000_001 } }, 'ios bytecode'],
  ['assets that total over 45 MB', { android: { assetBytes: [40_000_000, 5_000_001] } }, 'android assets'],
  ['a module from dev/', { android: { sources: ['/index.js', '/dev/fake.js'] } }, 'contains /dev/fake.js'],
  ['a source map in an unknown path format', { ios: { sources: ['index.js'] } }, 'does not list /index.js'],
])('fails on %s', (description, changesByPlatform, expectedMessage) => {
  expect(runCheck(changesByPlatform)).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});
