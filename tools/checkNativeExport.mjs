// Usage: node tools/checkNativeExport.mjs <exportDirectory>
// Checks the output of `expo export --source-maps`, and exits with status 1 if a limit is broken.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 5;
const MAX_ASSET_MEGABYTES = 45;
const PLATFORMS = ['ios', 'android'];
// A source map lists each module, images included, by its path from the project root.
const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|tools)\//;

const [exportDirectory] = process.argv.slice(2);

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

function getTotalMegabytes(relativePaths) {
  const sizes = [...new Set(relativePaths)].map((filePath) => statSync(path.join(exportDirectory, filePath)).size);
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MEGABYTE;
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(label, megabytes, maxMegabytes) {
  const message = `${label}: ${megabytes.toFixed(2)} MB; expected at most ${maxMegabytes} MB`;
  if (megabytes > maxMegabytes) {
    reportFailure(message);
  } else {
    console.log(message);
  }
}

function checkSources(platform, sources) {
  // If the path format changed, DEVELOPMENT_SOURCE_PATTERN would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(`${platform} source map does not list ${ENTRY_SOURCE}; expected paths from the project root`);
  }
  for (const source of sources.filter((candidate) => DEVELOPMENT_SOURCE_PATTERN.test(candidate))) {
    reportFailure(`${platform} bundle contains ${source}; expected nothing from dev/, test/ or tools/`);
  }
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  checkSize(`${platform} bytecode`, getTotalMegabytes([bundle]), MAX_BYTECODE_MEGABYTES);
  checkSize(`${platform} assets`, getTotalMegabytes(assets.map((asset) => asset.path)), MAX_ASSET_MEGABYTES);
  checkSources(platform, readJson(`${bundle}.map`).sources);
}
