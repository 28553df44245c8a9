import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fireStills } from '../../../assets/stills';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Picture } from '../../components/Picture';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../components/theme';
import { getLatestScoreByClass, suggestNextClass } from '../../modules/history/progress';
import { useDeferredHistory } from '../../modules/history/useHistory';
import { useLocalization } from '../../modules/localization/useLocalization';
import { PASS_SCORE } from '../../modules/scoring/scoring';
import { LatestScores } from './LatestScores';

function GuidedCard({ classCode, onPress }) {
  const { t } = useLocalization();
  return (
    <Card isPadded={false} onPress={onPress}>
      <Picture source={fireStills[classCode]} style={styles.still} />
      <View style={styles.guidedRow}>
        <View style={styles.guidedTexts}>
          <Text variant="overline" color="accentText">
            {t('practice.tab.nextUp', { classCode })}
          </Text>
          <Text variant="title">{t('common.modes.guided')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('practice.modeSummaries.guided')}
          </Text>
        </View>
        <View style={styles.playBadge}>
          <Icon name="play-fill" color="onAccent" size={20} />
        </View>
      </View>
    </Card>
  );
}

function ModeCard({ mode, icon, onPress }) {
  const { t } = useLocalization();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconBadge name={icon} />}
        title={t(`common.modes.${mode}`)}
        titleVariant="title"
        subtitle={t(`practice.modeSummaries.${mode}`, { passScore: PASS_SCORE })}
        onPress={onPress}
        style={styles.modeRow}
      />
    </Card>
  );
}

export function PracticeScreen({ navigation }) {
  const { attempts } = useDeferredHistory();
  const latestScoreByClass = useMemo(() => getLatestScoreByClass(attempts), [attempts]);
  const nextClassCode = suggestNextClass(latestScoreByClass);
  const openSetup = (mode, classCode) => navigation.navigate('PracticeSetup', { mode, classCode });
  return (
    <Screen contentStyle={styles.content}>
      <GuidedCard classCode={nextClassCode} onPress={() => openSetup('guided', nextClassCode)} />
      <ModeCard mode="free" icon="compass" onPress={() => openSetup('free', nextClassCode)} />
      <ModeCard mode="assessment" icon="exam" onPress={() => openSetup('assessment')} />
      <LatestScores latestScoreByClass={latestScoreByClass} onSelectClass={(code) => openSetup('guided', code)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  still: { width: '100%', aspectRatio: 1.85 },
  guidedRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  guidedTexts: { flex: 1 },
  playBadge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  modeRow: { paddingVertical: spacing.lg },
});
