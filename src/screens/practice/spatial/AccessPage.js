import { ArNoticePage } from './ArNoticePage';
import { CameraFailedPage } from './CameraFailedPage';
import { PermissionDeniedPage } from './PermissionDeniedPage';
import { PermissionPage } from './PermissionPage';
import { SetupPage } from './SetupPage';

/** The page of each placement step that shows no camera. */
export function AccessPage({ placement, dispatch, onFallbackToScreen }) {
  switch (placement.step) {
    case 'permissionExplanation':
    case 'requestingPermission':
      return (
        <PermissionPage
          isRequesting={placement.step === 'requestingPermission'}
          onContinue={() => dispatch({ type: 'permissionRequested' })}
          onFallbackToScreen={onFallbackToScreen}
        />
      );
    case 'permissionDenied':
      return <PermissionDeniedPage onFallbackToScreen={onFallbackToScreen} />;
    case 'arNotice':
      return (
        <ArNoticePage
          onContinue={() => dispatch({ type: 'arNoticeAcknowledged' })}
          onFallbackToScreen={onFallbackToScreen}
        />
      );
    case 'cameraFailed':
      return (
        <CameraFailedPage onRetry={() => dispatch({ type: 'cameraRetried' })} onFallbackToScreen={onFallbackToScreen} />
      );
    default:
      return <SetupPage />;
  }
}
