import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../modules/localization/useLocalization';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { contentColumn, sizes, spacing } from './theme';

/** The top bar of a stack screen, below the status bar. `children` replace `title`. */
export function ScreenHeader({ title, hasCloseIcon = false, trailing, children }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The second tap of a double tap arrives after this screen has lost focus, and would close the screen under it.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon={hasCloseIcon ? 'x' : 'caret-left'}
        label={t(hasCloseIcon ? 'common.close' : 'common.back')}
        onPress={closeScreen}
      />
      <View style={styles.center}>
        {children}
        {title && (
          <Heading variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  center: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
