import { StyleSheet } from 'react-native';
import { GoogleArNotice } from '../../components/GoogleArNotice';
import { Heading } from '../../components/Heading';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';

const ICON_BY_STATEMENT = { noAccount: 'lock-key', onDevice: 'device-mobile', camera: 'camera', deletion: 'trash' };

export function PrivacyScreen() {
  const { t } = useLocalization();
  return (
    <Screen header={<ScreenHeader title={t('settings.pages.Privacy')} />}>
      <Heading variant="display" maxFontSizeMultiplier={1.4}>
        {t('settings.privacy.title')}
      </Heading>
      <ListCard>
        {Object.entries(ICON_BY_STATEMENT).map(([statement, icon]) => (
          <ListRow
            key={statement}
            leading={<IconBadge name={icon} size={40} />}
            title={t(`settings.privacy.${statement}.title`)}
            subtitle={t(`settings.privacy.${statement}.description`)}
            style={styles.statement}
          />
        ))}
      </ListCard>
      <Heading style={styles.googleHeading}>{t('settings.privacy.googleTitle')}</Heading>
      <GoogleArNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { alignItems: 'flex-start' },
  googleHeading: { marginTop: spacing.sm },
});
