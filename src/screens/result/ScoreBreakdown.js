import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { IconText } from '../../components/IconText';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getPointsTone } from '../../modules/scoring/attemptStatus';
import { MAX_POINTS, MIN_PASSING_AIM } from '../../modules/scoring/scoring';
import { clamp } from '../../utils/numbers';
import { getMissingRequirementIds, getTotalPoints } from './explanations';

function PointsRow({ name, points, maxPoints }) {
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.breakdown.pointsLabel', { name, points, maxPoints })}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="bodyStrong">
          {points}
          <Text color="secondaryText">{` / ${maxPoints}`}</Text>
        </Text>
      </View>
      <ProgressBar ratio={clamp(points / maxPoints, 0, 1)} color={getPointsTone(points, maxPoints)} />
    </View>
  );
}

function NotNeededRow({ name }) {
  const { t } = useLocalization();
  return (
    <View accessible style={styles.labels}>
      <Text style={styles.name}>{name}</Text>
      <Text color="secondaryText">{t('result.breakdown.notNeeded')}</Text>
    </View>
  );
}

function MissingRequirements({ requirementIds }) {
  const { t, formatPercent } = useLocalization();
  return (
    <View style={styles.requirements}>
      <Heading variant="bodyStrong">{t('result.requirements.title')}</Heading>
      {requirementIds.map((requirementId) => (
        <IconText key={requirementId} icon="x-circle-fill" iconColor="warning">
          {t(`result.requirements.${requirementId}`, { minAim: formatPercent(MIN_PASSING_AIM) })}
        </IconText>
      ))}
    </View>
  );
}

/** The four parts of the score, and why the score is less than their sum where it is. */
export function ScoreBreakdown({ attempt }) {
  const { t } = useLocalization();
  const { score, scoreBreakdown } = attempt;
  const totalPoints = getTotalPoints(scoreBreakdown);
  const requirementIds = getMissingRequirementIds(attempt);
  const limitId = attempt.outcome === 'criticalError' ? 'limitedByCriticalError' : 'limitedByRequirements';
  return (
    <Card>
      {Object.entries(MAX_POINTS).map(([partId, maxPoints]) => {
        const name = t(`result.breakdown.${partId}`);
        const points = scoreBreakdown[partId];
        return Number.isFinite(points) ? (
          <PointsRow key={partId} name={name} points={points} maxPoints={maxPoints} />
        ) : (
          <NotNeededRow key={partId} name={name} />
        );
      })}
      {totalPoints > score && (
        <Text variant="caption" color="secondaryText">
          {t(`result.breakdown.${limitId}`, { totalPoints, score })}
        </Text>
      )}
      {requirementIds.length > 0 && <MissingRequirements requirementIds={requirementIds} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  requirements: { gap: spacing.sm, marginTop: spacing.xs },
});
