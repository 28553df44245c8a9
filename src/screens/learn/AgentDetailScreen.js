import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconList } from '../../components/IconList';
import { NumberedList } from '../../components/NumberedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { getAgent, getFireClassesByRating, getModelForAgent } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { AgentHero } from './AgentHero';
import { ClassCompatibilityRow } from './ClassCompatibilityRow';
import { PageTitle } from './PageTitle';
import { RatingSection } from './RatingSection';

// Each of these agent fields holds one point per line.
const POINT_LISTS = [
  { fieldName: 'applications', icon: 'check-circle', iconColor: 'success' },
  { fieldName: 'restrictions', icon: 'prohibit', iconColor: 'danger' },
  { fieldName: 'precautions', icon: 'warning', iconColor: 'warning' },
];

function ClassSection({ agentId, rating }) {
  const { t } = useLocalization();
  return (
    <RatingSection rating={rating} title={t(`learn.agent.ratings.${rating}`)}>
      {getFireClassesByRating(agentId, rating).map((fireClass) => (
        <ClassCompatibilityRow key={fireClass.code} agentId={agentId} fireClass={fireClass} />
      ))}
    </RatingSection>
  );
}

export function AgentDetailScreen({ navigation, route }) {
  const { t, localize } = useLocalization();
  const agent = getAgent(route.params.agentId);
  // The Viewer links back here. `pop` returns to a Viewer already in the stack instead of decoding its frames twice.
  const openViewer = () => navigation.navigate('Viewer', { modelId: getModelForAgent(agent.id).id }, { pop: true });
  return (
    <Screen
      header={<ScreenHeader title={t('learn.agent.title')} />}
      footer={<Button icon="cube" label={t('learn.agent.openViewer')} onPress={openViewer} />}
    >
      <AgentHero agentId={agent.id} />
      <PageTitle title={localize(agent.name)} summary={localize(agent.howItWorks)} />
      <ClassSection agentId={agent.id} rating="rated" />
      <Deferred>
        {POINT_LISTS.map(({ fieldName, icon, iconColor }) => (
          <Section key={fieldName} title={t(`learn.agent.${fieldName}`)}>
            <IconList icon={icon} iconColor={iconColor} lines={localize(agent[fieldName]).split('\n')} />
          </Section>
        ))}
        {agent.specialistSteps.length > 0 && (
          <Section title={t('learn.agent.specialistSteps')}>
            <NumberedList steps={agent.specialistSteps.map((step) => ({ body: localize(step) }))} />
          </Section>
        )}
        <ClassSection agentId={agent.id} rating="dangerous" />
        <ClassSection agentId={agent.id} rating="unrated" />
      </Deferred>
    </Screen>
  );
}
