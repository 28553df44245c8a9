// manifest.json records what each job produced, so that one model or one job can be rendered alone
// and the index and models.json can still be assembled in full.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { writeFormattedFile } from '../common/output.js';

const MANIFEST_PATH = path.join(import.meta.dirname, 'manifest.json');

export function readManifest() {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
}

/** Merges `results` into the entry of `modelId`. */
export function updateManifest(modelId, results) {
  const manifest = readManifest();
  return writeFormattedFile(
    MANIFEST_PATH,
    JSON.stringify({ ...manifest, [modelId]: { ...manifest[modelId], ...results } }),
  );
}
