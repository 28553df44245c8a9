import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** `filePath` is absolute, or relative to the project. */
export function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the absolute path of each file under `directory` whose path matches `pattern`. */
export function findFiles(directory, pattern) {
  const absoluteDirectory = path.resolve(PROJECT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .map((relativePath) => path.join(absoluteDirectory, relativePath))
    .filter((filePath) => pattern.test(filePath));
}

/** Runs the autolinking command that Gradle and CocoaPods run, and returns its result. */
export function runAutolinking(command, platform) {
  const commandArguments = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }));
}
