import { StyleSheet, View } from 'react-native';
import { Heading } from './Heading';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { spacing } from './theme';

/** A centered icon, title and message for an empty or failed state. `children` are its actions. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} tone={tone} size={80} />
      <Heading isCentered>{title}</Heading>
      {message && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.sm },
});
