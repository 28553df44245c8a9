import { StyleSheet, View } from 'react-native';
import { AgentThumbnail } from '../../components/AgentThumbnail';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { getAgent } from '../../modules/catalog/catalog';
import { isAnswerCorrect } from '../../modules/exercise/grading';
import { useLocalization } from '../../modules/localization/useLocalization';

const MARK_BY_STATUS = {
  correct: { name: 'check-circle-fill', color: 'success' },
  incorrect: { name: 'x-circle-fill', color: 'danger' },
};

function getOptionStatus(question, agentId, chosenAgentId) {
  if (chosenAgentId === null) {
    return 'unanswered';
  }
  if (isAnswerCorrect(question, agentId)) {
    return 'correct';
  }
  return agentId === chosenAgentId ? 'incorrect' : 'unchosen';
}

function AnswerOption({ agentId, status, isChosen, isLocked, onPress }) {
  const { t, localize } = useLocalization();
  const agentName = localize(getAgent(agentId).name);
  const mark = MARK_BY_STATUS[status];
  return (
    <Card
      isPadded={false}
      label={mark ? t(`exercise.options.${status}`, { agentName }) : agentName}
      isDisabled={status === 'unchosen'}
      disabled={isLocked || status !== 'unanswered'}
      onPress={onPress}
      style={[styles.option, mark && { borderColor: colors[mark.color] }]}
    >
      <AgentThumbnail agentId={agentId} height={52} />
      <View style={styles.name}>
        <Text variant="bodyStrong">{agentName}</Text>
        {isChosen && (
          <Text variant="caption" color="secondaryText">
            {t('exercise.yourAnswer')}
          </Text>
        )}
      </View>
      {mark && <Icon {...mark} size={24} />}
    </Card>
  );
}

/** The options of an exercise item. They are final, and marked, once `chosenAgentId` is not null. */
export function AnswerOptions({ item, chosenAgentId, isLocked, onChoose }) {
  return (
    <View style={styles.options}>
      {item.options.map((agentId) => (
        <AnswerOption
          key={agentId}
          agentId={agentId}
          status={getOptionStatus(item.question, agentId, chosenAgentId)}
          isChosen={agentId === chosenAgentId}
          isLocked={isLocked}
          onPress={() => onChoose(agentId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.raisedSurface,
    backgroundColor: colors.raisedSurface,
  },
  name: { flex: 1 },
});
