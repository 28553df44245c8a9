import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

const BADGE_SIZE = 28;

/** A card of `steps`, each `{ title, body }`. `title` is optional. */
export function NumberedList({ steps, style }) {
  return (
    <Card style={[styles.card, style]}>
      {steps.map(({ title, body }, stepIndex) => (
        <View key={body} style={styles.step}>
          <View style={styles.badge}>
            <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
              {stepIndex + 1}
            </Text>
          </View>
          <View style={styles.texts}>
            {title && <Text variant="bodyStrong">{title}</Text>}
            <Text color={title ? 'secondaryText' : 'text'}>{body}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, paddingTop: 2 },
});
