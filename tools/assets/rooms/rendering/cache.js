import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the cache directory that is keyed by `contents`, which are strings or typed arrays, and creates it. */
export function prepareCacheDirectory(...contents) {
  const hash = createHash('sha1');
  contents.forEach((content) => hash.update(content));
  const directory = path.join(tmpdir(), 'emberwise-rooms', hash.digest('hex'));
  mkdirSync(directory, { recursive: true });
  return directory;
}
