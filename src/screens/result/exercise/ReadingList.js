import { useNavigation } from '@react-navigation/native';
import { ClassSymbol } from '../../../components/ClassSymbol';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { findRecommendedFireClass } from '../../../modules/exercise/recommendations';
import { useLocalization } from '../../../modules/localization/useLocalization';

const LEADING_SIZE = 40;

const LINK_BY_RECOMMENDATION_ID = new Map([
  ['compareAgents', { iconName: 'table', routeName: 'CompareAgents' }],
  ['readWhenToGetOut', { iconName: 'door-open', routeName: 'Lesson', params: { lessonId: 'whenToGetOut' } }],
  ['tryGuidedRun', { iconName: 'compass', routeName: 'PracticeSetup', params: { mode: 'guided' } }],
]);

function isKnownRecommendation(recommendationId) {
  return LINK_BY_RECOMMENDATION_ID.has(recommendationId) || findRecommendedFireClass(recommendationId) !== undefined;
}

function RecommendationRow({ recommendationId }) {
  const { t, localize } = useLocalization();
  const navigation = useNavigation();

  const fireClass = findRecommendedFireClass(recommendationId);
  if (fireClass) {
    return (
      <ListRow
        leading={<ClassSymbol classCode={fireClass.code} size={LEADING_SIZE} />}
        title={t('exercise.report.reviewClass', { classCode: fireClass.code })}
        subtitle={localize(fireClass.name)}
        onPress={() => navigation.navigate('FireClassDetail', { classCode: fireClass.code })}
      />
    );
  }

  const { iconName, routeName, params } = LINK_BY_RECOMMENDATION_ID.get(recommendationId);
  return (
    <ListRow
      leading={<IconBadge name={iconName} size={LEADING_SIZE} />}
      title={t(`exercise.report.recommendations.${recommendationId}.title`)}
      subtitle={t(`exercise.report.recommendations.${recommendationId}.subtitle`)}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}

/** Links for the known ids among `recommendationIds`. Renders nothing if there are none. */
export function ReadingList({ recommendationIds }) {
  const { t } = useLocalization();
  const knownIds = recommendationIds.filter(isKnownRecommendation);
  if (knownIds.length === 0) {
    return null;
  }
  return (
    <Section title={t('exercise.report.readNext')}>
      <ListCard>
        {knownIds.map((recommendationId) => (
          <RecommendationRow key={recommendationId} recommendationId={recommendationId} />
        ))}
      </ListCard>
    </Section>
  );
}
