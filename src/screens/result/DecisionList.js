import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocalization } from '../../modules/localization/useLocalization';
import { POINTS_PER_DECISION } from '../../modules/scoring/scoring';
import { getDecisionExplanations } from './explanations';

function DecisionRow({ decisionId, points }) {
  const { t } = useLocalization();
  const isCorrect = points > 0;
  const tone = isCorrect ? 'success' : 'danger';
  return (
    <ListRow
      accessible
      leading={<Icon name={isCorrect ? 'check-circle-fill' : 'x-circle-fill'} color={tone} size={24} />}
      title={t(`result.decisions.${decisionId}.title`)}
      subtitle={t(`result.decisions.${decisionId}.reason`)}
    >
      <Text variant="captionStrong" color={tone}>
        {t('result.decisions.points', { points, maxPoints: POINTS_PER_DECISION })}
      </Text>
    </ListRow>
  );
}

export function DecisionList({ attempt }) {
  const { t } = useLocalization();
  return (
    <Section title={t('result.decisions.title')}>
      <ListCard>
        {getDecisionExplanations(attempt).map(({ id, points }) => (
          <DecisionRow key={id} decisionId={id} points={points} />
        ))}
      </ListCard>
    </Section>
  );
}
