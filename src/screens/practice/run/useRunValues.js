import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getSweptRange } from '../../../modules/simulation/coverage';
import { getChargeRatio } from '../../../modules/simulation/simulation';

/** Mirrors the run of `controller` into shared values, which drive the scene and the gauges with no React render. */
export function useRunValues({ controller, scenario, aimPoint }) {
  const intensity = useSharedValue(scenario.startIntensity);
  const chargeRatio = useSharedValue(1);
  const isDischarging = useSharedValue(false);
  const sweptRange = useSharedValue(getSweptRange([]));

  useEffect(
    () =>
      controller?.subscribe(() => {
        const runState = controller.getRunState();
        intensity.set(runState.intensity);
        chargeRatio.set(getChargeRatio(runState));
        isDischarging.set(controller.getSnapshot().isSqueezing);
        sweptRange.set(getSweptRange(runState.dischargeSamples));
      }),
    [controller, intensity, chargeRatio, isDischarging, sweptRange],
  );

  return useMemo(
    () => ({ intensity, chargeRatio, isDischarging, sweptRange, aimPoint }),
    [intensity, chargeRatio, isDischarging, sweptRange, aimPoint],
  );
}
