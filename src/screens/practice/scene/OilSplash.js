import { useAnimatedStyle } from 'react-native-reanimated';
import { mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

/** Burning oil that the force of a discharge throws out of the pan. */
export function OilSplash({ sheet, layoutFrame, sceneState }) {
  const hitLevel = useSceneValue(sceneState, 'hitLevel');
  const spraySec = useSceneValue(sceneState, 'spraySec');
  const splashStyle = useAnimatedStyle(() => ({
    opacity: hitLevel.get(),
    transform: [SEPARATE_LAYER, { scale: mapRange(hitLevel.get(), [0, 0.6], [0.7, 1.35]) }],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={layoutFrame}
      unitSize={layoutFrame.width}
      timeSec={spraySec}
      animatedStyle={splashStyle}
    />
  );
}
