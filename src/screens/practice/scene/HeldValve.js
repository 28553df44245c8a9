import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../../components/theme';
import { mapRange } from './sceneMotion';
import { ScenePicture } from './ScenePicture';
import { PIN_SLIDE_SEC, VALVE_EXIT_SEC } from './sceneState';
import { useSceneValue } from './useSceneState';

const SIZE_TO_HEIGHT_RATIO = 0.15;
const MARGIN = 20;
/** The controls cover this much of the bottom of the viewport. */
const CONTROLS_HEIGHT = 190;

/** A close-up of the valve, from which the pin slides out. It then fades, to clear the view. */
export function HeldValve({ art, viewport, sceneState }) {
  const size = viewport.height * SIZE_TO_HEIGHT_RATIO;
  const pinSec = useSceneValue(sceneState, 'pinSec');
  const valveStyle = useAnimatedStyle(() => ({
    opacity: mapRange(pinSec.get(), [VALVE_EXIT_SEC - 0.3, VALVE_EXIT_SEC], [1, 0]),
  }));
  const pinStyle = useAnimatedStyle(() => {
    const progress = mapRange(pinSec.get(), [0, PIN_SLIDE_SEC], [0, 1]);
    return { transform: [{ translateX: progress * progress * size * 0.55 }] };
  });
  return (
    <Animated.View style={[styles.valve, { width: size, height: size }, valveStyle]}>
      <View style={styles.inset}>
        <ScenePicture picture={art.valveBody} />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, pinStyle]}>
        <ScenePicture picture={art.valvePin} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  valve: { position: 'absolute', left: MARGIN, bottom: CONTROLS_HEIGHT + MARGIN },
  inset: { flex: 1, overflow: 'hidden', borderRadius: 18, backgroundColor: colors.surface },
});
