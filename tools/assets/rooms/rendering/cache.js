import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the cache directory that is keyed by the string `content`, and creates it. */
export function prepareCacheDirectory(content) {
  const directory = path.join(tmpdir(), 'emberwise-rooms', createHash('sha1').update(content).digest('hex'));
  mkdirSync(directory, { recursive: true });
  return directory;
}
