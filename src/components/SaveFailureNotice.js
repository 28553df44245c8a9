import { StyleSheet } from 'react-native';
import { useLocalization } from '../modules/localization/useLocalization';
import { Button } from './Button';
import { FailureCallout } from './FailureCallout';
import { spacing } from './theme';

/** Says that a change is in memory only, and offers to write it again. */
export function SaveFailureNotice({ message, onRetry }) {
  const { t } = useLocalization();
  return (
    <FailureCallout message={message}>
      <Button variant="secondary" isCompact label={t('common.tryAgain')} onPress={onRetry} style={styles.button} />
    </FailureCallout>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
