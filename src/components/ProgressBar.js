import { StyleSheet, View } from 'react-native';
import { colors, radii } from './theme';

/** A static bar filled to `ratio` (0 to 1). It is decorative: the figure stands beside it in text. */
export function ProgressBar({ ratio, color = 'accent', style }) {
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
