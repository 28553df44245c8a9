import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { fireStills } from '../../../assets/stills';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Heading } from '../../components/Heading';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { getMissedQuestions, QUESTION_COUNT } from '../../modules/exercise/selection';
import { useDeferredHistory } from '../../modules/history/useHistory';
import { useLocalization } from '../../modules/localization/useLocalization';

export function ExerciseCard() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const missedCount = getMissedQuestions(useDeferredHistory().attempts).length;
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.texts}>
        <Text variant="overline" color="accentText">
          {t('learn.exercise.questionCount', { questionCount: QUESTION_COUNT })}
        </Text>
        <Heading maxFontSizeMultiplier={1.4}>{t('learn.exercise.title')}</Heading>
        {missedCount > 0 && (
          <Text variant="caption" color="secondaryText">
            {t('learn.exercise.missedCount', { count: missedCount })}
          </Text>
        )}
        <Button
          isCompact
          label={t('learn.exercise.start')}
          onPress={() => navigation.navigate('Exercise')}
          style={styles.button}
        />
      </View>
      <View style={styles.picture}>
        <Picture source={fireStills.K} style={StyleSheet.absoluteFill} />
        <Gradient from="left" color="surface" style={styles.fade} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { width: 184, gap: spacing.xs, marginLeft: spacing.lg, paddingVertical: spacing.lg },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
  picture: { flex: 1 },
  fade: { top: 0, bottom: 0, left: -1, width: '40%' },
});
