import { Callout } from '../../components/Callout';
import { IconList } from '../../components/IconList';
import { ProcedureSteps } from '../../components/ProcedureSteps';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getAgent } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

export function ProcedureScreen({ route }) {
  const { t, localize } = useLocalization();
  const agent = getAgent(route.params.agentId);
  return (
    <Screen header={<ScreenHeader title={localize(agent.name)} />}>
      <Callout
        icon="siren"
        title={t('equipment.procedure.alarmFirst.title')}
        message={t('equipment.procedure.alarmFirst.body')}
      />
      <ProcedureSteps agent={agent} />
      <Section title={t('equipment.procedure.precautions')}>
        <IconList icon="warning" iconColor="warning" lines={localize(agent.precautions).split('\n')} />
      </Section>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('equipment.procedure.labelComesFirst')}
      </Text>
    </Screen>
  );
}
