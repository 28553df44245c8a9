import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { getScoreTrend } from '../../modules/history/scoreTrend';
import { useLocalization } from '../../modules/localization/useLocalization';
import { ScoreTrendChart } from './ScoreTrendChart';

/** What precedes the rows: `children`, the chart, the count and "Clear history". */
export function HistorySummary({ attempts, onClear, children }) {
  const { t, formatNumber } = useLocalization();
  const trend = useMemo(() => getScoreTrend(attempts), [attempts]);
  return (
    <View style={styles.summary}>
      {children}
      {trend && <ScoreTrendChart trend={trend} />}
      <View style={styles.countRow}>
        <Text variant="bodyStrong">
          {t('history.sessionCount', { count: attempts.length, formattedCount: formatNumber(attempts.length) })}
        </Text>
        <Button
          variant="plain"
          isCompact
          label={t('history.clear.open')}
          onPress={onClear}
          style={styles.clearButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  countRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  clearButton: { paddingHorizontal: 0 },
});
