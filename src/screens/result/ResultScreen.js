import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { useHistory } from '../../modules/history/useHistory';
import { useLocalization } from '../../modules/localization/useLocalization';
import { isWithdrawal } from '../../modules/scoring/attemptStatus';
import { AttemptReport } from './AttemptReport';
import { MissingAttempt } from './MissingAttempt';
import { OutcomeCard } from './OutcomeCard';
import { OutcomeGlow } from './OutcomeGlow';
import { useResultNavigation } from './useResultNavigation';

export function ResultScreen({ route }) {
  const { t } = useLocalization();
  const { attempts, hasWriteFailed, retrySave, getDebriefTrace } = useHistory();
  const attempt = attempts.find(({ id }) => id === route.params.attemptId);
  const { goHome, retryAttempt, chooseScenario } = useResultNavigation(attempt);

  if (!attempt) {
    return <MissingAttempt />;
  }
  return (
    <Screen
      hasTopInset
      background={<OutcomeGlow attempt={attempt} />}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('result.retry')} onPress={retryAttempt} />
          <Button label={t('result.done')} onPress={goHome} />
        </ButtonRow>
      }
    >
      <OutcomeCard attempt={attempt} />
      {hasWriteFailed && <SaveFailureNotice message={t('history.saveFailed')} onRetry={retrySave} />}
      <AttemptReport
        attempt={attempt}
        debriefTrace={getDebriefTrace(attempt.id)}
        explanationAction={
          isWithdrawal(attempt) && (
            <Button
              variant="secondary"
              icon="shuffle"
              isCompact
              label={t('result.anotherScenario')}
              onPress={chooseScenario}
            />
          )
        }
      />
    </Screen>
  );
}
