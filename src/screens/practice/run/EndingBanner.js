import { Callout } from '../../../components/Callout';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useRunSnapshot } from './useRunSnapshot';

const TONE_BY_OUTCOME = { extinguished: 'success', notExtinguished: 'warning', escalated: 'danger' };

const selectRunState = (snapshot) => snapshot.runState;

/** Says what to do now, while the scene plays the ending. */
export function EndingBanner({ controller }) {
  const { t } = useLocalization();
  const { outcome, endReason, agentId } = useRunSnapshot(controller, selectRunState);
  return <Callout tone={TONE_BY_OUTCOME[outcome]} title={t(`practice.endings.${endReason}`, { context: agentId })} />;
}
