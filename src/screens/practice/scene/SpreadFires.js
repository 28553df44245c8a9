import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { spreadPoints } from '../../../../assets/rooms';
import { toScreenPoint } from './sceneLayout';
import { mapRange } from './sceneMotion';
import { SEPARATE_LAYER } from './separateLayer';
import { Sprite } from './Sprite';
import { useRoundedIntensity, useSceneValue } from './useSceneState';

const GLOW_RADIUS = 1.05;
const TIME_OFFSETS_SEC = [0.23, 0.7];

/** With no room to spread into, the fire reaches the floor on each side of `burningObject`. */
function getFloorSpreadPoints({ width, height, fuelCenter, fuelWidth, floorY }) {
  const y = ((fuelCenter.y - floorY) * height) / (fuelWidth * width);
  return [
    { x: -0.95, y: y + 0.1, width: 0.75 },
    { x: 0.9, y, width: 0.6 },
  ];
}

/** A flame and its glow, in a square that is centered on `point` and grows from there. */
function SpreadFire({ point, pointIndex, art, layoutFrame, sceneState }) {
  const fireSec = useSceneValue(sceneState, 'fireSec');
  const spreadLevel = useSceneValue(sceneState, 'spreadLevel');
  const intensity = useRoundedIntensity(sceneState);
  const fireStyle = useAnimatedStyle(() => ({
    opacity: mapRange(spreadLevel.get(), [0, 0.3], [0, 1]),
    transform: [
      SEPARATE_LAYER,
      { scaleX: mapRange(spreadLevel.get(), [0, 1], [0.3, 1]) * (pointIndex === 0 ? 1 : -1) },
      { scaleY: mapRange(spreadLevel.get(), [0, 1], [0.1, 1]) * mapRange(intensity.get(), [0, 100], [0.6, 1.5]) },
    ],
  }));
  const { x, y } = toScreenPoint(point, layoutFrame);
  const width = layoutFrame.width * point.width;
  const halfSize = art.spreadFlame.bounds.maxY * width;
  const square = { left: x - halfSize, top: y - halfSize, width: halfSize * 2, height: halfSize * 2 };
  const center = { x: halfSize, y: halfSize };
  return (
    <Animated.View style={[styles.fire, square, fireStyle]}>
      <Sprite sheet={art.spreadGlow} origin={center} unitSize={width * GLOW_RADIUS} />
      <Sprite
        sheet={art.spreadFlame}
        origin={center}
        unitSize={width}
        timeSec={fireSec}
        timeOffsetSec={TIME_OFFSETS_SEC[pointIndex]}
      />
    </Animated.View>
  );
}

/** Flames on what a developing fire has spread to. */
export function SpreadFires({ art, classCode, ...placement }) {
  const points = art.burningObject ? getFloorSpreadPoints(art.burningObject) : spreadPoints[classCode];
  return points.map((point, pointIndex) => (
    <SpreadFire key={point.x} point={point} pointIndex={pointIndex} art={art} {...placement} />
  ));
}

const styles = StyleSheet.create({
  fire: { position: 'absolute' },
});
