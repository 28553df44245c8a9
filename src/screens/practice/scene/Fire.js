import { useAnimatedStyle } from 'react-native-reanimated';
import { getFlameHeight } from '../../../modules/simulation/aimZones';
import { Flames } from './Flames';
import { toScreenPoint } from './sceneLayout';
import { mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useRoundedIntensity, useSceneValue } from './useSceneState';

const GLOW_CENTER = { x: 0, y: 0.35 };

function Smoke({ sheet, layoutFrame, sceneState }) {
  const fireSec = useSceneValue(sceneState, 'fireSec');
  const intensity = useRoundedIntensity(sceneState);
  const smokeStyle = useAnimatedStyle(() => ({
    opacity: mapRange(intensity.get(), [0, 35, 70], [0.35, 0.72, 0.95]),
    transform: [
      SEPARATE_LAYER,
      { translateY: -getFlameHeight(intensity.get()) * 0.35 * layoutFrame.width },
      { scale: mapRange(intensity.get(), [0, 100], [0.85, 1.35]) },
    ],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={layoutFrame}
      unitSize={layoutFrame.width}
      timeSec={fireSec}
      animatedStyle={smokeStyle}
    />
  );
}

function Glow({ sheet, layoutFrame, sceneState, firelight }) {
  const intensity = useRoundedIntensity(sceneState);
  const glowStyle = useAnimatedStyle(() => ({
    opacity: firelight.get() * 0.62,
    transform: [SEPARATE_LAYER, { scale: mapRange(intensity.get(), [0, 100], [0.8, 1.9]) }],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={toScreenPoint(GLOW_CENTER, layoutFrame)}
      unitSize={layoutFrame.width}
      animatedStyle={glowStyle}
    />
  );
}

function Sparks({ sheet, layoutFrame, sceneState }) {
  const fireSec = useSceneValue(sceneState, 'fireSec');
  const burnLevel = useSceneValue(sceneState, 'burnLevel');
  const intensity = useRoundedIntensity(sceneState);
  const sparksStyle = useAnimatedStyle(() => ({
    opacity: burnLevel.get(),
    transform: [SEPARATE_LAYER, { scale: mapRange(intensity.get(), [0, 30, 100], [0.55, 0.95, 1.35]) }],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={layoutFrame}
      unitSize={layoutFrame.width}
      timeSec={fireSec}
      animatedStyle={sparksStyle}
    />
  );
}

/** The blanket of foam or powder that builds up on the fuel. */
function Residue({ sheet, layoutFrame, sceneState }) {
  const residueLevel = useSceneValue(sceneState, 'residueLevel');
  const residueStyle = useAnimatedStyle(() => ({
    opacity: mapRange(residueLevel.get(), [0, 0.5], [0, 1]),
    transform: [SEPARATE_LAYER, { scale: mapRange(residueLevel.get(), [0, 0.7], [0.75, 1]) }],
  }));
  return <Sprite sheet={sheet} origin={layoutFrame} unitSize={layoutFrame.width} animatedStyle={residueStyle} />;
}

/** The fire on its fuel, back to front. */
export function Fire({ art, residueSheet, firelight, isAgentRated, ...placement }) {
  return (
    <>
      <Smoke sheet={art.smoke} {...placement} />
      {residueSheet && <Residue sheet={residueSheet} {...placement} />}
      <Glow sheet={art.glow} firelight={firelight} {...placement} />
      <Flames sheet={art.flame} isAgentRated={isAgentRated} {...placement} />
      {art.sparks && <Sparks sheet={art.sparks} {...placement} />}
    </>
  );
}
