import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSettings } from '../../../modules/settings/useSettings';

const UNLIMITED_DISTANCE = 10000;

/** Returns the aiming pan and the squeeze press, which are recognized at the same time. */
export function useRunGestures({ controller, aim, fireFrame }, isEnabled) {
  const { oneFingerControl } = useSettings().settings;
  const { moveAimPoint } = aim;

  return useMemo(() => {
    // The reticle moves by the finger's change and not to its position, so the thumb need not cover the fire.
    const aimGesture = Gesture.Pan()
      .withTestId('aim')
      .enabled(isEnabled)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const { width, isVisible } = fireFrame.get();
        if (isVisible) {
          moveAimPoint(changeX / width, -changeY / width);
        }
      });

    // Not a Pressable: on Android an activating pan cancels React Native's own touches, which would release the lever.
    const squeezeGesture = Gesture.LongPress()
      .withTestId('squeeze')
      .enabled(isEnabled)
      .minDuration(0)
      .maxDistance(UNLIMITED_DISTANCE)
      .shouldCancelWhenOutside(false)
      .simultaneousWithExternalGesture(aimGesture)
      .runOnJS(true)
      .onBegin(() => (oneFingerControl ? controller.toggleSqueezeLatch() : controller.setSqueezing('touch', true)))
      .onFinalize(() => controller.setSqueezing('touch', false));

    return { aimGesture, squeezeGesture };
  }, [controller, moveAimPoint, fireFrame, isEnabled, oneFingerControl]);
}
