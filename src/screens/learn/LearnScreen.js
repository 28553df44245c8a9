import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Heading } from '../../components/Heading';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListCardSegment } from '../../components/ListCardSegment';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { spacing } from '../../components/theme';
import { VirtualizedColumn } from '../../components/VirtualizedColumn';
import { agents, fireClasses } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { AgentRow } from './AgentRow';
import { ExerciseCard } from './ExerciseCard';
import { FireClassRow } from './FireClassRow';
import { LessonRow } from './LessonRow';
import { StartHereGrid } from './StartHereGrid';

function renderAgent({ item: agent, index }) {
  return (
    <ListCardSegment isFirst={index === 0} isLast={index === agents.length - 1}>
      <AgentRow agent={agent} />
    </ListCardSegment>
  );
}

export function LearnScreen({ navigation }) {
  const { t } = useLocalization();

  const header = (
    <View style={styles.header}>
      <Section title={t('learn.startHere.title')}>
        <StartHereGrid />
      </Section>
      <ExerciseCard />
      <Deferred>
        <Section title={t('learn.fireClasses')}>
          <ListCard>
            {fireClasses.map((fireClass) => (
              <FireClassRow key={fireClass.code} fireClass={fireClass} />
            ))}
          </ListCard>
        </Section>
        <ListCard>
          <LessonRow lessonId="classVsAgent" />
          <ListRow
            leading={<IconBadge name="table" />}
            title={t('learn.compare.title')}
            subtitle={t('learn.compare.subtitle')}
            onPress={() => navigation.navigate('CompareAgents')}
          />
        </ListCard>
        <Heading style={styles.agentsHeading}>{t('learn.agents')}</Heading>
      </Deferred>
    </View>
  );

  const footer = (
    <Card isPadded={false} style={styles.footer}>
      <LessonRow lessonId="regionalNote" />
    </Card>
  );

  return (
    <VirtualizedColumn
      data={agents}
      keyExtractor={(agent) => agent.id}
      renderItem={renderAgent}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  agentsHeading: { marginTop: spacing.sm },
  footer: { marginTop: spacing.xl },
});
