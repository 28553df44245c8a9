import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useLocalization } from '../../modules/localization/useLocalization';

export function MissingAttempt() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Screen hasTopInset>
      <EmptyState
        icon="clock-counter-clockwise"
        title={t('result.missing.title')}
        message={t('result.missing.message')}
      >
        <Button label={t('result.missing.action')} onPress={() => navigation.popTo('Home')} />
      </EmptyState>
    </Screen>
  );
}
