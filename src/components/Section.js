import { StyleSheet, View } from 'react-native';
import { Heading } from './Heading';
import { spacing } from './theme';

/** A heading, after an optional `leading` view, above its content. */
export function Section({ leading, title, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        {leading}
        <Heading style={styles.title}>{title}</Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
