import { useEffect, useState } from 'react';
import { withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../../components/theme';
import { CAMERA_TIMING } from './timing';

const MAX_SHEET_HEIGHT = 250;
const MAX_SHEET_HEIGHT_RATIO = 0.6;
const MIN_VIEWPORT_HEIGHT = 120;

/** Keeps the shared `viewport` equal to the area of the workspace that the sheet or the controls leave free. */
export function useWorkspaceLayout(viewport, isSheetOpen) {
  const screenFrame = useSafeAreaFrame();
  const [workspace, setWorkspace] = useState(null);
  const [controlsHeight, setControlsHeight] = useState(0);

  const { width, height } = workspace ?? screenFrame;
  const sheetHeight = Math.min(MAX_SHEET_HEIGHT, Math.round(height * MAX_SHEET_HEIGHT_RATIO));
  const viewportAboveSheet = { width, height: height - sheetHeight };
  const heightAboveControls = Math.max(MIN_VIEWPORT_HEIGHT, height - controlsHeight - spacing.sm);
  const viewportHeight = isSheetOpen ? viewportAboveSheet.height : heightAboveControls;
  const isMeasured = workspace !== null;

  useEffect(() => {
    if (isMeasured) {
      const target = { width, height: viewportHeight };
      // The first measurement, or a resized window, changes the width and applies at once.
      viewport.set(viewport.get().width === width ? withTiming(target, CAMERA_TIMING) : target);
    }
  }, [viewport, isMeasured, width, viewportHeight]);

  return {
    sheetHeight,
    viewportAboveSheet,
    // A screen that is covered by another can report an empty layout, which is not a size to fit.
    measureWorkspace: ({ nativeEvent }) => nativeEvent.layout.height > 0 && setWorkspace(nativeEvent.layout),
    measureControls: ({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height),
  };
}
