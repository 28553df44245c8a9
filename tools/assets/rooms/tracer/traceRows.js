// The entry point of a worker thread.
import { Matrix4, Vector3 } from 'three';
import { PathTracer } from './PathTracer.js';

/** The width of the square that a pixel's samples cover, in pixels. */
const FILTER_WIDTH = 1.2;

/** Traces rows into the shared RGBA `passes` until `rowCounter`, which all workers share, reaches the last row. */
export function traceRows({ width, height, sampleCount, camera, passes, rowCounter, ...scene }) {
  const tracer = new PathTracer(scene);
  const { sampler } = tracer;
  const cameraMatrix = new Matrix4().fromArray(camera.matrix);
  const origin = new Vector3();
  const direction = new Vector3();

  function tracePixel(column, row) {
    tracer.startPixel();
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      sampler.startPath();
      const x = column + 0.5 + (sampler.getNext() - 0.5) * FILTER_WIDTH;
      const y = row + 0.5 + (sampler.getNext() - 0.5) * FILTER_WIDTH;
      direction.set(x / width - 0.5, (height / 2 - y) / width + camera.shiftY, -camera.focalLength);
      tracer.tracePath(origin.setFromMatrixPosition(cameraMatrix), direction.transformDirection(cameraMatrix));
    }
    const offset = (row * width + column) * 4;
    for (const name in passes) {
      tracer.sums[name].divideScalar(sampleCount).toArray(passes[name], offset);
    }
    passes.room[offset + 3] = tracer.alphaSum / sampleCount;
  }

  for (let row = Atomics.add(rowCounter, 0, 1); row < height; row = Atomics.add(rowCounter, 0, 1)) {
    for (let column = 0; column < width; column++) {
      tracePixel(column, row);
    }
  }
}
