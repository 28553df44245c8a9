import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { MAX_INTENSITY } from '../../modules/simulation/simulation';
import { ChartCard } from './ChartCard';
import { getStartDelaySec, INTENSITY_COLUMN_COUNT, summarizeIntensity } from './debrief';
import { formatSeconds } from './formatSeconds';

/** The tallest column takes this share of the plot, which leaves room for the label of the marker. */
const PEAK_HEIGHT_PERCENT = 74;

/** A vertical line before the column at `columnIndex`, labeled on the side that has more room. */
function SqueezeMarker({ columnIndex }) {
  const { t } = useLocalization();
  const leftPercent = (100 * columnIndex) / INTENSITY_COLUMN_COUNT;
  const sideStyle =
    leftPercent < 50
      ? { left: `${leftPercent}%`, borderLeftWidth: 1 }
      : { right: `${100 - leftPercent}%`, borderRightWidth: 1 };
  return (
    <View style={[styles.marker, sideStyle]}>
      <Text variant="caption" maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.markerLabel}>
        {t('result.intensityChart.squeeze')}
      </Text>
    </View>
  );
}

export function IntensityChart({ debriefTrace, startIntensity }) {
  const localization = useLocalization();
  const { t, formatPercent } = localization;
  const summary = summarizeIntensity(debriefTrace, startIntensity);
  const startDelaySec = getStartDelaySec(debriefTrace);
  const hasDischarged = startDelaySec !== null;
  const figures = {
    start: formatPercent(startIntensity / MAX_INTENSITY),
    peak: formatPercent(summary.peakIntensity / MAX_INTENSITY),
    end: formatPercent(summary.endIntensity / MAX_INTENSITY),
    duration: formatSeconds(summary.durationSec, localization),
    startDelay: hasDischarged && formatSeconds(startDelaySec, localization),
  };
  return (
    <ChartCard
      title={t('result.intensityChart.title')}
      caption={t('result.intensityChart.caption', figures)}
      description={t(`result.intensityChart.${hasDischarged ? 'description' : 'descriptionNoDischarge'}`, figures)}
    >
      <View style={styles.columns}>
        {summary.columns.map(({ intensity, isDischarging }, columnIndex) => (
          <View
            key={columnIndex}
            style={[
              styles.column,
              { height: `${(PEAK_HEIGHT_PERCENT * intensity) / summary.peakIntensity}%` },
              !isDischarging && styles.idleColumn,
            ]}
          />
        ))}
      </View>
      {hasDischarged && <SqueezeMarker columnIndex={summary.squeezeColumnIndex} />}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  columns: { height: '100%', flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, minHeight: 2, marginHorizontal: 1, borderRadius: 2, backgroundColor: colors.accent },
  idleColumn: { opacity: 0.5 },
  marker: { position: 'absolute', top: 0, bottom: 0, paddingHorizontal: spacing.xs, borderColor: colors.text },
  markerLabel: { fontSize: 12 },
});
