import { useDerivedValue } from 'react-native-reanimated';
import { isFinitePoint } from '../../../modules/simulation/aimZones';
import { Discharge } from './Discharge';
import { HeldOutlet } from './HeldOutlet';
import { getOutletLayout, getOutletPose } from './outletPose';
import { toScreenPoint } from './sceneLayout';

/** What the learner holds and what leaves it. It is fixed to the screen, not to the fire. */
export function HeldExtinguisher({ art, viewport, layoutFrame, fireFrame, runValues, sceneState, isMotionReduced }) {
  const { aimPoint, chargeRatio } = runValues;
  const outletLayout = getOutletLayout(viewport, art.spray.isPoured);
  const target = useDerivedValue(() => {
    const frame = fireFrame.get();
    return frame.isVisible && isFinitePoint(aimPoint.get())
      ? { ...toScreenPoint(aimPoint.get(), frame), fireWidth: frame.width }
      : { x: layoutFrame.x, y: layoutFrame.y, fireWidth: layoutFrame.width };
  });
  const outletPose = useDerivedValue(() => getOutletPose(target.get(), outletLayout));
  return (
    <>
      <Discharge
        art={art}
        sprayLength={outletLayout.sprayLength}
        outletPose={outletPose}
        target={target}
        fireWidth={layoutFrame.width}
        sceneState={sceneState}
        chargeRatio={chargeRatio}
        isMotionReduced={isMotionReduced}
      />
      <HeldOutlet
        picture={art.outlet}
        launchAngle={art.spray.launchAngle}
        reach={outletLayout.reach}
        outletPose={outletPose}
      />
    </>
  );
}
