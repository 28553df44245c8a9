import { createMaterial, materials } from '../../modeling/materials.js';
import { createBox, createTube, mirrorItem } from '../../modeling/shapes.js';
import { createTray } from '../../props/workshop.js';

const TRAY_SIZE = [0.58, 0.1, 0.42];

export const trayFuel = { y: 0.085, width: TRAY_SIZE[0] };

const liquidFuel = createMaterial('#8a5a14', { roughness: 0.06, metalness: 0.45 });

export function createFuelTray() {
  const [width, , depth] = TRAY_SIZE;
  return [
    createTray(materials.galvanized, TRAY_SIZE),
    createBox(liquidFuel, [width - 0.016, 0.002, depth - 0.016], [0, 0.068, 0], { bevel: 0 }),
    mirrorItem((side) =>
      createTube(
        materials.chrome,
        0.005,
        [
          [0, -0.07],
          [0.035, -0.055],
          [0.035, 0.055],
          [0, 0.07],
        ].map(([offset, z]) => [side * (width / 2 + offset), 0.085 - offset * 0.4, z]),
      ),
    ),
  ];
}
