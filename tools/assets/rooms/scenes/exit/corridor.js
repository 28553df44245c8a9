import { createAreaLight, toLinearColor } from '../../modeling/lights.js';
import { createLamp, createMaterial, materials } from '../../modeling/materials.js';
import {
  ALONG_Z,
  FACE_UP,
  QUARTER_TURN,
  createBox,
  createCylinder,
  createDecal,
  createEllipsoid,
  createGroup,
  createPlate,
  mirrorItem,
} from '../../modeling/shapes.js';
import { textures } from '../../modeling/textures.js';
import { createBlockWall } from '../../props/room.js';
import { DOOR_SIZE, createExitDoor } from './exitDoor.js';
import { createObstruction } from './obstruction.js';

const CORRIDOR_HALF_WIDTH = 1.25;
const CEILING_HEIGHT = 2.62;
const CORRIDOR_LENGTH = 5;

const floorMaterial = createMaterial('#a4a6a8', { roughness: 0.22, texture: textures.floorTiles, textureSize: 2.4 });
const upperWall = createBlockWall('#b4b8b8');
const lowerWall = createBlockWall('#5b7a96');

/** A wall in the xy plane, `length` meters long. */
function createWall(length, position, yaw) {
  return createGroup({ position, yaw }, [
    createDecal(upperWall, [length, CEILING_HEIGHT], [0, CEILING_HEIGHT / 2, 0]),
    createDecal(lowerWall, [length, 1], [0, 0.5, 0.001]),
    createDecal(materials.black, [length, 0.1], [0, 0.05, 0.002]),
  ]);
}

/** A manual pull station, with its bell above it. */
function createFireAlarm(position) {
  return createGroup({ position }, [
    createPlate(materials.red, [0.11, 0.14, 0.04], [0, 0, 0], { bevel: 0.006 }),
    createPlate(materials.white, [0.07, 0.03, 0.05], [0, 0, 0], { bevel: 0.004 }),
    createCylinder(materials.galvanized, 0.008, 0.7, [0, 0.07, 0.01]),
    createEllipsoid(materials.red, [0.085, 0.085, 0.05], [0, 0.8, 0.02]),
  ]);
}

function createNoticeBoard(position) {
  return createGroup({ position, yaw: -QUARTER_TURN }, [
    createPlate(materials.galvanized, [1, 0.66, 0.02], [0, 0, 0]),
    createPlate(materials.castIron, [0.95, 0.61, 0.022], [0, 0, 0]),
    [0.08, -0.07, 0.04].map((y, index) =>
      createPlate(materials.paper, [0.21, 0.29, 0.024], [(index - 1) * 0.29, y, 0], { rotation: [0, 0, y * 0.6] }),
    ),
  ]);
}

function createCorridor() {
  const middleZ = CORRIDOR_LENGTH / 2;
  return [
    createDecal(floorMaterial, [2 * CORRIDOR_HALF_WIDTH, CORRIDOR_LENGTH], [0, 0, middleZ], FACE_UP),
    createDecal(materials.paper, [2 * CORRIDOR_HALF_WIDTH, CORRIDOR_LENGTH], [0, CEILING_HEIGHT, middleZ], ALONG_Z),
    createWall(2 * CORRIDOR_HALF_WIDTH, [0, 0, 0], 0),
    mirrorItem((side) => [
      createWall(CORRIDOR_LENGTH, [side * CORRIDOR_HALF_WIDTH, 0, middleZ], -side * QUARTER_TURN),
      createCylinder(
        materials.galvanized,
        0.022,
        CORRIDOR_LENGTH,
        [side * (CORRIDOR_HALF_WIDTH - 0.04), 1, 0.3],
        ALONG_Z,
      ),
      createCylinder(materials.galvanized, 0.03, CORRIDOR_LENGTH, [side * 1.05, CEILING_HEIGHT - 0.1, 0], ALONG_Z),
    ]),
    createBox(createLamp('#eef5ff', 3), [1.1, 0.02, 0.25], [0, CEILING_HEIGHT - 0.02, 0.8]),
    createExitDoor([0, 0, 0]),
    createFireAlarm([-0.88, 1.3, 0]),
    createNoticeBoard([CORRIDOR_HALF_WIDTH, 1.6, 1.2]),
  ];
}

/** Both states share the corridor, lights and camera, so that only the obstruction tells them apart. */
export const corridor = {
  door: { y: 1.32, width: DOOR_SIZE[0] },
  viewpoint: { position: [0, 1.45, 4], targetY: 1.45 },
  createModel: (isBlocked) => createGroup({}, [createCorridor(), isBlocked ? createObstruction() : []]),
  ambientColor: toLinearColor('#b4caf0', 0.3),
  lights: [
    createAreaLight({
      position: [0, CEILING_HEIGHT - 0.04, 0.8],
      target: [0, 0, 0.79],
      size: [1.1, 0.25],
      color: '#eef5ff',
      power: 19,
    }),
    createAreaLight({ position: [-0.3, 2.2, 3], target: [0, 0, 0.6], size: [0.8, 0.4], color: '#e6f0ff', power: 30 }),
  ],
};
