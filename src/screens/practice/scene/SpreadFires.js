import { useAnimatedStyle } from 'react-native-reanimated';
import { spreadPoints } from '../../../../assets/rooms';
import { toScreenPoint } from './sceneLayout';
import { mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useSceneValue } from './useSceneState';

/** With no room to spread into, the fire reaches the floor on each side of `burningObject`. */
function getFloorSpreadPoints({ width, height, fuelCenter, fuelWidth, floorY }) {
  const y = ((fuelCenter.y - floorY) * height) / (fuelWidth * width);
  return [
    { x: -0.95, y: y + 0.1, width: 0.75 },
    { x: 0.9, y, width: 0.6 },
  ];
}

function SpreadFire({ point, pointIndex, sheet, layoutFrame, sceneState }) {
  const fireSec = useSceneValue(sceneState, 'fireSec');
  const fireStyle = useAnimatedStyle(() => {
    const { spreadLevel, intensity } = sceneState.get();
    return {
      opacity: mapRange(spreadLevel, [0, 0.3], [0, 1]),
      transform: [
        SEPARATE_LAYER,
        { scaleX: mapRange(spreadLevel, [0, 1], [0.3, 1]) * (pointIndex === 0 ? 1 : -1) },
        { scaleY: mapRange(spreadLevel, [0, 1], [0.1, 1]) * mapRange(intensity, [0, 100], [0.6, 1.7]) },
      ],
    };
  });
  return (
    <Sprite
      sheet={sheet}
      origin={toScreenPoint(point, layoutFrame)}
      unitSize={layoutFrame.width * point.width}
      timeSec={fireSec}
      timeOffsetSec={0.23 + pointIndex * 0.47}
      animatedStyle={fireStyle}
    />
  );
}

/** Flames on what a developing fire has spread to. */
export function SpreadFires({ art, classCode, ...placement }) {
  const points = art.burningObject ? getFloorSpreadPoints(art.burningObject) : spreadPoints[classCode];
  return points.map((point, pointIndex) => (
    <SpreadFire key={point.x} point={point} pointIndex={pointIndex} sheet={art.spreadFlame} {...placement} />
  ));
}
