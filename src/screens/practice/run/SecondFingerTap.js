import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_TAP_DURATION_MS = 3000;

/**
 * Lets its child, a button, be tapped while another finger aims or squeezes: on Android a Pressable receives no
 * touches while a gesture is active. One tap can call both `onTap` and the child's `onPress`, so the action must be
 * idempotent.
 */
export function SecondFingerTap({ testId, onTap, children }) {
  const tapGesture = Gesture.Tap()
    .withTestId(testId)
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onStart(() => onTap());
  return <GestureDetector gesture={tapGesture}>{children}</GestureDetector>;
}
