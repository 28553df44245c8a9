import { Easing } from 'react-native-reanimated';

export const CAMERA_TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };
export const EXPLODE_TIMING = { duration: 700, easing: Easing.inOut(Easing.cubic) };
export const TURN_MS_PER_FRAME = 24;
