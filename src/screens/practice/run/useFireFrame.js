import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { burningObjects } from '../../../../assets/rooms';
import { getAnchoredFireFrame, getFuelDimensions } from '../../../modules/spatial/anchoredFire';
import { getScreenFireFrame } from '../scene/sceneLayout';

/** Returns the shared value that locates the fire on screen. While `isSpatial`, it follows the shared value `cameraPose`. */
export function useFireFrame({ classCode, viewport, isSpatial, cameraPose }) {
  const screenFireFrame = useMemo(() => getScreenFireFrame(viewport), [viewport]);
  const fuelDimensions = useMemo(() => getFuelDimensions(burningObjects[classCode]), [classCode]);
  return useDerivedValue(() =>
    isSpatial ? getAnchoredFireFrame(cameraPose.get(), fuelDimensions, viewport) : screenFireFrame,
  );
}
