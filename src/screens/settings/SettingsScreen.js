import { Deferred } from '../../components/Deferred';
import { Icon } from '../../components/Icon';
import { LanguageChoice } from '../../components/LanguageChoice';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useLocalization } from '../../modules/localization/useLocalization';
import { useSettings } from '../../modules/settings/useSettings';
import { useServices } from '../../services/ServicesContext';
import { DeleteAllDataButton } from './DeleteAllDataButton';
import { SettingsSection } from './SettingsSection';

const ICON_BY_SETTING_NAME = {
  assistedAim: 'crosshair',
  oneFingerControl: 'hand-tap',
  haptics: 'vibrate',
  handTracking: 'hand',
};

const ICON_BY_ROUTE_NAME = { SafetyNoticeReview: 'shield-check', Privacy: 'lock-key', Licenses: 'file-text' };

export function SettingsScreen({ navigation }) {
  const { t } = useLocalization();
  const { system } = useServices();
  const { settings, hasWriteFailed, updateSettings, retrySave } = useSettings();
  return (
    <Screen header={<ScreenHeader title={t('common.settings')} />}>
      {hasWriteFailed && <SaveFailureNotice message={t('settings.saveFailed')} onRetry={retrySave} />}

      <SettingsSection title={t('common.language')}>
        <LanguageChoice />
      </SettingsSection>

      <SettingsSection title={t('settings.sections.controls')}>
        <ListCard>
          {Object.entries(ICON_BY_SETTING_NAME).map(([name, icon]) => (
            <SwitchRow
              key={name}
              leading={<Icon name={icon} color="accent" />}
              title={t(`settings.switches.${name}.title`)}
              subtitle={t(`settings.switches.${name}.description`)}
              isOn={settings[name]}
              onChange={(isOn) => updateSettings({ [name]: isOn })}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="secondaryText">
          {t('settings.handTrackingAvailability')}
        </Text>
      </SettingsSection>

      <Deferred>
        <SettingsSection title={t('settings.sections.about')}>
          <ListCard>
            {Object.entries(ICON_BY_ROUTE_NAME).map(([routeName, icon]) => (
              <ListRow
                key={routeName}
                leading={<Icon name={icon} color="accent" />}
                title={t(`settings.pages.${routeName}`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </ListCard>
        </SettingsSection>

        <DeleteAllDataButton />
        <Text variant="caption" color="secondaryText" isCentered>
          {t('settings.version', { version: system.getAppVersion() })}
        </Text>
      </Deferred>
    </Screen>
  );
}
