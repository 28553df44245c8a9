import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassSymbol } from '../../components/ClassSymbol';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { findScenario } from '../../modules/catalog/catalog';
import { getAnswerCounts } from '../../modules/exercise/answerCounts';
import { getAttemptCategory } from '../../modules/history/attemptFilters';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getScoreTone, isAssessmentPassed, isWithdrawal } from '../../modules/scoring/attemptStatus';
import { MAX_POINTS } from '../../modules/scoring/scoring';

const NO_BREAK_SPACE = '\u00A0';
const SYMBOL_SIZE = 36;
const MAX_SCORE_FONT_SCALE = 1.3;
const KNOWN_OUTCOMES = [
  'extinguished',
  'notExtinguished',
  'escalated',
  'withdrewCorrectly',
  'criticalError',
  'completed',
];

/** Returns the mode of a run or the correct count of an exercise, or null where the attempt has neither. */
function getCategoryText(attempt, t) {
  const category = getAttemptCategory(attempt);
  if (category !== 'exercise') {
    return category && t(`common.modes.${category}`);
  }
  const { correctCount, answerCount } = getAnswerCounts(attempt);
  return answerCount > 0 ? t('history.row.correctCount', { correctCount, answerCount }) : null;
}

function AttemptSymbol({ type, classCode }) {
  if (classCode) {
    return <ClassSymbol classCode={classCode} size={SYMBOL_SIZE} />;
  }
  return <IconBadge name={type === 'exercise' ? 'list-checks' : 'fire'} size={SYMBOL_SIZE} />;
}

function AttemptScore({ attempt }) {
  const { t } = useLocalization();
  return (
    <View style={styles.score}>
      <Text variant="title" color={getScoreTone(attempt)} maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}>
        {isWithdrawal(attempt) ? `${attempt.score} / ${MAX_POINTS.decisions}` : attempt.score}
      </Text>
      {isWithdrawal(attempt) && (
        <Text color="success" maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE} style={styles.scoreUnit}>
          {t('history.row.decisions')}
        </Text>
      )}
    </View>
  );
}

/** `attempt` can come from another release: an unknown outcome, mode or scenario is left unnamed. */
export const AttemptRow = memo(function AttemptRow({ attempt }) {
  const { t, formatTime } = useLocalization();
  const navigation = useNavigation();
  const { id, type, outcome, score, scenarioId, startedAt } = attempt;

  const classCode = findScenario(scenarioId)?.classCode;
  const title = KNOWN_OUTCOMES.includes(outcome) ? t(`common.outcomes.${outcome}`) : t('history.row.unknownOutcome');
  const time = formatTime(startedAt).replaceAll(' ', NO_BREAK_SPACE);
  const details = [getCategoryText(attempt, t), time].filter(Boolean);
  const passLabel = isAssessmentPassed(attempt) && t('common.passedAssessment');
  const scoreLabel = isWithdrawal(attempt)
    ? t('history.row.decisionPoints', { score, maxPoints: MAX_POINTS.decisions })
    : t('history.row.score', { score });
  const labelParts = [title, classCode && t('common.className', { classCode }), ...details, scoreLabel, passLabel];

  return (
    <ListRow
      label={labelParts.filter(Boolean).join(', ')}
      leading={<AttemptSymbol type={type} classCode={classCode} />}
      title={title}
      subtitle={details.join(' · ')}
      trailing={<AttemptScore attempt={attempt} />}
      onPress={() => navigation.navigate('AttemptDetail', { attemptId: id })}
    >
      {passLabel && (
        <Text variant="captionStrong" color="success">
          {passLabel}
        </Text>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end' },
  scoreUnit: { fontSize: 12, lineHeight: 16 },
});
