import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { MAX_TREND_LENGTH } from '../../modules/history/scoreTrend';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getScoreTone } from '../../modules/scoring/attemptStatus';
import { MAX_SCORE } from '../../modules/scoring/scoring';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 68;

function ScoreColumn({ attempt }) {
  const isSuccess = getScoreTone(attempt) === 'success';
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * attempt.score) / MAX_SCORE);
  return (
    <View style={styles.column}>
      <Text color={isSuccess ? 'success' : 'secondaryText'} isCentered maxFontSizeMultiplier={1.1} style={styles.score}>
        {attempt.score}
      </Text>
      <View style={[styles.bar, { height, backgroundColor: isSuccess ? colors.success : colors.muted }]} />
    </View>
  );
}

/** Draws a result of `getScoreTrend`. The columns that are still to be filled are drawn as stubs. */
export function ScoreTrendChart({ trend: { category, attempts, averageScore } }) {
  const { t } = useLocalization();
  const description = t('history.trend.description', { scores: attempts.map(({ score }) => score).join(', ') });
  return (
    <Card>
      <View style={styles.titleRow}>
        <Heading variant="bodyStrong">{t(`history.trend.titles.${category}`, { count: attempts.length })}</Heading>
        {attempts.length > 1 && (
          <Text variant="caption" color="secondaryText">
            {t('history.trend.average', { score: averageScore })}
          </Text>
        )}
      </View>
      <View accessible role="img" aria-label={description} style={styles.columns}>
        {attempts.map((attempt) => (
          <ScoreColumn key={attempt.id} attempt={attempt} />
        ))}
        {Array.from({ length: MAX_TREND_LENGTH - attempts.length }, (_, stubIndex) => (
          <View key={stubIndex} style={[styles.column, styles.bar, styles.stub]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1 },
  // The negative margin lets "100" overhang a narrow column instead of wrapping.
  score: { fontSize: 12, lineHeight: 18, marginHorizontal: -spacing.xs },
  bar: { borderRadius: 5 },
  stub: { height: MIN_BAR_HEIGHT, backgroundColor: colors.border },
});
