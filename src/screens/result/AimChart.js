import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { BASE_ZONE } from '../../modules/simulation/aimZones';
import { ChartCard } from './ChartCard';
import { AIM_CHART_BOUNDS, summarizeAim } from './debrief';

const MIN_MARK_SIZE = 5;
const MAX_MARK_SIZE = 12;

/** The tongues of the flame silhouette, in fire widths. Each is a circle with one square corner, turned upward. */
const FLAME_TONGUES = [
  { x: -0.26, y: 0.16, diameter: 0.5, degrees: 32 },
  { x: 0.26, y: 0.2, diameter: 0.52, degrees: 56 },
  { x: 0, y: 0.32, diameter: 0.66, degrees: 47 },
];

/** Returns the absolute position, as percentages of the plot, of a rectangle given in fire widths. */
function getPlotRectangle({ minX, maxX, minY, maxY }) {
  const plotWidth = AIM_CHART_BOUNDS.maxX - AIM_CHART_BOUNDS.minX;
  const plotHeight = AIM_CHART_BOUNDS.maxY - AIM_CHART_BOUNDS.minY;
  return {
    position: 'absolute',
    left: `${(100 * (minX - AIM_CHART_BOUNDS.minX)) / plotWidth}%`,
    top: `${(100 * (AIM_CHART_BOUNDS.maxY - maxY)) / plotHeight}%`,
    width: `${(100 * (maxX - minX)) / plotWidth}%`,
    height: `${(100 * (maxY - minY)) / plotHeight}%`,
  };
}

function FlameTongue({ x, y, diameter, degrees }) {
  const radius = diameter / 2;
  const rectangle = getPlotRectangle({ minX: x - radius, maxX: x + radius, minY: y - radius, maxY: y + radius });
  return <View style={[styles.tongue, rectangle, { transform: [{ scaleY: 1.5 }, { rotate: `${degrees}deg` }] }]} />;
}

/** The area of a mark grows with the time spent there. */
function AimMark({ x, y, zone, tickCount }) {
  const size = Math.min(MAX_MARK_SIZE, MIN_MARK_SIZE * Math.sqrt(tickCount));
  return (
    <View
      style={[
        styles.mark,
        getPlotRectangle({ minX: x, maxX: x, minY: y, maxY: y }),
        {
          width: size,
          height: size,
          margin: -size / 2,
          backgroundColor: zone === 'base' ? colors.text : colors.warning,
        },
      ]}
    />
  );
}

export function AimChart({ debriefTrace, startIntensity }) {
  const { t, formatPercent } = useLocalization();
  const aim = summarizeAim(debriefTrace, startIntensity);
  const shares = aim && {
    base: formatPercent(aim.shareByZone.base),
    flames: formatPercent(aim.shareByZone.flames),
    offTarget: formatPercent(aim.shareByZone.offTarget),
  };
  return (
    <ChartCard
      title={t('result.aimChart.title')}
      caption={aim ? t('result.aimChart.caption', shares) : t('result.aimChart.noDischarge')}
      description={aim ? t('result.aimChart.description', shares) : t('result.aimChart.noDischarge')}
    >
      {FLAME_TONGUES.map((tongue) => (
        <FlameTongue key={tongue.x} {...tongue} />
      ))}
      <View style={styles.baseZone} />
      {aim?.marks.map((mark, markIndex) => (
        <AimMark key={markIndex} {...mark} />
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  tongue: { borderRadius: '50%', borderTopLeftRadius: 0, backgroundColor: '#55301E' },
  baseZone: {
    ...getPlotRectangle({ ...BASE_ZONE, minX: -BASE_ZONE.halfWidth, maxX: BASE_ZONE.halfWidth }),
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.success,
    borderRadius: 6,
    backgroundColor: `${colors.success}1F`,
  },
  mark: { borderRadius: radii.full, opacity: 0.9 },
});
