import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { NumberedList } from '../../../components/NumberedList';
import { ProcedureSteps } from '../../../components/ProcedureSteps';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { getAgent } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { AgentRow } from '../AgentRow';

export function LessonCallout({ section }) {
  const { localize } = useLocalization();
  return <Callout tone={section.tone} message={localize(section.body)} />;
}

export function Steps({ section }) {
  const { localize } = useLocalization();
  const steps = section.items.map(({ title, body }) => ({ title: localize(title), body: localize(body) }));
  return <NumberedList steps={steps} />;
}

export function PassProcedure() {
  return <ProcedureSteps />;
}

export function Checklist({ section }) {
  const { localize } = useLocalization();
  return (
    <ListCard>
      {section.items.map(({ iconName, title }, itemIndex) => (
        <ListRow
          key={itemIndex}
          leading={<IconBadge name={iconName} tone={section.tone} size={40} />}
          title={localize(title)}
          titleVariant="body"
        />
      ))}
    </ListCard>
  );
}

export function TopicCards({ section }) {
  const { localize } = useLocalization();
  return section.items.map(({ iconName, title, keyPoint, body }, itemIndex) => (
    <Card key={itemIndex}>
      <View style={styles.cardHeader}>
        <IconBadge name={iconName} size={40} />
        <View style={styles.cardTitle}>
          <Text variant="bodyStrong">{localize(title)}</Text>
          {keyPoint && (
            <Text variant="bodyStrong" color="accentText">
              {localize(keyPoint)}
            </Text>
          )}
        </View>
      </View>
      <Text color="secondaryText">{localize(body)}</Text>
    </Card>
  ));
}

export function AgentLinks({ section }) {
  const { localize } = useLocalization();
  return (
    <ListCard>
      {section.items.map(({ agentId, body }) => (
        <AgentRow key={agentId} agent={getAgent(agentId)}>
          <Text variant="caption" color="secondaryText">
            {localize(body)}
          </Text>
        </AgentRow>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cardTitle: { flex: 1 },
});
