import { lerp, mixColors } from './math.js';

const SLICE_COUNT = 40;

/**
 * Draws a self-shadowed cloud, lit from the upper left. `getDensity(x, y, z)` is extinction per unit, and is
 * sampled for z within `getHalfDepth(y)` of zero. `adjustColor(color, x, y)` can add light from another source.
 */
export function drawVolume(frame, { getDensity, getHalfDepth, palette, adjustColor = (color) => color }) {
  let opticalDepths = new Float32Array(frame.width * SLICE_COUNT);
  let previousDepths = new Float32Array(frame.width * SLICE_COUNT);
  for (let row = 0; row < frame.height; row++) {
    const y = frame.getY(row);
    const halfDepth = getHalfDepth(y);
    const sliceDepth = (2 * halfDepth) / SLICE_COUNT;
    const frontLightRatio = Math.min(1, (frame.pixelSize / sliceDepth) * 0.8);
    for (let column = 0; column < frame.width; column++) {
      const x = frame.getX(column);
      const upperLeftOffset = Math.max(0, column - 1) * SLICE_COUNT;
      let transmittance = 1;
      let light = 0;
      for (let slice = 0; slice < SLICE_COUNT; slice++) {
        const density = getDensity(x, y, slice * sliceDepth - halfDepth);
        const frontDepth = slice === 0 ? 0 : previousDepths[upperLeftOffset + slice - 1];
        const incomingDepth = lerp(previousDepths[upperLeftOffset + slice], frontDepth, frontLightRatio);
        opticalDepths[column * SLICE_COUNT + slice] = incomingDepth + density * frame.pixelSize * 1.6;
        if (density > 0) {
          const sliceOpacity = 1 - Math.exp(-density * sliceDepth);
          light += transmittance * sliceOpacity * Math.exp(-incomingDepth * palette.shadowStrength);
          transmittance *= 1 - sliceOpacity;
        }
      }
      const opacity = 1 - transmittance;
      if (opacity > 0) {
        const color = mixColors(palette.shadowColor, palette.litColor, light / opacity);
        frame.blendPixel(column, row, adjustColor(color, x, y), opacity);
      }
    }
    [opticalDepths, previousDepths] = [previousDepths, opticalDepths];
  }
}
