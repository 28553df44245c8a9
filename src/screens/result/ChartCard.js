import { PixelRatio, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { AIM_CHART_BOUNDS } from './debrief';

const MIN_CARD_WIDTH = 132;
const PLOT_ASPECT_RATIO =
  (AIM_CHART_BOUNDS.maxX - AIM_CHART_BOUNDS.minX) / (AIM_CHART_BOUNDS.maxY - AIM_CHART_BOUNDS.minY);

/** A plot between a `title` and a `caption`. A screen reader reads `description` in place of all three. */
export function ChartCard({ title, caption, description, children }) {
  return (
    <Card
      accessible
      role="img"
      aria-label={description}
      isPadded={false}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * PixelRatio.getFontScale() }]}
    >
      <Text variant="captionStrong">{title}</Text>
      <View style={styles.plot}>{children}</View>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: spacing.md },
  plot: { width: '100%', aspectRatio: PLOT_ASPECT_RATIO },
});
