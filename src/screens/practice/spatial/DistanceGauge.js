import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../components/theme';
import { DISTANCE_TOLERANCE_METERS } from '../../../modules/spatial/distanceGuidance';
import { clamp } from '../../../utils/numbers';

const MARKER_SIZE = 28;
const TRACK_HEIGHT = 6;
const ZONE_HEIGHT = 14;

/**
 * A line from the fire, with the target zone at its middle and a marker at the shared value `distanceMeters`.
 * The panel's instruction is its text equivalent.
 */
export function DistanceGauge({ distanceMeters, targetDistanceMeters }) {
  const trackWidth = useSharedValue(0);
  const maxDistanceMeters = 2 * targetDistanceMeters;
  const zoneWidthPercent = (100 * 2 * DISTANCE_TOLERANCE_METERS) / maxDistanceMeters;

  const markerStyle = useAnimatedStyle(() => ({
    opacity: distanceMeters.get() === null ? 0 : 1,
    transform: [{ translateX: trackWidth.get() * clamp(distanceMeters.get() / maxDistanceMeters, 0, 1) }],
  }));

  return (
    <View aria-hidden style={styles.row}>
      <Icon name="fire-fill" color="accent" size={26} />
      <View style={styles.track} onLayout={(event) => trackWidth.set(event.nativeEvent.layout.width)}>
        <View style={[styles.zone, { width: `${zoneWidthPercent}%` }]} />
        <Animated.View style={[styles.marker, markerStyle]}>
          <Icon name="footprints" color="background" size={18} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    flex: 1,
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: MARKER_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  zone: { height: ZONE_HEIGHT, borderRadius: radii.full, backgroundColor: colors.success },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
