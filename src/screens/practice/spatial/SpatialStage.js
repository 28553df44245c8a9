import { StyleSheet, View } from 'react-native';
import { colors } from '../../../components/theme';
import { getCameraView } from '../../../modules/spatial/placement';
import { useServices } from '../../../services/ServicesContext';
import { AccessPage } from './AccessPage';
import { ClearSpacePanel } from './ClearSpacePanel';
import { TrackedRoom } from './TrackedRoom';
import { usePlacement } from './usePlacement';

/**
 * Spatial practice, from the camera permission to the run over the live view. Unmounting it releases the camera.
 *
 * - `cameraPose` is a shared value that it sets on every camera frame, and `fireFrame` one that is derived from it.
 * - `handInput` is `{ setAimPoint, setSqueezing }`, called while hand tracking is on.
 * - `renderScene({ hasExtinguisher })` draws the placed fire, and `renderSimulation({ interruption })` the controls.
 */
export function SpatialStage({ cameraPose, onFallbackToScreen, ...roomProps }) {
  const { CameraPreview } = useServices().spatialSession;
  const { placement, dispatch, isCameraActive } = usePlacement(cameraPose);
  const stepProps = { placement, dispatch, onFallbackToScreen };

  switch (getCameraView(placement)) {
    case 'preview':
      return (
        <View style={styles.stage}>
          <CameraPreview
            isActive={isCameraActive}
            onStopped={() => dispatch({ type: 'previewStopped' })}
            onError={() => dispatch({ type: 'cameraFailed' })}
            style={StyleSheet.absoluteFill}
          />
          <ClearSpacePanel {...stepProps} />
        </View>
      );
    case 'tracking':
      return (
        <View style={styles.stage}>
          <TrackedRoom {...stepProps} {...roomProps} cameraPose={cameraPose} isCameraActive={isCameraActive} />
        </View>
      );
    default:
      return <AccessPage {...stepProps} />;
  }
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
