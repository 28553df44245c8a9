import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ClassSymbol } from '../../components/ClassSymbol';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../modules/localization/useLocalization';
import { getPointsTone } from '../../modules/scoring/attemptStatus';

export function LatestScores({ latestScoreByClass, onSelectClass }) {
  const { t } = useLocalization();
  return (
    <Card>
      <Heading variant="bodyStrong">{t('practice.tab.latestScores')}</Heading>
      <View style={styles.row}>
        {Object.entries(latestScoreByClass).map(([classCode, score]) => (
          <Touchable
            key={classCode}
            label={t(score === null ? 'practice.tab.classUntried' : 'practice.tab.classScore', { classCode, score })}
            onPress={() => onSelectClass(classCode)}
            style={styles.cell}
          >
            <ClassSymbol classCode={classCode} />
            <Text variant="bodyStrong" color={score === null ? 'secondaryText' : getPointsTone(score)}>
              {score ?? '–'}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
