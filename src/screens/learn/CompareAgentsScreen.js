import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomPanel } from '../../components/BottomPanel';
import { CompatibilityNote } from '../../components/CompatibilityNote';
import { RatingMark } from '../../components/RatingMark';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { getCompatibility } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { CompatibilityTable } from './CompatibilityTable';
import { PageTitle } from './PageTitle';

function LegendEntry({ rating, hasWarning }) {
  const { t } = useLocalization();
  return (
    <View style={styles.legendEntry}>
      <RatingMark rating={rating} hasWarning={hasWarning} size={18} />
      <Text variant="caption" color="secondaryText" style={styles.legendText}>
        {t(`learn.ratings.${hasWarning ? 'splash' : rating}`)}
      </Text>
    </View>
  );
}

export function CompareAgentsScreen() {
  const { t } = useLocalization();
  const [selection, setSelection] = useState(getCompatibility('water', 'K'));
  return (
    <View style={styles.screen}>
      <Screen header={<ScreenHeader title={t('learn.compare.title')} />} contentStyle={styles.content}>
        <PageTitle title={t('learn.compare.heading')} summary={t('learn.compare.instructions')} />
        <CompatibilityTable selection={selection} onSelect={setSelection} />
        <View style={styles.legend}>
          <LegendEntry rating="rated" />
          <LegendEntry rating="unrated" />
          <LegendEntry rating="dangerous" />
          <LegendEntry rating="unrated" hasWarning />
        </View>
      </Screen>
      <BottomPanel aria-live="polite" style={styles.panel}>
        <CompatibilityNote agentId={selection.agentId} classCode={selection.classCode} />
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height limit keeps the note next to the table on a tablet.
  screen: { flex: 1, maxHeight: 960, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendText: { flexShrink: 1 },
  panel: { maxHeight: '40%', paddingTop: spacing.sm },
});
