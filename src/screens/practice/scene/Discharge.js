import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getSprayPressure, mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

const SCREEN_ORIGIN = { x: 0, y: 0 };

/** The agent between the outlet and the target, and the cloud or splash where it lands. */
export function Discharge({
  art,
  sprayLength,
  outletPose,
  target,
  fireWidth,
  sceneState,
  chargeRatio,
  isMotionReduced,
}) {
  const spraySec = useSceneValue(sceneState, 'spraySec');
  const sprayLevel = useSceneValue(sceneState, 'sprayLevel');
  const impactLevel = useSceneValue(sceneState, 'impactLevel');
  const pressure = useDerivedValue(() => getSprayPressure(chargeRatio.get(), spraySec.get(), isMotionReduced));

  const sprayStyle = useAnimatedStyle(() => {
    const { tip, sprayAngle, distance } = outletPose.get();
    const strength = sprayLevel.get() * pressure.get();
    const scale = distance / sprayLength;
    return {
      opacity: mapRange(strength, [0, 0.8], [0, 0.94]),
      transform: [
        SEPARATE_LAYER,
        { translateX: tip.x },
        { translateY: tip.y },
        { rotate: `${sprayAngle}rad` },
        { scaleX: mapRange(scale, [0.5, 1, 2], [0.75, 1, 1.35]) * mapRange(strength, [0, 1], [0.55, 1]) },
        { scaleY: scale * mapRange(strength, [0, 1], [0.6, 1]) },
      ],
    };
  });
  const impactStyle = useAnimatedStyle(() => ({
    opacity: impactLevel.get() * pressure.get() * 0.85,
    transform: [
      SEPARATE_LAYER,
      { translateX: target.get().x },
      { translateY: target.get().y },
      { scale: (target.get().fireWidth / fireWidth) * mapRange(impactLevel.get(), [0, 1], [0.7, 1]) },
    ],
  }));

  return (
    <>
      <Sprite
        sheet={art.impact}
        origin={SCREEN_ORIGIN}
        unitSize={fireWidth}
        timeSec={spraySec}
        animatedStyle={impactStyle}
      />
      <Sprite
        sheet={art.spray}
        origin={SCREEN_ORIGIN}
        unitSize={sprayLength}
        timeSec={spraySec}
        animatedStyle={sprayStyle}
      />
    </>
  );
}
