import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { toScreenPoint } from './sceneLayout';
import { mapRange } from './sceneMotion';
import { CONSEQUENCE_DELAY_SEC } from './sceneState';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';

const LIGHT_CENTER = { x: 0, y: 0.7 };
const LIGHT_RADIUS = 4;

/**
 * What a dangerous agent does to the fire. It plays once, from when the agent reaches the fuel, and lights the
 * room with one flash of `glowSheet` unless `isCalm`.
 */
export function Consequence({ sheet, glowSheet, layoutFrame, sceneState, isCalm }) {
  const timeSec = useDerivedValue(() => sceneState.get().consequenceSec - CONSEQUENCE_DELAY_SEC);
  const lightStyle = useAnimatedStyle(() => ({
    opacity: mapRange(timeSec.get(), [0, 0.2, 0.6, 1.6], [0, 0.6, 0.5, 0]),
    transform: [SEPARATE_LAYER, { scale: LIGHT_RADIUS }],
  }));
  const burstStyle = useAnimatedStyle(() => ({
    opacity: mapRange(timeSec.get(), [-0.05, 0.05], [0, 1]),
    transform: [SEPARATE_LAYER],
  }));
  return (
    <>
      {!isCalm && (
        <Sprite
          sheet={glowSheet}
          origin={toScreenPoint(LIGHT_CENTER, layoutFrame)}
          unitSize={layoutFrame.width}
          animatedStyle={lightStyle}
        />
      )}
      <Sprite
        sheet={sheet}
        origin={layoutFrame}
        unitSize={layoutFrame.width}
        timeSec={timeSec}
        animatedStyle={burstStyle}
      />
    </>
  );
}
