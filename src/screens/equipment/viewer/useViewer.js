import { useState } from 'react';
import { Easing, withDelay, withTiming } from 'react-native-reanimated';
import { useHaptics } from '../../../modules/settings/useHaptics';
import { DEFAULT_CAMERA, focusCamera } from './camera';
import { CAMERA_TIMING, EXPLODE_TIMING, TURN_MS_PER_FRAME } from './timing';
import { getNearestFrontRotation } from './turntable';
import { useStage } from './useStage';
import { useWorkspaceLayout } from './useWorkspaceLayout';

function getExplodedPartRect({ explodedOutline: { rect }, geometry: { displacement } }) {
  return { ...rect, x: rect.x + displacement.x, y: rect.y + displacement.y };
}

/** Holds the selection and the exploded state, and moves the stage to show them. */
export function useViewer(viewerModel) {
  const triggerFeedback = useHaptics();
  const [selectedPart, setSelectedPart] = useState(null);
  const [isExploded, setIsExploded] = useState(false);
  const stage = useStage(viewerModel);
  const layout = useWorkspaceLayout(stage.viewport, selectedPart !== null);

  const moveCamera = (camera) => stage.camera.set(withTiming(camera, CAMERA_TIMING));

  /** Returns the duration of the turn in milliseconds. */
  function turnToFront() {
    const rotation = stage.rotation.get();
    const frontRotation = getNearestFrontRotation(rotation, viewerModel.frames.length);
    const duration = Math.abs(frontRotation - rotation) * TURN_MS_PER_FRAME;
    stage.rotation.set(withTiming(frontRotation, { duration, easing: Easing.inOut(Easing.quad) }));
    return duration;
  }

  function explodeModel() {
    setIsExploded(true);
    stage.explodeProgress.set(withDelay(turnToFront(), withTiming(1, EXPLODE_TIMING)));
  }

  function assembleModel() {
    setIsExploded(false);
    stage.explodeProgress.set(withTiming(0, EXPLODE_TIMING));
    if (selectedPart?.geometry.isInternal) {
      setSelectedPart(null);
    }
  }

  function toggleExploded() {
    triggerFeedback('light');
    moveCamera(DEFAULT_CAMERA);
    if (isExploded) {
      assembleModel();
    } else {
      explodeModel();
    }
  }

  function selectPart(partId) {
    const part = viewerModel.parts.find(({ id }) => id === partId);
    const viewport = layout.viewportAboveSheet;
    triggerFeedback('selection');
    setSelectedPart(part);
    if (isExploded || part.geometry.isInternal) {
      explodeModel();
      moveCamera(focusCamera(getExplodedPartRect(part), { contentRect: viewerModel.explodedRect, viewport }));
    } else {
      turnToFront();
      moveCamera(focusCamera(part.outline.rect, { contentRect: viewerModel.assembledRect, viewport }));
    }
  }

  function clearSelection() {
    if (selectedPart !== null) {
      setSelectedPart(null);
      moveCamera(DEFAULT_CAMERA);
    }
  }

  return { stage, layout, selectedPart, isExploded, selectPart, clearSelection, toggleExploded };
}
