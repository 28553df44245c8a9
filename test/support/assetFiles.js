/** Returns the project path of an image `source`, which Jest turns into `{ testUri }`. */
export function getAssetPath(source) {
  return source.testUri.slice(source.testUri.lastIndexOf('assets/'));
}
