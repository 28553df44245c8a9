import { useState } from 'react';
import {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CanvasImage } from './CanvasImage';
import { FRONT_FRAME_INDEX } from './turntable';

const REST_DELAY_MS = 160;

function useFrameVisibility(displayedFrameIndex, frameIndex) {
  return useAnimatedStyle(() => ({ opacity: displayedFrameIndex.get() === frameIndex ? 1 : 0 }));
}

/** Frames stay mounted and switch by opacity, which needs neither a render nor a decode. */
export function TurntableFrame({ frame, frameIndex, stage, onLoadEnd }) {
  const style = useFrameVisibility(stage.frameIndex, frameIndex);
  const markLoaded = () =>
    stage.isLoadedByFrame.modify((isLoadedByFrame) => {
      'worklet';
      return isLoadedByFrame.map((isLoaded, index) => isLoaded || index === frameIndex);
    });
  return (
    <CanvasImage
      testID={`frame-${frameIndex}`}
      source={frame.source}
      rect={frame.rect}
      style={style}
      onLoad={markLoaded}
      onLoadEnd={onLoadEnd}
    />
  );
}

function useRestingFrameIndex(displayedFrameIndex) {
  const [restingFrameIndex, setRestingFrameIndex] = useState(FRONT_FRAME_INDEX);
  const restTimer = useSharedValue(0);
  useAnimatedReaction(
    () => displayedFrameIndex.get(),
    (frameIndex) => {
      // Each new frame cancels the previous timer, so only the last frame of a turn reaches React.
      const reportFrame = withTiming(frameIndex, { duration: 0 }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setRestingFrameIndex, frameIndex);
        }
      });
      restTimer.set(withDelay(REST_DELAY_MS, reportFrame, ReduceMotion.Never));
    },
  );
  return restingFrameIndex;
}

function ZoomFrame({ frame, frameIndex, stage }) {
  const style = useFrameVisibility(stage.frameIndex, frameIndex);
  return <CanvasImage testID={`zoom-frame-${frameIndex}`} source={frame.zoomSource} rect={frame.rect} style={style} />;
}

/** Draws the full-resolution picture over the frame at which the model has stopped. */
export function RestingFrame({ frames, stage }) {
  const frameIndex = useRestingFrameIndex(stage.frameIndex);
  return <ZoomFrame key={frameIndex} frame={frames[frameIndex]} frameIndex={frameIndex} stage={stage} />;
}
