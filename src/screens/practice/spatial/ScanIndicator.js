import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../components/theme';

const CYCLE_DURATION_MS = 3200;
const TRAVEL_DISTANCE = 36;

/** A phone that moves from side to side, as the learner should. It stands still with reduced motion. */
export function ScanIndicator() {
  const cycleProgress = useSharedValue(0);

  useEffect(() => {
    cycleProgress.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(cycleProgress);
  }, [cycleProgress]);

  const phoneStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: TRAVEL_DISTANCE * Math.sin(2 * Math.PI * cycleProgress.get()) }],
  }));

  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.pill}>
        <Icon name="caret-left" color="secondaryText" />
        <Animated.View style={[styles.phone, phoneStyle]}>
          <Icon name="device-mobile" size={48} />
        </Animated.View>
        <Icon name="caret-right" color="secondaryText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  phone: { marginHorizontal: TRAVEL_DISTANCE },
});
