import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

/** The picture is wider and higher than the viewport shows, so that it can drift without showing an edge. */
const UNIT_TO_WIDTH_RATIO = 0.64;
const DRIFT_UNITS = 0.12;
const DRIFT_RADIANS_PER_SECOND = 0.3;

/** The smoke that banks down from the ceiling once a fire has spread. */
export function RoomSmoke({ sheet, viewport, sceneState }) {
  const unitSize = viewport.width * UNIT_TO_WIDTH_RATIO;
  const smokeLevel = useSceneValue(sceneState, 'spreadLevel');
  const drift = useDerivedValue(() =>
    smokeLevel.get() > 0 ? Math.sin(sceneState.get().fireSec * DRIFT_RADIANS_PER_SECOND) * DRIFT_UNITS : 0,
  );
  const smokeStyle = useAnimatedStyle(() => ({
    opacity: smokeLevel.get() * 0.92,
    transform: [
      SEPARATE_LAYER,
      { translateX: drift.get() * unitSize },
      { translateY: (smokeLevel.get() - 1) * unitSize * 0.6 },
    ],
  }));
  return (
    <Sprite
      sheet={sheet}
      origin={{ x: viewport.width / 2, y: -0.1 * unitSize }}
      unitSize={unitSize}
      animatedStyle={smokeStyle}
    />
  );
}
