import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getRecommendationDetails } from './recommendationDetails';

export function RecommendationList({ recommendationIds, classCode, agentId }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const recommendations = getRecommendationDetails(recommendationIds, { classCode, agentId });
  if (recommendations.length === 0) {
    return null;
  }
  return (
    <Section title={t('result.recommendations.title')}>
      <ListCard>
        {recommendations.map(({ textId, icon, link }) => (
          <ListRow
            key={textId}
            leading={<IconBadge name={icon} size={40} />}
            title={t(`result.recommendations.${textId}.title`)}
            subtitle={t(`result.recommendations.${textId}.body`)}
            onPress={() => navigation.navigate(link.routeName, link.params)}
          >
            <Text variant="captionStrong" color="accentText" style={styles.link}>
              {t(`result.recommendations.links.${link.textId}`, { classCode })}
            </Text>
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: spacing.xs },
});
