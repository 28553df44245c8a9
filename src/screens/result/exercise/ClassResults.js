import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ClassSymbol } from '../../../components/ClassSymbol';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { getPointsTone } from '../../../modules/scoring/attemptStatus';

export function ClassResults({ classResults }) {
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      {classResults.map(({ classCode, correctCount, answerCount }) => {
        const tone = getPointsTone(correctCount, answerCount);
        return (
          <View
            key={classCode}
            accessible
            role="img"
            aria-label={t('exercise.report.classResult', { classCode, correctCount, answerCount })}
            style={styles.column}
          >
            <ClassSymbol classCode={classCode} size={36} />
            <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.4}>
              {`${correctCount}/${answerCount}`}
            </Text>
            <ProgressBar ratio={correctCount / answerCount} color={tone} style={styles.bar} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { alignSelf: 'stretch' },
});
