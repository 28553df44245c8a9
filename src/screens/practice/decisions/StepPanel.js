import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '../../../components/Heading';
import { Text } from '../../../components/Text';
import { colors, contentColumn, spacing } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDoubleTapGuard } from '../../../components/useDoubleTapGuard';
import { useIsShortScreen } from '../useIsShortScreen';

/** One question or explanation. `children` scroll, and `actions` stay in view, so "Get out" is never out of sight. */
export function StepPanel({ overline, title, actions, children }) {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isInputLocked = useDoubleTapGuard(title);

  useAnnouncement(title);

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.column}>
        <View style={styles.titles}>
          <Text variant="overline" color="accentText" maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
          <Heading variant={isShortScreen ? 'title' : 'display'} maxFontSizeMultiplier={1.2}>
            {title}
          </Heading>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.column, isInputLocked && styles.inert]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.md, backgroundColor: colors.background },
  column: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.screen },
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
  inert: { pointerEvents: 'none' },
});
