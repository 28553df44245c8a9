import { useAnimatedStyle } from 'react-native-reanimated';
import { CanvasImage } from './CanvasImage';
import { FRONT_FRAME_INDEX } from './turntable';
import { useDisplacementStyle } from './useDisplacementStyle';

/** The highlight of the selected part. It is traced on the front frame, and hidden on any other. */
export function PartOutline({ part, isExploded, stage: { frameIndex, explodeProgress } }) {
  const { source, rect } = isExploded ? part.explodedOutline : part.outline;
  const displacementStyle = useDisplacementStyle(part.geometry.displacement, explodeProgress);
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: frameIndex.get() === FRONT_FRAME_INDEX ? 1 : 0,
  }));
  return (
    <CanvasImage
      testID={`outline-${part.id}`}
      source={source}
      rect={rect}
      style={[displacementStyle, visibilityStyle]}
    />
  );
}
