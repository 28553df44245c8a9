// Browser entry point. Node calls these exports through openStudio.js.
// A `view` is { width, height, target, viewHeight, yawDegrees, elevationDegrees, fieldOfViewDegrees }:
// the camera looks at `target` and sees `viewHeight` millimeters there, with the subject turned by `yawDegrees`.
import * as THREE from 'three';
import { createEnvironment } from './environment.js';
import { bakeOcclusion, updateOcclusion } from './occlusion.js';
import { createExtinguisher, createHeldOutlet } from './subjects.js';

const { degToRad } = THREE.MathUtils;
const FONT_FILE_BY_WEIGHT = { 500: '500Medium/Barlow_500Medium.ttf', 700: '700Bold/Barlow_700Bold.ttf' };
const CREATE_BY_SUBJECT_TYPE = { extinguisher: createExtinguisher, heldOutlet: createHeldOutlet };
const MIN_FACING_COSINE = 0.15;
const MASK_MATERIAL = new THREE.MeshBasicMaterial();
const HOLDOUT_MATERIAL = new THREE.MeshBasicMaterial({ colorWrite: false });

for (const [weight, fileName] of Object.entries(FONT_FILE_BY_WEIGHT)) {
  const fontFace = new FontFace('Barlow', `url(/node_modules/@expo-google-fonts/barlow/${fileName})`, { weight });
  document.fonts.add(await fontFace.load());
}

const renderer = new THREE.WebGLRenderer({ alpha: true, antialias: true, preserveDrawingBuffer: true });
renderer.toneMapping = THREE.NeutralToneMapping;
const scene = new THREE.Scene();
scene.environment = createEnvironment(renderer);
const camera = new THREE.PerspectiveCamera();
let subject = null;

function applyView({
  width,
  height,
  target,
  viewHeight,
  yawDegrees = 0,
  elevationDegrees = 10,
  fieldOfViewDegrees = 17,
}) {
  const distance = viewHeight / 2 / Math.tan(degToRad(fieldOfViewDegrees / 2));
  Object.assign(camera, { fov: fieldOfViewDegrees, aspect: width / height, near: distance / 8, far: distance * 3 });
  camera.position
    .setFromSphericalCoords(distance, degToRad(90 - elevationDegrees), 0)
    .add(new THREE.Vector3(...target));
  camera.lookAt(...target);
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
  subject.rotation.y = degToRad(yawDegrees);
  subject.updateMatrixWorld();
}

function captureImage({ width, height }) {
  renderer.setSize(width, height, false);
  renderer.render(scene, camera);
  return renderer.domElement.toDataURL('image/png');
}

function projectToImage(worldPoint) {
  const { x, y } = worldPoint.clone().project(camera);
  return { x: (1 + x) / 2, y: (1 - y) / 2 };
}

function measureSubject() {
  const vertex = new THREE.Vector3();
  const extent = { height: 0, turnRadius: 0 };
  subject.traverse(({ geometry, matrixWorld }) => {
    for (let index = 0; index < (geometry?.attributes.position.count ?? 0); index++) {
      vertex.fromBufferAttribute(geometry.attributes.position, index).applyMatrix4(matrixWorld);
      extent.height = Math.max(extent.height, vertex.y);
      extent.turnRadius = Math.max(extent.turnRadius, Math.hypot(vertex.x, vertex.z));
    }
  });
  return extent;
}

function isAnchorVisible(part, worldAnchor) {
  const viewDirection = worldAnchor.clone().sub(camera.position).normalize();
  const facing = part.userData.facing?.clone().transformDirection(part.matrixWorld);
  if (facing && -facing.dot(viewDirection) < MIN_FACING_COSINE) {
    return false;
  }
  const [nearestHit] = new THREE.Raycaster(camera.position, viewDirection).intersectObject(subject);
  return nearestHit?.object.parent === part;
}

/**
 * Replaces the subject with a new one of `subjectType`, keeping only `partIds` if given.
 * Returns its `{ height, turnRadius, partIds }`.
 */
export function loadSubject({ subjectType = 'extinguisher', partIds, ...options }) {
  scene.traverse((object) => object.geometry?.dispose());
  subject = CREATE_BY_SUBJECT_TYPE[subjectType](options);
  subject.remove(...subject.children.filter((part) => partIds && !partIds.includes(part.name)));
  scene.clear().add(subject).updateMatrixWorld();
  bakeOcclusion(renderer, scene);
  return { ...measureSubject(), partIds: subject.children.map((part) => part.name) };
}

export function renderColor(view) {
  applyView(view);
  updateOcclusion(subject, camera);
  return captureImage(view);
}

/** Returns an image that is opaque where the part `partId` is not hidden by another part. */
export function renderMask(view, partId) {
  applyView(view);
  const meshes = subject.getObjectsByProperty('isMesh', true);
  const savedStates = meshes.map(({ material, renderOrder }) => ({ material, renderOrder }));
  for (const mesh of meshes) {
    const isMasked = mesh.parent.name === partId;
    Object.assign(mesh, { material: isMasked ? MASK_MATERIAL : HOLDOUT_MATERIAL, renderOrder: Number(isMasked) });
  }
  const image = captureImage(view);
  meshes.forEach((mesh, index) => Object.assign(mesh, savedStates[index]));
  return image;
}

/** Returns `{ x, y, isVisible }` by part id; x and y are fractions of the image. */
export function projectAnchors(view) {
  applyView(view);
  return Object.fromEntries(
    subject.children.map((part) => {
      const worldAnchor = part.localToWorld(part.userData.anchor.clone());
      return [part.name, { ...projectToImage(worldAnchor), isVisible: isAnchorVisible(part, worldAnchor) }];
    }),
  );
}

/** Returns the image position, as fractions, of an [x, y, z] `point` in the subject's coordinates. */
export function projectPoint(view, point) {
  applyView(view);
  return projectToImage(subject.localToWorld(new THREE.Vector3(...point)));
}
