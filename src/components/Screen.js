import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, spacing } from './theme';

/**
 * A scrolling column of `children` between a fixed `header` and a fixed `footer`, over an optional `background`.
 * The header keeps clear of the status bar; a screen with none, outside the Home tabs, sets `hasTopInset`.
 */
export function Screen({ header, footer, background, hasTopInset = false, contentStyle, scrollViewRef, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, hasTopInset && { paddingTop: insets.top }]}>
      {background}
      {header}
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
  },
  footer: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
