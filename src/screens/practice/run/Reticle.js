import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, radii } from '../../../components/theme';
import { getAimZone } from '../../../modules/simulation/aimZones';
import { toScreenPoint } from '../scene/sceneLayout';

const RETICLE_SIZE = 68;
const RING_SIZE = 50;
const MARK_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** Marks where the agent lands. With `isZoneShown`, it gains a thick ring and a center dot on the base zone. */
export function Reticle({ run, isZoneShown }) {
  const { fireFrame } = run;
  const { aimPoint, intensity } = run.values;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(aimPoint.get(), fireFrame.get());
    return { opacity: fireFrame.get().isVisible ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const isOnBase = useDerivedValue(() => isZoneShown && getAimZone(aimPoint.get(), intensity.get()) === 'base');
  const onBaseStyle = useAnimatedStyle(() => ({ opacity: isOnBase.get() ? 1 : 0 }));
  return (
    <Animated.View testID="reticle" style={[styles.reticle, positionStyle]}>
      <View style={styles.ringOutline} />
      <View style={styles.ring} />
      <Animated.View style={[styles.ring, styles.onBaseRing, onBaseStyle]}>
        <View style={styles.centerDot} />
      </Animated.View>
      {MARK_ROTATIONS.map((rotate) => (
        <View key={rotate} style={[styles.mark, { transform: [{ rotate }, { translateY: -RING_SIZE / 2 }] }]} />
      ))}
    </Animated.View>
  );
}

const centered = { position: 'absolute', alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  reticle: {
    ...centered,
    left: -RETICLE_SIZE / 2,
    top: -RETICLE_SIZE / 2,
    width: RETICLE_SIZE,
    height: RETICLE_SIZE,
    pointerEvents: 'none',
  },
  ringOutline: {
    ...centered,
    width: RING_SIZE + 4,
    height: RING_SIZE + 4,
    borderRadius: radii.full,
    borderWidth: 7,
    borderColor: colors.scrim,
  },
  ring: {
    ...centered,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.text,
  },
  onBaseRing: { borderWidth: 5, borderColor: colors.success },
  centerDot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.scrim,
    backgroundColor: colors.success,
  },
  mark: {
    position: 'absolute',
    width: 5,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.scrim,
    backgroundColor: colors.text,
  },
});
