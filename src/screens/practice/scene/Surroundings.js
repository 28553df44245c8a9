import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getBackdropRect, getBurningObjectRect } from './sceneLayout';
import { ScenePicture } from './ScenePicture';
import { SEPARATE_LAYER } from './separateLayer';

/** The room, with its firelit picture faded over the unlit one. */
export function Backdrop({ art, viewport, firelight }) {
  const firelitStyle = useAnimatedStyle(() => ({ opacity: firelight.get(), transform: [SEPARATE_LAYER] }));
  return (
    <View style={[styles.picture, getBackdropRect(viewport)]}>
      <ScenePicture picture={art.unlitBackdrop} />
      <Animated.View style={[StyleSheet.absoluteFill, firelitStyle]}>
        <ScenePicture picture={art.firelitBackdrop} />
      </Animated.View>
    </View>
  );
}

export function BurningObject({ picture, layoutFrame }) {
  return (
    <View style={[styles.picture, getBurningObjectRect(picture, layoutFrame)]}>
      <ScenePicture picture={picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
});
