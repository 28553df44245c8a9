import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { findModel, findScenario, getAgent } from '../../modules/catalog/catalog';
import { getAnswerCounts } from '../../modules/exercise/answerCounts';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getScoreTone, isAssessmentPassed, isWithdrawal } from '../../modules/scoring/attemptStatus';
import { MAX_POINTS, MAX_SCORE, PASS_SCORE } from '../../modules/scoring/scoring';
import { OutcomePicture } from './OutcomePicture';
import { SCORE_RING_OUTER_SIZE, ScoreRing } from './ScoreRing';

const HEADLINE_BY_OUTCOME = new Map([
  ['extinguished', { icon: 'check-circle-fill', titleKey: 'common.outcomes.extinguished' }],
  ['notExtinguished', { icon: 'fire-fill', titleKey: 'common.outcomes.notExtinguished' }],
  ['escalated', { icon: 'warning-fill', titleKey: 'common.outcomes.escalated' }],
  ['withdrewCorrectly', { icon: 'person-simple-run', titleKey: 'common.outcomes.withdrewCorrectly' }],
  ['criticalError', { icon: 'warning-octagon-fill', titleKey: 'common.outcomes.criticalError' }],
  ['completed', { icon: 'list-checks', titleKey: 'result.exerciseTitle' }],
]);
const UNKNOWN_OUTCOME_HEADLINE = { icon: 'file-text', titleKey: 'result.unknownTitle' };

/** Returns the `{ text, color }` of the line under the title, or null where there is none. */
function findStatus(attempt, t) {
  if (isAssessmentPassed(attempt)) {
    return { text: t('common.passedAssessment'), color: 'success' };
  }
  if (isWithdrawal(attempt)) {
    const text = t('result.score.decisions', { score: attempt.score, maxScore: MAX_POINTS.decisions });
    return { text, color: 'success' };
  }
  if (attempt.outcome === 'notExtinguished' && attempt.endReason === 'learnerLeft') {
    return { text: t('result.score.leftSafely'), color: 'success' };
  }
  if (attempt.mode === 'assessment' && attempt.score < PASS_SCORE) {
    return { text: t('result.score.notPassed', { passScore: PASS_SCORE }), color: getScoreTone(attempt) };
  }
  if (attempt.agentIdByQuestionId) {
    const { correctCount, answerCount: questionCount } = getAnswerCounts(attempt);
    return { text: t('result.score.correctAnswers', { correctCount, questionCount }), color: getScoreTone(attempt) };
  }
  return null;
}

function describeFire(scenario, model, { t, localize }) {
  const { classCode } = scenario;
  return model
    ? t('result.classAndAgent', { classCode, agentName: localize(getAgent(model.agentId).name) })
    : t('common.className', { classCode });
}

/** The outcome, the score and the pass label, under a picture of how the scenario ended. */
export function OutcomeCard({ attempt }) {
  const localization = useLocalization();
  const { t } = localization;
  const scenario = findScenario(attempt.scenarioId);
  const { icon, titleKey } = HEADLINE_BY_OUTCOME.get(attempt.outcome) ?? UNKNOWN_OUTCOME_HEADLINE;
  const status = findStatus(attempt, t);
  const tone = getScoreTone(attempt);
  const surfaceColor = `${tone}Surface`;
  const hasPicture = scenario !== undefined && HEADLINE_BY_OUTCOME.has(attempt.outcome);

  return (
    <Card isPadded={false} style={{ backgroundColor: colors[surfaceColor] }}>
      {hasPicture && <OutcomePicture outcome={attempt.outcome} scenario={scenario} fadeColor={surfaceColor} />}
      <View style={[styles.body, hasPicture ? styles.bodyOverPicture : styles.centeredBody]}>
        <ScoreRing
          score={attempt.score}
          maxScore={isWithdrawal(attempt) ? MAX_POINTS.decisions : MAX_SCORE}
          tone={tone}
        />
        <View style={styles.titleRow}>
          <Heading variant="display" maxFontSizeMultiplier={1.25} isCentered={!hasPicture} style={styles.title}>
            {t(titleKey)}
          </Heading>
          <Icon name={isAssessmentPassed(attempt) ? 'seal-check-fill' : icon} color={tone} size={28} />
        </View>
        {status && (
          <Text variant="button" color={status.color} isCentered={!hasPicture}>
            {status.text}
          </Text>
        )}
        <View>
          {scenario && (
            <Text variant="caption" color="secondaryText">
              {describeFire(scenario, findModel(attempt.modelId), localization)}
            </Text>
          )}
          <Text variant="caption" color="secondaryText">
            {t('result.notCertification')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, padding: spacing.lg },
  bodyOverPicture: { alignItems: 'flex-start', marginTop: -SCORE_RING_OUTER_SIZE - spacing.screen },
  centeredBody: { alignItems: 'center', paddingVertical: spacing.screen },
  titleRow: { maxWidth: '100%', marginTop: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
