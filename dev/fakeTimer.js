export const fakeTimer = {
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
  getMonotonicTimeMs: () => performance.now(),
};
