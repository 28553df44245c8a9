import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { MAX_FIT_SCALE } from './camera';

/** Points per canvas pixel before the stage transform. */
export const LAYOUT_SCALE = MAX_FIT_SCALE;

export function getRectStyle({ x, y, width, height }) {
  return {
    position: 'absolute',
    left: x * LAYOUT_SCALE,
    top: y * LAYOUT_SCALE,
    width: width * LAYOUT_SCALE,
    height: height * LAYOUT_SCALE,
  };
}

/**
 * An image at `rect` on the canvas. It keeps its full resolution, since iOS would otherwise reduce it to its layout
 * size and ignore the zoom, and it stays out of the memory cache, so that unmounting releases it.
 */
export function CanvasImage({ rect, style, testID, ...pictureProps }) {
  return (
    <Animated.View testID={testID} style={[getRectStyle(rect), style]}>
      <Picture
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
        {...pictureProps}
      />
    </Animated.View>
  );
}
