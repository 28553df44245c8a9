import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { CompatibilityReason } from '../../components/CompatibilityReason';
import { Deferred } from '../../components/Deferred';
import { IconList } from '../../components/IconList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { getAgentsByRating, getCompatibility, getFireClass } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { AgentRow } from './AgentRow';
import { FireClassPicture } from './FireClassPicture';
import { PageTitle } from './PageTitle';
import { RatingSection } from './RatingSection';

export function FireClassDetailScreen({ navigation, route }) {
  const { t, localize } = useLocalization();
  const { classCode } = route.params;
  const fireClass = getFireClass(classCode);
  return (
    <Screen
      header={<ScreenHeader title={t('common.className', { classCode })} />}
      footer={
        <Button
          icon="crosshair"
          label={t('learn.fireClass.practice', { classCode })}
          onPress={() => navigation.navigate('PracticeSetup', { mode: 'guided', classCode })}
        />
      }
    >
      <Card isPadded={false}>
        <FireClassPicture classCode={classCode} aspectRatio={1.7} />
      </Card>
      <PageTitle title={localize(fireClass.name)} summary={localize(fireClass.fuels)} />
      <Callout tone="warning" message={localize(fireClass.keyPoint)} />
      <Section title={t('learn.fireClass.examples')}>
        <IconList icon="fire" lines={fireClass.examples.map((example) => localize(example))} />
      </Section>
      <Deferred>
        {['rated', 'dangerous', 'unrated'].map((rating) => (
          <RatingSection key={rating} rating={rating} title={t(`learn.fireClass.ratings.${rating}`)}>
            {getAgentsByRating(classCode, rating).map((agent) => (
              <AgentRow key={agent.id} agent={agent}>
                <CompatibilityReason isCompact compatibility={getCompatibility(agent.id, classCode)} />
              </AgentRow>
            ))}
          </RatingSection>
        ))}
      </Deferred>
    </Screen>
  );
}
