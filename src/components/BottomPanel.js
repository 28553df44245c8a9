import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, radii, spacing } from './theme';

/** A panel at the bottom of a screen. Its `children` scroll above a fixed `action` when they exceed its height limit. */
export function BottomPanel({ color = 'background', action, style, children, ...viewProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.panel, { backgroundColor: colors[color], paddingBottom: insets.bottom + spacing.md }, style]}
      {...viewProps}
    >
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    maxHeight: '62%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  action: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
