import notices from '../../../assets/licenses/notices.json';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';

export function LicenseDetailScreen({ route }) {
  const { name, licenseId, text } = [...notices.artwork, ...notices.libraries].find(
    (notice) => notice.name === route.params.name,
  );
  return (
    <Screen header={<ScreenHeader title={licenseId} />}>
      <Heading>{name}</Heading>
      {/* A license is shown in its original English in both languages. */}
      <Text variant="caption" color="secondaryText" accessibilityLanguage="en" lang="en" selectable>
        {text}
      </Text>
    </Screen>
  );
}
