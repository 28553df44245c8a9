import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import notices from '../../../assets/licenses/notices.json';
import { Heading } from '../../components/Heading';
import { ListCard } from '../../components/ListCard';
import { ListCardSegment } from '../../components/ListCardSegment';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { VirtualizedColumn } from '../../components/VirtualizedColumn';
import { useLocalization } from '../../modules/localization/useLocalization';
import { SettingsSection } from './SettingsSection';

function NoticeRow({ notice: { name, licenseId } }) {
  const navigation = useNavigation();
  return <ListRow title={name} subtitle={licenseId} onPress={() => navigation.navigate('LicenseDetail', { name })} />;
}

function ListHeader() {
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      <Text color="secondaryText">{t('settings.licenses.introduction')}</Text>
      <SettingsSection title={t('settings.licenses.artwork')}>
        <ListCard>
          {notices.artwork.map((notice) => (
            <NoticeRow key={notice.name} notice={notice} />
          ))}
        </ListCard>
      </SettingsSection>
      <Heading variant="overline" color="secondaryText">
        {t('settings.licenses.libraries')}
      </Heading>
    </View>
  );
}

function renderLibrary({ item, index }) {
  return (
    <ListCardSegment isFirst={index === 0} isLast={index === notices.libraries.length - 1}>
      <NoticeRow notice={item} />
    </ListCardSegment>
  );
}

export function LicensesScreen() {
  const { t } = useLocalization();
  return (
    <>
      <ScreenHeader title={t('settings.pages.Licenses')} />
      <VirtualizedColumn
        data={notices.libraries}
        keyExtractor={({ name }) => name}
        renderItem={renderLibrary}
        ListHeaderComponent={ListHeader}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
