import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;

export function useIsShortScreen() {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
