import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's 'inactive' state (a system prompt, Control Center) keeps the camera, so it does not count as background. */
export function useIsInBackground() {
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInBackground(appState === 'background');
    });
    return () => subscription.remove();
  }, []);

  return isInBackground;
}
