import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { getChargeSeconds, TICKS_PER_SECOND } from '../../../modules/simulation/simulation';

const TICKS_PER_STATE_ANNOUNCEMENT = 5 * TICKS_PER_SECOND;

function createAnnouncement(eventName, runState, t) {
  switch (eventName) {
    case 'pinPulled':
      return t('practice.spoken.pinOut');
    case 'leverBlocked':
      return t('practice.spoken.leverBlocked');
    case 'tick':
      return runState.elapsedTickCount % TICKS_PER_STATE_ANNOUNCEMENT === 0
        ? t('practice.spoken.state', { intensity: Math.ceil(runState.intensity), seconds: getChargeSeconds(runState) })
        : null;
    case 'ended':
      return t(`practice.endings.${runState.endReason}`, { context: runState.agentId });
    default:
      return null;
  }
}

/** Speaks the run's events, and its state every five seconds, through the screen reader. */
export function useRunAnnouncements(controller) {
  const { t } = useLocalization();
  useEffect(
    () =>
      controller?.subscribe((eventName) => {
        const announcement = createAnnouncement(eventName, controller.getRunState(), t);
        if (announcement !== null) {
          AccessibilityInfo.announceForAccessibility(announcement);
        }
      }),
    [controller, t],
  );
}
