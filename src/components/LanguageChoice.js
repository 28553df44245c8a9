import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../modules/localization/useLocalization';
import { useSettings } from '../modules/settings/useSettings';
import { Chip } from './Chip';
import { spacing } from './theme';

const NATIVE_NAME_BY_LANGUAGE = { en: 'English', es: 'Español' };

export function LanguageChoice() {
  const { t } = useLocalization();
  const { settings, updateSettings } = useSettings();
  return (
    <View role="radiogroup" aria-label={t('common.language')} style={styles.row}>
      {Object.entries(NATIVE_NAME_BY_LANGUAGE).map(([language, nativeName]) => (
        <Chip
          key={language}
          label={nativeName}
          isSelected={settings.language === language}
          onPress={() => updateSettings({ language })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
