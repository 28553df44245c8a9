import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, radii } from '../../../components/theme';
import { MAX_DOT_COUNT, projectSurfaceDots } from '../../../modules/spatial/surfaceDots';

const DOT_SIZE = 20;
const DOT_INDEXES = Array.from({ length: MAX_DOT_COUNT }, (_, index) => index);
const HIDDEN_DOT = { x: 0, y: 0, width: 0, height: 0, opacity: 0 };

function SurfaceDot({ dots, index }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, height, opacity } = dots.get()[index] ?? HIDDEN_DOT;
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { scaleX: width / DOT_SIZE }, { scaleY: height / DOT_SIZE }],
    };
  });
  return <Animated.View testID="surfaceDot" style={[styles.dot, animatedStyle]} />;
}

/** Marks the tracked surfaces. `gridPositions` and `cameraPose` are shared values. */
export function SurfaceDots({ gridPositions, cameraPose, viewport }) {
  const dots = useDerivedValue(() => projectSurfaceDots(gridPositions.get(), cameraPose.get(), viewport));
  return (
    <View aria-hidden style={styles.layer}>
      {DOT_INDEXES.map((index) => (
        <SurfaceDot key={index} dots={dots} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    // The dark outline keeps a dot visible on a pale floor.
    borderWidth: 1.5,
    borderColor: colors.scrim,
    backgroundColor: colors.text,
  },
});
