import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '../../../components/Heading';
import { Text } from '../../../components/Text';
import { colors, contentColumn, spacing } from '../../../components/theme';

const DOUBLE_TAP_WINDOW_MS = 350;

/**
 * One question or explanation. Its `actions` ignore touches for DOUBLE_TAP_WINDOW_MS after mounting, so
 * that a double tap cannot answer the next question. `actions` scroll with `children`, so they come after every cue.
 */
export function StepPanel({ overline, title, actions, children }) {
  const insets = useSafeAreaInsets();
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <View style={styles.titles}>
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
        <Heading variant="display" maxFontSizeMultiplier={1.4}>
          {title}
        </Heading>
      </View>
      {children}
      <View style={[styles.actions, !isInteractive && styles.inert]}>{actions}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background },
  content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.screen },
  titles: { gap: spacing.xs },
  actions: { gap: spacing.sm },
  inert: { pointerEvents: 'none' },
});
