import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

/** The pale smoke that a fire dies into. */
export function Steam({ sheet, layoutFrame, sceneState }) {
  const steamLevel = useSceneValue(sceneState, 'steamLevel');
  const steamSec = useDerivedValue(() => (steamLevel.get() > 0 ? sceneState.get().fireSec : 0));
  const steamStyle = useAnimatedStyle(() => ({
    opacity: steamLevel.get() * 0.8,
    transform: [SEPARATE_LAYER, { scaleX: 1.05 }, { scaleY: mapRange(steamLevel.get(), [0, 1], [0.5, 0.8]) }],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={layoutFrame}
      unitSize={layoutFrame.width}
      timeSec={steamSec}
      timeOffsetSec={1.5}
      animatedStyle={steamStyle}
    />
  );
}
