import { materials } from '../../modeling/materials.js';
import { QUARTER_TURN, createBox, createGroup, createTube, mirrorItem } from '../../modeling/shapes.js';
import { createCardboardBox, createCaster } from '../../props/clutter.js';

const DECK_HEIGHT = 0.2;

function createLoadedCart(position, yaw) {
  const handleX = -0.58;
  return createGroup({ position, yaw }, [
    mirrorItem((side) => mirrorItem((end) => createCaster(0.15, [side * 0.46, 0, end * 0.26], QUARTER_TURN))),
    createBox(materials.darkSteel, [1.2, 0.05, 0.66], [0, DECK_HEIGHT - 0.05, 0], { bevel: 0.015 }),
    createTube(materials.galvanized, 0.017, [
      [handleX, DECK_HEIGHT, 0.28],
      [handleX, 0.85, 0.28],
      [handleX - 0.08, 1.04, 0.25],
      [handleX - 0.1, 1.06, 0],
      [handleX - 0.08, 1.04, -0.25],
      [handleX, 0.85, -0.28],
      [handleX, DECK_HEIGHT, -0.28],
    ]),
    createGroup({ position: [0.03, DECK_HEIGHT, 0] }, [
      createCardboardBox([0.56, 0.46, 0.56], [-0.27, 0, 0]),
      createCardboardBox([0.52, 0.52, 0.54], [0.29, 0, 0.01], 0.04),
      createCardboardBox([0.48, 0.4, 0.48], [-0.26, 0.46, 0], -0.1),
      createCardboardBox([0.5, 0.34, 0.46], [0.27, 0.52, 0], 0.08),
      createCardboardBox([0.52, 0.36, 0.42], [-0.1, 0.86, 0], 0.14),
    ]),
  ]);
}

/** A loaded cart and stacked boxes across a door whose threshold is at the origin. */
export function createObstruction() {
  return [
    createLoadedCart([-0.2, 0, 0.62], 0.16),
    createCardboardBox([0.5, 0.5, 0.5], [0.72, 0, 0.45], -0.15),
    createCardboardBox([0.48, 0.44, 0.46], [0.69, 0.5, 0.45], -0.02),
    createCardboardBox([0.44, 0.36, 0.42], [0.62, 0.94, 0.43], -0.25),
    createCardboardBox([0.42, 0.34, 0.38], [0.55, 0, 1.08], -0.35),
  ];
}
