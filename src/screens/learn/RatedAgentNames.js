import { Text } from '../../components/Text';
import { getAgentsByRating } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

export function RatedAgentNames({ classCode }) {
  const { t, localize } = useLocalization();
  const agentNames = getAgentsByRating(classCode, 'rated').map((agent) => localize(agent.shortName));
  return (
    <Text variant="caption" color="success">
      {t('learn.ratedAgents', { agentNames: agentNames.join(' · ') })}
    </Text>
  );
}
