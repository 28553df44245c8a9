import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getShake } from './sceneMotion';
import { CONSEQUENCE_DELAY_SEC } from './sceneState';
import { SEPARATE_LAYER } from './separateLayer';

/** The shake scales the scene up, which cannot uncover the edge of the backdrop. */
const SHAKE_SCALE = 0.035;

/** Moves and scales `children`, which are laid out around `layoutFrame`, onto the shared value `fireFrame`. */
export function FireAnchor({ layoutFrame, fireFrame, sceneState, isShaking, children }) {
  const shake = useDerivedValue(() =>
    isShaking ? Math.max(0, getShake(sceneState.get().consequenceSec - CONSEQUENCE_DELAY_SEC)) : 0,
  );
  const anchorStyle = useAnimatedStyle(() => {
    const { x, y, width, isVisible } = fireFrame.get();
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        SEPARATE_LAYER,
        { translateX: x - layoutFrame.x },
        { translateY: y - layoutFrame.y },
        { scale: (width / layoutFrame.width) * (1 + shake.get() * SHAKE_SCALE) },
      ],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: [layoutFrame.x, layoutFrame.y, 0] }, anchorStyle]}
    >
      {children}
    </Animated.View>
  );
}
