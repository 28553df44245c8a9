import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

/** A rounded surface. With `onPress` it is a button. */
export function Card({ isPadded = true, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
