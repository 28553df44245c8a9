import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from './ListRow';
import { colors, radii } from './theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;

/** A list row that is one switch: the whole row is the touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange, ...rowProps }) {
  const thumbOffset = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 140 }) }],
  }));
  return (
    <ListRow
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.full, backgroundColor: colors.muted },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.text },
});
