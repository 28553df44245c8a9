import { useAnimatedStyle } from 'react-native-reanimated';
import { LAYOUT_SCALE } from './CanvasImage';

/** Moves a canvas image along `displacement`, in canvas pixels, as the model explodes. */
export function useDisplacementStyle(displacement, explodeProgress) {
  return useAnimatedStyle(() => {
    const pointsPerPixel = explodeProgress.get() * LAYOUT_SCALE;
    return {
      transform: [{ translateX: displacement.x * pointsPerPixel }, { translateY: displacement.y * pointsPerPixel }],
    };
  });
}
