import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { mapRange } from './sceneMotion';
import { CONSEQUENCE_DELAY_SEC } from './sceneState';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

/** What a dangerous agent does to the fire. It plays once, from when the agent reaches the fuel. */
export function Consequence({ sheet, layoutFrame, sceneState }) {
  const consequenceSec = useSceneValue(sceneState, 'consequenceSec');
  const opacity = useDerivedValue(() => mapRange(consequenceSec.get() - CONSEQUENCE_DELAY_SEC, [-0.05, 0.05], [0, 1]));
  const consequenceStyle = useAnimatedStyle(() => ({ opacity: opacity.get(), transform: [SEPARATE_LAYER] }));
  return (
    <Sprite
      sheet={sheet}
      origin={layoutFrame}
      unitSize={layoutFrame.width}
      timeSec={consequenceSec}
      timeOffsetSec={-CONSEQUENCE_DELAY_SEC}
      animatedStyle={consequenceStyle}
    />
  );
}
