import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../../components/SwitchRow';
import { colors, radii } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useSettings } from '../../../modules/settings/useSettings';

export function OneFingerSwitch() {
  const { t } = useLocalization();
  const { settings, updateSettings } = useSettings();
  return (
    <SwitchRow
      title={t('practice.controls.oneFinger')}
      subtitle={t('practice.controls.oneFingerHint')}
      isOn={settings.oneFingerControl}
      onChange={(oneFingerControl) => updateSettings({ oneFingerControl })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.card, backgroundColor: colors.raisedSurface },
});
