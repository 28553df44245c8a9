import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FailureCallout } from '../../../components/FailureCallout';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useServices } from '../../../services/ServicesContext';
import { ScreenSceneButton } from './ScreenSceneButton';
import { SetupPage } from './SetupPage';

export function PermissionDeniedPage({ onFallbackToScreen }) {
  const { t } = useLocalization();
  const { spatialSession } = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openSystemSettings() {
    setHasOpenFailed(false);
    spatialSession.openSystemSettings().catch(() => setHasOpenFailed(true));
  }

  return (
    <SetupPage
      footer={
        <>
          <ScreenSceneButton variant="primary" onPress={onFallbackToScreen} />
          <Button label={t('spatial.permissionDenied.openSettings')} variant="secondary" onPress={openSystemSettings} />
        </>
      }
    >
      {hasOpenFailed && <FailureCallout message={t('spatial.permissionDenied.openFailed')} />}
      <EmptyState
        icon="camera-slash"
        tone="warning"
        title={t('spatial.permissionDenied.title')}
        message={t('spatial.permissionDenied.message')}
      />
    </SetupPage>
  );
}
