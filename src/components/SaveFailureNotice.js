import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { FailureCallout } from './FailureCallout';
import { spacing } from './theme';

/** Says that a change is in memory only, and offers to write it again. */
export function SaveFailureNotice({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <FailureCallout message={message}>
      <Button variant="secondary" isCompact label={t('common.tryAgain')} onPress={onRetry} style={styles.button} />
    </FailureCallout>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
