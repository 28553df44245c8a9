import { useAnimatedStyle } from 'react-native-reanimated';
import { toScreenPoint } from './sceneLayout';
import { getFlameSize, mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

// Three copies of one loop, out of phase, hide its repetition. The center one is the whole fire's size, and is last.
const FLAMES = [
  { x: -0.21, y: 0.02, widthRatio: -0.6, heightRatio: 0.76, timeOffsetSec: 0.43, knockdownRatio: 0.55 },
  { x: 0.22, y: 0.02, widthRatio: 0.58, heightRatio: 0.68, timeOffsetSec: 0.9, knockdownRatio: 0.55 },
  { x: 0, y: 0, widthRatio: 0.94, heightRatio: 1, timeOffsetSec: 0, knockdownRatio: 0 },
];
/** How far, in radians, the discharge bends a flame away from it. */
const MAX_LEAN_ANGLE = 0.14;

function Flame({ flame, sheet, layoutFrame, sceneState, isAgentRated }) {
  const { flameHeight } = sheet;
  const fireSec = useSceneValue(sceneState, 'fireSec');
  const flameStyle = useAnimatedStyle(() => {
    const state = sceneState.get();
    const { width, height } = getFlameSize(state);
    const aimOffset = state.hitX - flame.x * 2;
    const exposure = state.hitLevel * mapRange(Math.abs(aimOffset), [0.1, 0.7], [1, 0]);
    // An agent that cannot put the fire out only fans it.
    const knockdown = exposure * flame.knockdownRatio * (isAgentRated ? 1 : -0.5);
    return {
      opacity: mapRange(state.burnLevel, [0, 0.4], [0, 1]),
      transform: [
        SEPARATE_LAYER,
        { rotate: `${state.hitLevel * mapRange(aimOffset, [-0.6, 0.6], [MAX_LEAN_ANGLE, -MAX_LEAN_ANGLE])}rad` },
        { scaleX: width * flame.widthRatio },
        { scaleY: Math.max(0.01, (height / flameHeight) * flame.heightRatio * (1 - knockdown)) },
      ],
    };
  });
  return (
    <Sprite
      sheet={sheet}
      origin={toScreenPoint(flame, layoutFrame)}
      unitSize={layoutFrame.width}
      timeSec={fireSec}
      timeOffsetSec={flame.timeOffsetSec}
      animatedStyle={flameStyle}
    />
  );
}

export function Flames(props) {
  return FLAMES.map((flame) => <Flame key={flame.x} flame={flame} {...props} />);
}
