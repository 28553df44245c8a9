import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CompatibilityNote } from '../../components/CompatibilityNote';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getExplanationIds } from './explanations';

/** What happened and why. `scenario` and `agentId` are undefined where the catalog lacks them. */
export function ExplanationCard({ attempt, scenario, agentId, action }) {
  const { t } = useLocalization();
  const explanationIds = getExplanationIds(attempt, scenario);
  if (explanationIds.length === 0) {
    return null;
  }
  return (
    <Card>
      <Heading>{t('result.explanation.title')}</Heading>
      {explanationIds.map((explanationId) => (
        <Text key={explanationId}>{t(`result.explanation.${explanationId}`)}</Text>
      ))}
      {scenario && agentId && (
        <CompatibilityNote agentId={agentId} classCode={scenario.classCode} style={styles.note} />
      )}
      {attempt.isPinSkipped && <Text>{t('result.explanation.pinSkipped')}</Text>}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, borderRadius: radii.small },
});
