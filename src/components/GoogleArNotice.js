import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../modules/localization/useLocalization';
import { useServices } from '../services/ServicesContext';
import { FailureCallout } from './FailureCallout';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { spacing } from './theme';

const URL_BY_LINK_NAME = {
  service: 'https://play.google.com/store/apps/details?id=com.google.ar.core',
  privacyPolicy: 'https://policies.google.com/privacy',
  terms: 'https://policies.google.com/terms',
};

/** The disclosure and links that Google requires of an app that uses ARCore. The caller supplies the heading. */
export function GoogleArNotice() {
  const { t } = useLocalization();
  const { system } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);

  function openLink(url) {
    setFailedUrl(null);
    system.openUrl(url).catch(() => setFailedUrl(url));
  }

  return (
    <View style={styles.notice}>
      <Text>{t('settings.googleAr.disclosure')}</Text>
      <Text color="secondaryText">{t('settings.googleAr.collection')}</Text>
      <ListCard>
        {Object.entries(URL_BY_LINK_NAME).map(([linkName, url]) => (
          <ListRow
            key={linkName}
            role="link"
            title={t(`settings.googleAr.links.${linkName}`)}
            trailing={<Icon name="arrow-square-out" color="accentText" size={20} />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListCard>
      {failedUrl && (
        <FailureCallout message={t('settings.googleAr.linkFailed')}>
          <Text variant="captionStrong" selectable>
            {failedUrl}
          </Text>
        </FailureCallout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
});
