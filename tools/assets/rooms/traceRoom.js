import { createGroup } from './modeling/shapes.js';
import { createCamera } from './rendering/camera.js';
import { traceScene } from './rendering/traceScene.js';

/** Path-traces `room` with its fuel placed as `frame` says (see createCamera). */
export function traceRoom(room, frame) {
  return traceScene({
    model: createGroup({}, [room.createBurningObject(), room.createFurnishings()]),
    lights: room.lights,
    ambientColor: room.ambientColor,
    camera: createCamera(room.viewpoint, room.fuel, frame),
    frame,
  });
}
