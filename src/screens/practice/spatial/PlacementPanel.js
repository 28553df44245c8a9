import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { isTrackingLost } from '../../../modules/spatial/placement';
import { DistancePanel } from './DistancePanel';
import { ScanIndicator } from './ScanIndicator';
import { ScreenSceneButton } from './ScreenSceneButton';
import { SetupPanel } from './SetupPanel';

const TRACKING_REASONS_WITH_HINT = ['excessiveMotion', 'insufficientLight', 'insufficientFeatures'];

/** The instruction and actions of each set-up step that needs world tracking. */
export function PlacementPanel({
  model,
  cameraPose,
  placement,
  dispatch,
  hasHandTracking,
  onPlaceAtCenter,
  onFallbackToScreen,
}) {
  const { t } = useLocalization();
  const { step, trackingReason, hasAnchor, hasPlacementMissed } = placement;
  const trackingHint = TRACKING_REASONS_WITH_HINT.includes(trackingReason)
    ? t(`spatial.trackingHints.${trackingReason}`)
    : null;
  const missNotice = hasPlacementMissed ? t('spatial.placing.missed') : null;

  if (step === 'surfaceTimeout') {
    return (
      <SetupPanel
        stepNumber={2}
        icon="scan"
        tone="warning"
        title={t('spatial.surfaceTimeout.title')}
        message={t('spatial.surfaceTimeout.message')}
        actions={
          <ButtonRow>
            <Button label={t('common.tryAgain')} onPress={() => dispatch({ type: 'scanRetried' })} />
            <ScreenSceneButton onPress={onFallbackToScreen} />
          </ButtonRow>
        }
      />
    );
  }
  if (step === 'scanning') {
    return (
      <>
        <ScanIndicator />
        <SetupPanel
          stepNumber={2}
          icon="scan"
          title={t('spatial.scanning.title')}
          message={trackingHint ?? t('spatial.scanning.message')}
          actions={<ScreenSceneButton variant="plain" isCompact onPress={onFallbackToScreen} />}
        />
      </>
    );
  }
  if (isTrackingLost(placement)) {
    return (
      <SetupPanel
        stepNumber={hasAnchor ? 3 : 2}
        icon="warning"
        tone="warning"
        title={t('spatial.interruptions.trackingLost.title')}
        message={trackingHint ?? t('spatial.trackingHints.default')}
        actions={<ScreenSceneButton onPress={onFallbackToScreen} />}
      />
    );
  }
  if (step === 'placing') {
    return (
      <SetupPanel
        stepNumber={2}
        icon="hand-tap"
        title={t('spatial.placing.title')}
        message={t('spatial.placing.message')}
        notice={missNotice}
        actions={<Button label={t('spatial.placing.placeAtCenter')} onPress={onPlaceAtCenter} />}
      />
    );
  }
  return (
    <DistancePanel
      model={model}
      cameraPose={cameraPose}
      hasHandTracking={hasHandTracking}
      notice={missNotice}
      onStart={() => dispatch({ type: 'runStarted' })}
    />
  );
}
