import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { stageImages } from '../../../../assets/extinguishers';
import { Deferred } from '../../../components/Deferred';
import { Gradient } from '../../../components/Gradient';
import { Picture } from '../../../components/Picture';
import { sizes, spacing } from '../../../components/theme';
import { getRectStyle, LAYOUT_SCALE } from './CanvasImage';
import { createStageGesture } from './createStageGesture';
import { HotspotMarker } from './HotspotMarker';
import { ModelImages } from './ModelImages';
import { PartOutline } from './PartOutline';

/** The model and its hotspots. A screen reader meets it as one picture, and reaches the parts through PartList. */
export function ModelStage({ label, viewerModel, stage, selectedPart, isExploded, onSelectPart, onTapBackground }) {
  const { transform } = stage;
  const geometries = viewerModel.parts.map((part) => part.geometry);
  const onTap = (partId) => (partId === null ? onTapBackground() : onSelectPart(partId));
  const canvasStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / LAYOUT_SCALE }] };
  });
  return (
    <GestureDetector gesture={createStageGesture({ stage, geometries, isExploded, onTap })}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Picture source={stageImages.glow} contentFit="fill" style={styles.glow} />
        <Animated.View
          testID="model-canvas"
          style={[getRectStyle(viewerModel.assembledRect), styles.canvas, canvasStyle]}
        >
          <ModelImages viewerModel={viewerModel} stage={stage} />
          {selectedPart && (
            <PartOutline
              key={`${selectedPart.id}-${isExploded}`}
              part={selectedPart}
              isExploded={isExploded}
              stage={stage}
            />
          )}
        </Animated.View>
        <Deferred>
          {geometries.map((geometry) => (
            <HotspotMarker
              key={geometry.id}
              geometry={geometry}
              isSelected={geometry.id === selectedPart?.id}
              stage={stage}
            />
          ))}
        </Deferred>
        <Gradient from="top" style={styles.topFade} />
        <Gradient from="bottom" style={styles.bottomFade} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, bottom: 0, left: '-30%', right: '-30%' },
  canvas: { transformOrigin: 'left top', pointerEvents: 'none' },
  bottomFade: { bottom: 0, left: 0, right: 0, height: sizes.touchTarget + spacing.xl },
  topFade: { top: 0, left: 0, right: 0, height: spacing.md },
});
