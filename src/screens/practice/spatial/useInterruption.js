import { useLocalization } from '../../../modules/localization/useLocalization';
import { getInterruptionType } from '../../../modules/spatial/placement';

/** Returns what the simulation's pause card shows, `{ title, message, canResume, isPermanent, onResume }`, or null. */
export function useInterruption(placement, dispatch) {
  const { t } = useLocalization();
  const interruptionType = getInterruptionType(placement);
  if (interruptionType === null) {
    return null;
  }
  return {
    title: t(`spatial.interruptions.${interruptionType}.title`),
    message: t(`spatial.interruptions.${interruptionType}.message`),
    canResume: interruptionType === 'trackingRestored',
    isPermanent: interruptionType === 'cameraFailed',
    onResume: () => dispatch({ type: 'runResumed' }),
  };
}
