import { Deferred } from '../../components/Deferred';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHistory } from '../../modules/history/useHistory';
import { useLocalization } from '../../modules/localization/useLocalization';
import { AttemptRecord } from './AttemptRecord';
import { AttemptReport } from './AttemptReport';
import { MissingAttempt } from './MissingAttempt';
import { OutcomeCard } from './OutcomeCard';
import { OutcomeGlow } from './OutcomeGlow';

export function AttemptDetailScreen({ route }) {
  const { t } = useLocalization();
  const attempt = useHistory().attempts.find(({ id }) => id === route.params.attemptId);

  if (!attempt) {
    return <MissingAttempt />;
  }
  return (
    <Screen header={<ScreenHeader title={t('result.detailTitle')} />} background={<OutcomeGlow attempt={attempt} />}>
      <OutcomeCard attempt={attempt} />
      <AttemptRecord attempt={attempt} />
      <Deferred>
        <AttemptReport attempt={attempt} />
        <IconText icon="info" iconColor="secondaryText" variant="caption" color="secondaryText">
          {t('result.disclaimer')}
        </IconText>
      </Deferred>
    </Screen>
  );
}
