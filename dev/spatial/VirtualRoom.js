import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../src/components/Picture';
import { getSurfaceTransform } from './getSurfaceTransform';
import { roomSurfaces } from './room';

// react-native-web passes the key to CSS, where matrix() takes only six values.
const MATRIX_KEY = Platform.select({ web: 'matrix3d', default: 'matrix' });

function RoomSurface({ surface: { source, ...geometry }, viewProjectionMatrix, viewport }) {
  const animatedStyle = useAnimatedStyle(() => {
    const matrix = viewProjectionMatrix.get();
    return matrix === null
      ? { opacity: 0 }
      : { opacity: 1, transform: [{ [MATRIX_KEY]: getSurfaceTransform(geometry, matrix, viewport) }] };
  });
  return (
    <Animated.View style={[styles.surface, { width: geometry.width, height: geometry.height }, animatedStyle]}>
      <Picture source={source} contentFit="fill" style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** The floor and walls as pictures in perspective, seen through the shared value `viewProjectionMatrix`. */
export function VirtualRoom({ viewProjectionMatrix, viewport }) {
  return Object.entries(roomSurfaces).map(([surfaceName, surface]) => (
    <RoomSurface key={surfaceName} surface={surface} viewProjectionMatrix={viewProjectionMatrix} viewport={viewport} />
  ));
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
