import { useDerivedValue } from 'react-native-reanimated';
import { isFinitePoint } from '../../../modules/simulation/aimZones';
import { Discharge } from './Discharge';
import { HeldOutlet } from './HeldOutlet';
import { HeldValve } from './HeldValve';
import { getOutletPose, getOutletRest, toScreenPoint } from './sceneLayout';

/** What the learner holds and what leaves it. It is fixed to the screen, not to the fire. */
export function HeldExtinguisher({ art, viewport, layoutFrame, fireFrame, runValues, sceneState, isCalm }) {
  const { aimPoint, chargeRatio } = runValues;
  const outletRest = getOutletRest(viewport);
  const target = useDerivedValue(() => {
    const frame = fireFrame.get();
    return frame.isVisible && isFinitePoint(aimPoint.get())
      ? { ...toScreenPoint(aimPoint.get(), frame), fireWidth: frame.width }
      : { ...outletRest.target, fireWidth: layoutFrame.width };
  });
  const outletPose = useDerivedValue(() => getOutletPose(target.get(), outletRest));
  return (
    <>
      <Discharge
        art={art}
        outletRest={outletRest}
        outletPose={outletPose}
        target={target}
        fireWidth={layoutFrame.width}
        sceneState={sceneState}
        chargeRatio={chargeRatio}
        isCalm={isCalm}
      />
      <HeldOutlet
        picture={art.outlet}
        launchAngle={art.spray.launchAngle}
        outletRest={outletRest}
        outletPose={outletPose}
        viewport={viewport}
      />
      <HeldValve art={art} viewport={viewport} sceneState={sceneState} />
    </>
  );
}
