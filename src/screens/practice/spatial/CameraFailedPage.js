import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { ScreenSceneButton } from './ScreenSceneButton';
import { SetupPage } from './SetupPage';

export function CameraFailedPage({ onRetry, onFallbackToScreen }) {
  const { t } = useLocalization();
  return (
    <SetupPage
      footer={
        <>
          <ScreenSceneButton variant="primary" onPress={onFallbackToScreen} />
          <Button label={t('common.tryAgain')} variant="secondary" onPress={onRetry} />
        </>
      }
    >
      <EmptyState
        icon="camera-slash"
        tone="danger"
        title={t('spatial.cameraFailed.title')}
        message={t('spatial.cameraFailed.message')}
      />
    </SetupPage>
  );
}
