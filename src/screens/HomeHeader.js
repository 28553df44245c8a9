import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '../components/Heading';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { colors, contentColumn, spacing } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { useLocalization } from '../modules/localization/useLocalization';

const ICONS_BY_TAB_NAME = {
  Learn: { normal: 'book-open', selected: 'book-open-fill' },
  Equipment: { normal: 'fire-extinguisher', selected: 'fire-extinguisher-fill' },
  Practice: { normal: 'crosshair', selected: 'crosshair-fill' },
  History: { normal: 'clock-counter-clockwise', selected: 'clock-counter-clockwise-fill' },
};

function Tab({ name, isSelected, onPress }) {
  const { t } = useLocalization();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accentText' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={ICONS_BY_TAB_NAME[name][isSelected ? 'selected' : 'normal']} color={color} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The app name, the Settings button and the top tab bar. */
export function HomeHeader({ tabState, navigation }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <Icon name="fire-fill" color="accent" size={26} />
        <Heading maxFontSizeMultiplier={1.4} style={styles.title}>
          {t('common.appName')}
        </Heading>
        <IconButton icon="gear" label={t('common.settings')} onPress={() => navigation.navigate('Settings')} />
      </View>
      <View role="tablist" style={styles.tabRow}>
        {tabState.routes.map(({ name }, tabIndex) => (
          <Tab
            key={name}
            name={name}
            isSelected={tabIndex === tabState.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  titleRow: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
  tabRow: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: colors.accent },
});
