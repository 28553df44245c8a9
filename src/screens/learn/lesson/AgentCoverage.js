import { StyleSheet, View } from 'react-native';
import { AgentThumbnail } from '../../../components/AgentThumbnail';
import { Card } from '../../../components/Card';
import { ClassSymbol } from '../../../components/ClassSymbol';
import { CompatibilityReason } from '../../../components/CompatibilityReason';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../components/theme';
import { getCompatibility, getFireClassesByRating } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';

const LINE_WIDTH = 2;

/** A tree diagram from one extinguisher to each class that its agent is rated for. */
export function AgentCoverage({ section }) {
  const { localize } = useLocalization();
  const ratedClasses = getFireClassesByRating(section.agentId, 'rated');
  return (
    <>
      <Text color="secondaryText">{localize(section.body)}</Text>
      <Card style={styles.card}>
        <AgentThumbnail agentId={section.agentId} height={108} />
        <View style={styles.branches}>
          {ratedClasses.map(({ code }, classIndex) => (
            <View key={code} style={styles.branch}>
              <View
                style={[
                  styles.trunk,
                  classIndex === 0 && styles.trunkStart,
                  classIndex === ratedClasses.length - 1 && styles.trunkEnd,
                ]}
              />
              <View style={styles.connector} />
              <ClassSymbol classCode={code} />
              <View style={styles.reason}>
                <CompatibilityReason isCompact compatibility={getCompatibility(section.agentId, code)} />
              </View>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  branches: { flex: 1 },
  branch: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trunk: { position: 'absolute', top: 0, bottom: 0, width: LINE_WIDTH, backgroundColor: colors.accent },
  trunkStart: { top: '50%' },
  trunkEnd: { bottom: '50%' },
  connector: { width: spacing.md, height: LINE_WIDTH, backgroundColor: colors.accent },
  reason: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
