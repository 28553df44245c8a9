import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { useLeaveConfirmation } from '../../components/useLeaveConfirmation';
import { isAnswerCorrect } from '../../modules/exercise/grading';
import { useLocalization } from '../../modules/localization/useLocalization';
import { useHaptics } from '../../modules/settings/useHaptics';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOptions } from './AnswerOptions';
import { QuestionPrompt } from './QuestionPrompt';
import { useExercise } from './useExercise';

export function ExerciseScreen({ navigation }) {
  const { t } = useLocalization();
  const triggerFeedback = useHaptics();
  const scrollViewRef = useRef(null);
  const exercise = useExercise();
  const { item, itemIndex, itemCount, isLastItem, answerCount, chosenAgentId } = exercise;
  const isInputLocked = useDoubleTapGuard(`${itemIndex}:${answerCount}`);
  const { isConfirmingLeave, confirmLeave, cancelLeave } = useLeaveConfirmation(
    answerCount > 0 && answerCount < itemCount,
  );

  function chooseAgent(agentId) {
    triggerFeedback(isAnswerCorrect(item.question, agentId) ? 'success' : 'error');
    exercise.submitAnswer(agentId);
  }

  function showResult() {
    if (navigation.isFocused()) {
      navigation.replace('Result', { attemptId: exercise.attemptId });
    }
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        hasCloseIcon
        trailing={
          <Text variant="caption" color="secondaryText">
            {t('exercise.progress', { questionNumber: itemIndex + 1, questionCount: itemCount })}
          </Text>
        }
      >
        <ProgressBar ratio={answerCount / itemCount} />
      </ScreenHeader>
      <Screen
        key={itemIndex}
        scrollViewRef={scrollViewRef}
        contentStyle={[styles.content, chosenAgentId && styles.answered]}
      >
        <QuestionPrompt question={item.question} wasMissed={item.wasMissed} />
        <AnswerOptions item={item} chosenAgentId={chosenAgentId} isLocked={isInputLocked} onChoose={chooseAgent} />
      </Screen>
      {chosenAgentId && (
        <AnswerFeedback
          question={item.question}
          agentId={chosenAgentId}
          onLayout={() => scrollViewRef.current?.scrollToEnd()}
          action={
            <Button
              label={t(isLastItem ? 'exercise.seeResult' : 'exercise.nextQuestion')}
              disabled={isInputLocked}
              onPress={isLastItem ? showResult : exercise.showNextItem}
            />
          }
        />
      )}
      {isConfirmingLeave && (
        <ConfirmDialog
          title={t('exercise.leave.title')}
          message={t('exercise.leave.message')}
          confirmLabel={t('exercise.leave.confirm')}
          cancelLabel={t('exercise.leave.cancel')}
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingTop: spacing.sm },
  answered: { paddingBottom: spacing.md },
});
