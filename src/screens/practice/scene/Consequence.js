import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { toScreenPoint } from './sceneLayout';
import { mapRange } from './sceneMotion';
import { CONSEQUENCE_DELAY_SEC } from './sceneState';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';

const FLASH_CENTER = { x: 0, y: 0.7 };
const FLASH_RADIUS = 4;

/** Returns the time since the agent reached the fuel. */
function useReactionSec(sceneState) {
  return useDerivedValue(() => sceneState.get().consequenceSec - CONSEQUENCE_DELAY_SEC);
}

/** What a dangerous agent does to the fire. */
export function Consequence({ sheet, layoutFrame, sceneState }) {
  const reactionSec = useReactionSec(sceneState);
  const consequenceStyle = useAnimatedStyle(() => ({
    opacity: mapRange(reactionSec.get(), [-0.05, 0.05], [0, 1]),
    transform: [SEPARATE_LAYER],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={layoutFrame}
      unitSize={layoutFrame.width}
      timeSec={reactionSec}
      animatedStyle={consequenceStyle}
    />
  );
}

/** The one flash with which a consequence lights the room. */
export function ConsequenceFlash({ sheet, layoutFrame, sceneState }) {
  const reactionSec = useReactionSec(sceneState);
  const flashStyle = useAnimatedStyle(() => ({
    opacity: mapRange(reactionSec.get(), [0, 0.2, 0.6, 1.6], [0, 0.55, 0.45, 0]),
    transform: [SEPARATE_LAYER, { scale: FLASH_RADIUS }],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={toScreenPoint(FLASH_CENTER, layoutFrame)}
      unitSize={layoutFrame.width}
      animatedStyle={flashStyle}
    />
  );
}
