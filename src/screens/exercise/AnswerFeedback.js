import { StyleSheet, View } from 'react-native';
import { BottomPanel } from '../../components/BottomPanel';
import { ClassSymbol } from '../../components/ClassSymbol';
import { CompatibilityReason } from '../../components/CompatibilityReason';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getAgent, getCompatibility, getRating } from '../../modules/catalog/catalog';
import { isAnswerCorrect } from '../../modules/exercise/grading';
import { useLocalization } from '../../modules/localization/useLocalization';

/** Says whether `agentId` answers `question`, why, and which class the fire is. */
export function AnswerFeedback({ question, agentId, ...panelProps }) {
  const { t, localize } = useLocalization();
  const compatibility = getCompatibility(agentId, question.classCode);
  const isCorrect = isAnswerCorrect(question, agentId);
  const tone = isCorrect ? 'success' : 'danger';
  const correctAgentNames = question.correct.map((correctAgentId) => localize(getAgent(correctAgentId).name));
  const verdict = t(`exercise.feedback.${getRating(compatibility)}`);

  useAnnouncement(verdict);

  return (
    <BottomPanel color={`${tone}Surface`} {...panelProps}>
      <View role="alert" style={styles.verdict}>
        <View style={styles.title}>
          <Icon name={isCorrect ? 'check-circle-fill' : 'x-circle-fill'} color={tone} size={26} />
          <Heading color={tone} style={styles.text}>
            {verdict}
          </Heading>
        </View>
        <CompatibilityReason compatibility={compatibility} />
      </View>
      <View style={styles.explanation}>
        <ClassSymbol classCode={question.classCode} size={26} />
        <View style={styles.text}>
          {!isCorrect && (
            <Text variant="captionStrong" color="success">
              {t('exercise.feedback.correctAnswer', {
                count: correctAgentNames.length,
                agentNames: correctAgentNames.join(', '),
              })}
            </Text>
          )}
          <Text variant="caption">{localize(question.explanation)}</Text>
        </View>
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
