import BackgroundTimer from 'react-native-background-timer';

export const timer = {
  // Only setInterval is used: the library's start() and runBackgroundTimer() take a wake lock.
  startInterval(callback, intervalMs) {
    const intervalId = BackgroundTimer.setInterval(callback, intervalMs);
    return () => BackgroundTimer.clearInterval(intervalId);
  },
  getMonotonicTimeMs: () => performance.now(),
};
