import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSettings } from '../../../modules/settings/useSettings';
import { canPlaceFire, isTrackingLost } from '../../../modules/spatial/placement';
import { getSurfaceGridPositions } from '../../../modules/spatial/surfaceDots';
import { useServices } from '../../../services/ServicesContext';
import { OutOfViewArrow } from './OutOfViewArrow';
import { PlacementPanel } from './PlacementPanel';
import { PlacementTapArea } from './PlacementTapArea';
import { SurfaceDots } from './SurfaceDots';
import { useHandControl } from './useHandControl';
import { useInterruption } from './useInterruption';
import { useSpatialCapabilities } from './useSpatialCapabilities';

/** The live view with world tracking, and what is drawn over it. It stays mounted from the scan through the run. */
export function TrackedRoom({
  model,
  viewport,
  cameraPose,
  fireFrame,
  handInput,
  placement,
  dispatch,
  isCameraActive,
  onFallbackToScreen,
  renderScene,
  renderSimulation,
}) {
  const { TrackingView } = useServices().spatialSession;
  const { settings } = useSettings();
  const { isHandTrackingSupported } = useSpatialCapabilities();
  const trackingViewRef = useRef(null);
  const gridPositions = useSharedValue([]);
  const interruption = useInterruption(placement, dispatch);

  const isRunning = placement.step === 'running';
  const hasHandTracking = settings.handTracking && isHandTrackingSupported;
  const isHandTrackingEnabled = hasHandTracking && isRunning && isCameraActive && interruption === null;
  const applyJoints = useHandControl({ isEnabled: isHandTrackingEnabled, fireFrame, viewport, handInput });

  // While tracking is lost the last pose is stale, and a fire drawn from it would stick to the screen.
  const isLost = isTrackingLost(placement);
  useEffect(() => {
    if (isLost) {
      cameraPose.set(null);
    }
  }, [cameraPose, isLost]);

  function applyPlanes(planes) {
    const pose = cameraPose.get();
    if (isRunning || pose === null) {
      return;
    }
    const positions = getSurfaceGridPositions(planes, pose.cameraPosition);
    gridPositions.set(positions);
    const hasSurface = positions.length > 0;
    if (hasSurface !== placement.hasSurface) {
      dispatch({ type: 'surfaceChanged', hasSurface });
    }
  }

  async function placeFire({ x, y }) {
    // A failed hit test leaves the anchor as it was, which to the learner is the same as a miss.
    const anchorPosition = await trackingViewRef.current.placeAnchor(x, y).catch(() => null);
    dispatch({ type: anchorPosition ? 'anchorPlaced' : 'placementMissed' });
  }

  const isPlacementEnabled = canPlaceFire(placement) && !isLost;
  return (
    <>
      <TrackingView
        ref={trackingViewRef}
        isActive={isCameraActive}
        isHandTrackingEnabled={isHandTrackingEnabled}
        cameraPose={cameraPose}
        onPlanesChange={applyPlanes}
        onTrackingChange={({ state, reason }) =>
          dispatch({ type: 'trackingChanged', trackingState: state, trackingReason: reason })
        }
        onHandChange={applyJoints}
        onError={() => dispatch({ type: 'cameraFailed' })}
        style={StyleSheet.absoluteFill}
      />
      {isPlacementEnabled && <SurfaceDots gridPositions={gridPositions} cameraPose={cameraPose} viewport={viewport} />}
      {placement.hasAnchor && renderScene({ hasExtinguisher: isRunning })}
      {placement.hasAnchor && <OutOfViewArrow cameraPose={cameraPose} fireFrame={fireFrame} viewport={viewport} />}
      {isPlacementEnabled && <PlacementTapArea hasCenterMark={!placement.hasAnchor} onTap={placeFire} />}
      {isRunning ? (
        renderSimulation({ interruption })
      ) : (
        <PlacementPanel
          model={model}
          cameraPose={cameraPose}
          placement={placement}
          dispatch={dispatch}
          hasHandTracking={hasHandTracking}
          onPlaceAtCenter={() => placeFire({ x: viewport.width / 2, y: viewport.height / 2 })}
          onFallbackToScreen={onFallbackToScreen}
        />
      )}
    </>
  );
}
