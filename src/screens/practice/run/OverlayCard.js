import { ScrollView, StyleSheet, View } from 'react-native';
import { Heading } from '../../../components/Heading';
import { colors, radii, spacing } from '../../../components/theme';

/** A card under the status rows while the clock is stopped. `children` scroll, and `actions` stay in view. */
export function OverlayCard({ title, actions, children }) {
  return (
    <View style={styles.area}>
      <View style={styles.card}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  card: { flexShrink: 1, borderRadius: radii.sheet, backgroundColor: colors.surface, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.screen, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
