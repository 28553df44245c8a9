import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { BufferAttribute } from 'three';
import { MeshBVH, SAH } from 'three-mesh-bvh';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { prepareCacheDirectory } from '../rendering/cache.js';
import { copyToSharedArray } from './sharedArrays.js';

/** Returns every triangle of `model` in one world-space geometry, whose materialIndex attribute indexes `materials`. */
export function mergeModel(model) {
  const meshes = model.getObjectsByProperty('isMesh', true);
  const materials = [...new Set(meshes.map((mesh) => mesh.material))];
  model.updateMatrixWorld();
  const geometries = meshes.map((mesh) => {
    const geometry = mesh.geometry.index ? mesh.geometry.toNonIndexed() : mesh.geometry.clone();
    const materialIndexes = new Uint16Array(geometry.attributes.position.count).fill(materials.indexOf(mesh.material));
    return geometry
      .applyMatrix4(mesh.matrixWorld)
      .setAttribute('materialIndex', new BufferAttribute(materialIndexes, 1));
  });
  return { geometry: mergeGeometries(geometries), materials };
}

async function rasterizeTexture(svg) {
  const filePath = path.join(prepareCacheDirectory(svg), 'texture.png');
  if (!existsSync(filePath)) {
    await sharp(Buffer.from(svg)).removeAlpha().toFile(filePath);
  }
  const { data, info } = await sharp(filePath).raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, texels: copyToSharedArray(Uint8Array, data) };
}

async function packMaterials(materials) {
  const textureBySvg = new Map();
  for (const svg of new Set(materials.map((material) => material.texture))) {
    textureBySvg.set(svg, svg === null ? null : await rasterizeTexture(svg));
  }
  return materials.map((material) => ({ ...material, texture: textureBySvg.get(material.texture) }));
}

/** Lists the nodes of `bvh` depth first, in the layout that Intersector documents. */
function flattenBvh(bvh) {
  const bounds = [];
  const links = [];
  const parentIndexByDepth = [];
  bvh.traverse((depth, isLeaf, nodeBounds, firstTriangleOrAxis, triangleCount) => {
    const nodeIndex = links.length / 2;
    if (depth > 0) {
      // The second child is visited last, so its index is the one that remains.
      links[parentIndexByDepth[depth - 1] * 2] = nodeIndex;
    }
    parentIndexByDepth[depth] = nodeIndex;
    bounds.push(...nodeBounds);
    links.push(...(isLeaf ? [firstTriangleOrAxis, triangleCount] : [0, -firstTriangleOrAxis]));
  });
  return { nodeBounds: copyToSharedArray(Float32Array, bounds), nodeLinks: copyToSharedArray(Int32Array, links) };
}

/** Converts a `mergeModel` result to shared arrays, with the triangles in the order of the BVH's leaves. */
export async function packModel({ geometry, materials }) {
  const bvh = new MeshBVH(geometry, { strategy: SAH, targetLeafSize: 4 });
  const { position, normal, uv, materialIndex } = geometry.toNonIndexed().attributes;
  return {
    ...flattenBvh(bvh),
    positions: copyToSharedArray(Float32Array, position.array),
    normals: copyToSharedArray(Float32Array, normal.array),
    uvs: copyToSharedArray(Float32Array, uv.array),
    materialIndexes: copyToSharedArray(Uint16Array, materialIndex.array),
    materials: await packMaterials(materials),
  };
}
