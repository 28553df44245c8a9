import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../components/theme';
import { getOutOfViewAngle } from '../../../modules/spatial/anchoredFire';

const BADGE_SIZE = 44;
const PILL_HEIGHT = 52;
const ARROW_SIZE = 124;
/** The height at the top and at the bottom of the view that the HUD or a set-up panel can cover. */
const COVERED_HEIGHT = 250;

/** A flame badge that moves on an ellipse around the view's center, with an arrow toward a fire that is out of view. */
export function OutOfViewArrow({ cameraPose, fireFrame, viewport }) {
  const angle = useDerivedValue(() => getOutOfViewAngle(cameraPose.get(), fireFrame.get(), viewport));
  const radiusX = (viewport.width - ARROW_SIZE) / 2 - spacing.sm;
  const radiusY = Math.max(0, (viewport.height - ARROW_SIZE) / 2 - COVERED_HEIGHT);

  const positionStyle = useAnimatedStyle(() => ({
    opacity: angle.get() === null ? 0 : 1,
    transform: [
      { translateX: radiusX * Math.cos(angle.get() ?? 0) },
      { translateY: radiusY * Math.sin(angle.get() ?? 0) },
    ],
  }));
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get() ?? 0}rad` }] }));

  return (
    <View aria-hidden style={[styles.layer, styles.centered]}>
      <Animated.View testID="outOfViewArrow" style={[styles.arrow, styles.centered, positionStyle]}>
        <Animated.View style={[styles.rotatingLayer, rotationStyle]}>
          <View style={styles.pill}>
            <Icon name="arrow-right" size={26} />
          </View>
        </Animated.View>
        <View style={[styles.badge, styles.centered]}>
          <Icon name="fire-fill" color="onAccent" size={26} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  arrow: { width: ARROW_SIZE, height: ARROW_SIZE },
  rotatingLayer: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  pill: {
    width: (ARROW_SIZE + PILL_HEIGHT) / 2,
    height: PILL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: radii.full, backgroundColor: colors.accent },
});
