import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../../components/theme';
import { clamp } from '../../../utils/numbers';
import { toStagePoint } from './camera';
import { getHotspotPoint } from './hotspots';

const MARKER_SIZE = 20;
const DOT_SIZE = 6;
// A marker shrinks with the model, and when the model is exploded, so that it does not hide a small part.
const MIN_MARKER_SCALE = 0.6;
const FULL_SIZE_STAGE_SCALE = 0.28;

export function HotspotMarker({ geometry, isSelected, stage: { frameIndex, explodeProgress, transform } }) {
  const positionStyle = useAnimatedStyle(() => {
    const canvasPoint = getHotspotPoint(geometry, frameIndex.get(), explodeProgress.get());
    const { x, y } = toStagePoint(canvasPoint ?? geometry.frontAnchor, transform.get());
    const maxScale = interpolate(explodeProgress.get(), [0, 1], [1, MIN_MARKER_SCALE]);
    const scale = clamp(transform.get().scale / FULL_SIZE_STAGE_SCALE, MIN_MARKER_SCALE, maxScale);
    return { opacity: canvasPoint === null ? 0 : 1, transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      testID={`hotspot-${geometry.id}`}
      style={[styles.marker, isSelected && styles.selectedMarker, positionStyle]}
    >
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: 'rgba(14, 16, 20, 0.5)',
  },
  selectedMarker: { borderColor: colors.accent },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.text },
  selectedDot: { backgroundColor: colors.accent },
});
