import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { stageImages } from '../../../../assets/extinguishers';
import { CanvasImage } from './CanvasImage';
import { FRONT_FRAME_INDEX } from './turntable';
import { RestingFrame, TurntableFrame } from './TurntableFrames';
import { useDisplacementStyle } from './useDisplacementStyle';

// Where parts interlock, the stacked layers differ slightly from the front frame. The frame fades out over them.
const CROSS_FADE_END_PROGRESS = 0.04;

function ExplodedLayer({ layer, explodeProgress }) {
  const style = useDisplacementStyle(layer.displacement, explodeProgress);
  return <CanvasImage testID={`layer-${layer.componentId}`} source={layer.source} rect={layer.rect} style={style} />;
}

/** Mounts the front frame alone at first, so that no other image delays it. */
export const ModelImages = memo(function ModelImages({ viewerModel: { frames, layers, shadowRect }, stage }) {
  const { explodeProgress } = stage;
  const [isFrontFrameSettled, setIsFrontFrameSettled] = useState(false);
  const mountedFrames = isFrontFrameSettled ? frames : [frames[FRONT_FRAME_INDEX]];
  const layersStyle = useAnimatedStyle(() => ({ opacity: explodeProgress.get() > 0 ? 1 : 0 }));
  const framesStyle = useAnimatedStyle(() => ({
    opacity: interpolate(explodeProgress.get(), [0, CROSS_FADE_END_PROGRESS], [1, 0], 'clamp'),
  }));
  return (
    <>
      <CanvasImage source={stageImages.shadow} rect={shadowRect} />
      <Animated.View testID="exploded-layers" style={[StyleSheet.absoluteFill, layersStyle]}>
        {isFrontFrameSettled &&
          layers.map((layer) => (
            <ExplodedLayer key={layer.componentId} layer={layer} explodeProgress={explodeProgress} />
          ))}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, framesStyle]}>
        {mountedFrames.map((frame, frameIndex) => (
          <TurntableFrame
            key={frameIndex}
            frame={frame}
            frameIndex={frameIndex}
            stage={stage}
            onLoadEnd={() => setIsFrontFrameSettled(true)}
          />
        ))}
        {isFrontFrameSettled && <RestingFrame frames={frames} stage={stage} />}
      </Animated.View>
    </>
  );
});
