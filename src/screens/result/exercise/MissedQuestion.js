import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ClassSymbol } from '../../../components/ClassSymbol';
import { CompatibilityNote } from '../../../components/CompatibilityNote';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../components/theme';
import { findAgent } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';

function Verdicts({ title, agentIds, classCode }) {
  return (
    <>
      <Text variant="overline" color="secondaryText" style={styles.verdictTitle}>
        {title}
      </Text>
      {agentIds.map((agentId) => (
        <CompatibilityNote key={agentId} agentId={agentId} classCode={classCode} style={styles.note} />
      ))}
    </>
  );
}

/** A question, the verdict on the chosen `agentId` if the catalog has it, and the verdict on each correct agent. */
export function MissedQuestion({ question, agentId }) {
  const { t, localize } = useLocalization();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ClassSymbol classCode={question.classCode} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{localize(question.scenario)}</Text>
          <Text variant="caption" color="secondaryText">
            {localize(question.explanation)}
          </Text>
        </View>
      </View>
      {findAgent(agentId) && (
        <Verdicts title={t('exercise.yourAnswer')} agentIds={[agentId]} classCode={question.classCode} />
      )}
      <Verdicts title={t('exercise.report.rightAnswer')} agentIds={question.correct} classCode={question.classCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  verdictTitle: { paddingHorizontal: spacing.sm },
  note: { padding: spacing.md, borderRadius: radii.small },
});
