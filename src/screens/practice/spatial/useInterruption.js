import { useTranslation } from 'react-i18next';
import { getInterruptionType } from '../../../modules/spatial/placement';

/** Returns what the simulation's pause dialog shows, `{ title, message, canResume, onResume }`, or null. */
export function useInterruption(placement, dispatch) {
  const { t } = useTranslation();
  const interruptionType = getInterruptionType(placement);
  if (interruptionType === null) {
    return null;
  }
  return {
    title: t(`spatial.interruptions.${interruptionType}.title`),
    message: t(`spatial.interruptions.${interruptionType}.message`),
    canResume: interruptionType === 'trackingRestored',
    onResume: () => dispatch({ type: 'runResumed' }),
  };
}
