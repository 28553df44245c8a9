import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useLocalization } from '../../modules/localization/useLocalization';

const ICON_BY_CATEGORY = { guided: 'crosshair', free: 'compass', assessment: 'exam', exercise: 'list-checks' };

function PracticeButton() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return <Button label={t('history.empty.action')} onPress={() => navigation.navigate('Practice')} />;
}

export function EmptyHistory() {
  const { t } = useLocalization();
  return (
    <Screen contentStyle={styles.narrowColumn}>
      <EmptyState icon="clock-counter-clockwise" title={t('history.empty.title')} message={t('history.empty.message')}>
        <PracticeButton />
      </EmptyState>
    </Screen>
  );
}

export function EmptyFilter({ category, onShowAll }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={ICON_BY_CATEGORY[category]}
        title={t(`history.emptyFilter.${category}.title`)}
        message={t(`history.emptyFilter.${category}.message`)}
      >
        {category === 'exercise' ? (
          <Button label={t('history.emptyFilter.startExercise')} onPress={() => navigation.navigate('Exercise')} />
        ) : (
          <PracticeButton />
        )}
        <Button variant="plain" label={t('history.emptyFilter.showAll')} onPress={onShowAll} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Breaks the title into two balanced lines.
  narrowColumn: { maxWidth: 336 },
});
