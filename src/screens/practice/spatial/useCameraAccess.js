import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSettings } from '../../../modules/settings/useSettings';
import { useServices } from '../../../services/ServicesContext';

/** Makes the device calls of the placement steps that come before the camera opens, and dispatches their results. */
export function useCameraAccess(step, dispatch) {
  const { spatialSession } = useServices();
  const { settings } = useSettings();

  const loadAccess = useEffectEvent(async () => {
    const { isWorldTrackingSupported, isGoogleArService } = await spatialSession.getCapabilities();
    if (!isWorldTrackingSupported) {
      dispatch({ type: 'cameraFailed' });
      return;
    }
    const permissionStatus = await spatialSession.getPermissionStatus();
    dispatch({ type: 'loaded', permissionStatus, isArNoticeRequired: isGoogleArService && !settings.hasSeenArNotice });
  });

  const requestPermission = useEffectEvent(async () => {
    const permissionStatus = await spatialSession.requestPermission();
    dispatch({ type: permissionStatus === 'granted' ? 'permissionGranted' : 'permissionDenied' });
  });

  const rereadPermission = useEffectEvent(async () => {
    if ((await spatialSession.getPermissionStatus()) === 'granted') {
      dispatch({ type: 'permissionGranted' });
    }
  });

  useEffect(() => {
    const reportFailure = () => dispatch({ type: 'cameraFailed' });
    if (step === 'loading') {
      loadAccess().catch(reportFailure);
    } else if (step === 'requestingPermission') {
      requestPermission().catch(reportFailure);
    } else if (step === 'permissionDenied') {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          rereadPermission().catch(reportFailure);
        }
      });
      return () => subscription.remove();
    }
    return undefined;
  }, [dispatch, step]);
}
