/** Makes `methodName` of the preview's localStorage throw until the next page load. */
export function failStorageMethod(page, methodName) {
  return page.evaluate((name) => {
    Storage.prototype[name] = () => {
      throw new Error(`Simulated failure of localStorage.${name}`);
    };
  }, methodName);
}
