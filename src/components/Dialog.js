import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from './Heading';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

/**
 * A modal that is shown while it is mounted. Android back and VoiceOver's escape gesture call `onRequestClose`.
 * `children` are its actions.
 */
export function Dialog({ icon, tone, title, message, onRequestClose, children }) {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + spacing.screen, paddingBottom: insets.bottom + spacing.screen };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onRequestClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.content, padding]}>
        {/* A collapsed view is not the native parent of its children, and would miss their escape gesture. */}
        <View collapsable={false} style={styles.dialog} onAccessibilityEscape={onRequestClose}>
          {icon && <IconBadge name={icon} tone={tone} size={52} />}
          <Heading>{title}</Heading>
          {message && <Text color="secondaryText">{message}</Text>}
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.screen },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
