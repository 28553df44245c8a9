import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '../../../components/Heading';
import { Text } from '../../../components/Text';
import { colors, contentColumn, spacing } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDoubleTapGuard } from '../../../components/useDoubleTapGuard';

/** One question or explanation. `actions` scroll with `children`, so that they come after every cue. */
export function StepPanel({ overline, title, actions, children }) {
  const insets = useSafeAreaInsets();
  const isInputLocked = useDoubleTapGuard(title);

  useAnnouncement(title);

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
      <View style={[styles.actions, isInputLocked && styles.inert]}>{actions}</View>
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
