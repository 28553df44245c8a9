import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clamp } from '../utils/numbers';
import { colors } from './theme';

/** A half ring that rotates into a clip on the right side, over the half turn that begins at `startDegrees`. */
function HalfArc({ progress, startDegrees, size, ringStyle }) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${clamp(progress.get() * 360 - startDegrees, 0, 180)}deg` }],
  }));
  const halfClip = { width: size / 2, height: size, overflow: 'hidden' };
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${startDegrees}deg` }] }]}>
      <View style={[halfClip, { marginLeft: size / 2 }]}>
        <Animated.View style={[{ width: size, height: size, marginLeft: -size / 2 }, rotationStyle]}>
          <View style={halfClip}>
            <View style={ringStyle} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

/** A ring that fills clockwise from the top to the shared value `progress` (0 to 1), around `children`. */
export function ProgressRing({ progress, size, thickness, color, children }) {
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: thickness };
  const ringStyle = { ...shape, borderColor: colors[color] };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.track, shape]} />
      <HalfArc progress={progress} startDegrees={0} size={size} ringStyle={ringStyle} />
      <HalfArc progress={progress} startDegrees={180} size={size} ringStyle={ringStyle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', borderColor: colors.border },
});
