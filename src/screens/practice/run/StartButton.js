import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** Starts or resumes the clock, but only once `sceneImages` are loaded. If they failed, it offers a retry instead. */
export function StartButton({ sceneImages, label, isDisabled = false, onPress }) {
  const { t } = useLocalization();
  if (sceneImages.status === 'failed') {
    return (
      <>
        <Callout tone="danger" message={t('practice.briefing.loadFailed')} />
        <Button label={t('common.tryAgain')} onPress={sceneImages.retryLoading} />
      </>
    );
  }
  const isLoading = sceneImages.status === 'loading';
  return (
    <Button
      icon="play-fill"
      label={isLoading ? t('practice.briefing.loading') : label}
      isDisabled={isLoading || isDisabled}
      onPress={onPress}
    />
  );
}
