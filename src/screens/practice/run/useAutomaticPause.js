import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Pauses the run when the app leaves the foreground or loses focus, while `isPauseRequested`, and on unmount. */
export function useAutomaticPause(controller, isPauseRequested) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        controller?.pauseRun();
      }
    });
    return () => {
      subscription.remove();
      controller?.pauseRun();
    };
  }, [controller]);

  // Android's notification shade leaves the app state 'active'. Its 'blur' event exists on no other platform.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = AppState.addEventListener('blur', () => controller?.pauseRun());
    return () => subscription.remove();
  }, [controller]);

  useEffect(() => {
    if (isPauseRequested) {
      controller?.pauseRun();
    }
  }, [controller, isPauseRequested]);
}
