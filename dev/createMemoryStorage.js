/**
 * A fake of the `storage` service. `initialValueByKey` holds the stored strings.
 *
 * Beyond the service contract:
 * - `getStoredValue(key)` returns the stored string or null, without delay or failure.
 * - `setFailing(methodName, isFailing)` makes 'getItem', 'setItem' or 'removeItem' reject, or work again.
 * - `setInterceptor(interceptCall)` awaits `interceptCall(methodName, key)` before each call takes effect, so it can
 *   delay the call or reject it.
 */
export function createMemoryStorage(initialValueByKey = {}) {
  const valueByKey = new Map(Object.entries(initialValueByKey));
  const isFailingByMethodName = {};
  let interceptCall = () => {};

  function getStoredValue(key) {
    return valueByKey.get(key) ?? null;
  }

  async function startCall(methodName, key) {
    await interceptCall(methodName, key);
    if (isFailingByMethodName[methodName]) {
      throw new Error(`Simulated failure of storage.${methodName} for key "${key}"`);
    }
  }

  return {
    async getItem(key) {
      await startCall('getItem', key);
      return getStoredValue(key);
    },
    async setItem(key, value) {
      await startCall('setItem', key);
      valueByKey.set(key, value);
    },
    async removeItem(key) {
      await startCall('removeItem', key);
      valueByKey.delete(key);
    },
    getStoredValue,
    setFailing(methodName, isFailing = true) {
      isFailingByMethodName[methodName] = isFailing;
    },
    setInterceptor(interceptor) {
      interceptCall = interceptor;
    },
  };
}
