import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../components/theme';

const ROW_DEPTHS = [1, 1.25, 1.5, 1.75, 2, 2.25];
const COLUMN_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const FIRE_DEPTH = 1.5;

function getDotStyle(depth, columnOffset) {
  const scale = 1 / depth;
  return {
    opacity: scale * (1 - Math.abs(columnOffset) / 5),
    transform: [
      { translateX: 48 * columnOffset * scale },
      { translateY: 130 * (scale - 1 / FIRE_DEPTH) },
      { scaleX: scale },
      { scaleY: scale / 2 },
    ],
  };
}

/** A flame on a floor of dots, as the learner is about to see it. It fills the height that the page has left. */
export function PlacementIllustration() {
  return (
    <Card aria-hidden isPadded={false} style={styles.card}>
      <View style={styles.origin}>
        <Gradient from="radial" color="accent" style={styles.glow} />
        {ROW_DEPTHS.flatMap((depth) =>
          COLUMN_OFFSETS.map((columnOffset) => (
            <View key={`${depth} ${columnOffset}`} style={[styles.dot, getDotStyle(depth, columnOffset)]} />
          )),
        )}
        <View style={styles.ring} />
        <View style={styles.flame}>
          <Icon name="fire-fill" color="accent" size={84} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 150, maxHeight: 280, alignItems: 'center', justifyContent: 'center' },
  origin: { width: 0, height: 0, marginTop: 36 },
  glow: { left: -140, top: -150, width: 280, height: 240, opacity: 0.35 },
  dot: {
    position: 'absolute',
    left: -6,
    top: -6,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  ring: {
    position: 'absolute',
    left: -52,
    top: -52,
    width: 104,
    height: 104,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.accent,
    transform: [{ scaleY: 0.32 }],
  },
  flame: { position: 'absolute', left: -42, top: -74 },
});
