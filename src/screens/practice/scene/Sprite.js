import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getFrameIndex } from './sceneMotion';
import { ScenePicture } from './ScenePicture';

function SheetFrames({ sheet, width, height, timeSec, timeOffsetSec }) {
  // The worklets copy what they name, so they name the numbers and not the sheet with its decoded image.
  const { columnCount, frameCount, framesPerSecond, loopStartFrame } = sheet;
  const frameIndex = useDerivedValue(() =>
    getFrameIndex({ frameCount, framesPerSecond, loopStartFrame }, timeSec.get() + timeOffsetSec),
  );
  const frameStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(frameIndex.get() % columnCount) * width },
      { translateY: -Math.floor(frameIndex.get() / columnCount) * height },
    ],
  }));
  const sheetSize = { width: width * columnCount, height: height * Math.ceil(frameCount / columnCount) };
  return (
    <Animated.View style={[styles.sheet, sheetSize, frameStyle]}>
      <ScenePicture picture={sheet} />
    </Animated.View>
  );
}

/**
 * Draws the frame of `sheet` for the shared value `timeSec`, with the sheet's origin at `origin` and `unitSize`
 * points to each of its units. `animatedStyle` transforms it about that origin.
 */
export function Sprite({ sheet, origin, unitSize, timeSec, timeOffsetSec = 0, animatedStyle }) {
  const { minX, maxX, minY, maxY } = sheet.bounds;
  const width = (maxX - minX) * unitSize;
  const height = (maxY - minY) * unitSize;
  const placement = {
    left: origin.x + minX * unitSize,
    top: origin.y - maxY * unitSize,
    width,
    height,
    transformOrigin: [-minX * unitSize, maxY * unitSize, 0],
  };
  const Container = animatedStyle ? Animated.View : View;
  return (
    <Container style={[styles.clip, placement, animatedStyle]}>
      {sheet.frameCount === 1 ? (
        <ScenePicture picture={sheet} />
      ) : (
        <SheetFrames sheet={sheet} width={width} height={height} timeSec={timeSec} timeOffsetSec={timeOffsetSec} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  sheet: { position: 'absolute', left: 0, top: 0 },
});
