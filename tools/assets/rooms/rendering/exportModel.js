import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { Group, Mesh, Triangle, Vector3 } from 'three';
import { OBJExporter } from 'three/addons/exporters/OBJExporter.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { prepareCacheDirectory } from './cache.js';

/** Replaces the UVs with a box projection that is centered on the origin and repeats every `textureSize` meters. */
function projectUvs(geometry, textureSize) {
  const { position, uv } = geometry.attributes;
  const triangle = new Triangle();
  const normal = new Vector3();
  for (let index = 0; index < position.count; index += 3) {
    triangle.setFromAttributeAndIndices(position, index, index + 1, index + 2).getNormal(normal);
    const [normalX, normalY, normalZ] = normal.toArray().map(Math.abs);
    const uAxis = normalX > Math.max(normalY, normalZ) ? 'z' : 'x';
    const vAxis = normalY > Math.max(normalX, normalZ) ? 'z' : 'y';
    [triangle.a, triangle.b, triangle.c].forEach((vertex, vertexIndex) => {
      uv.setXY(index + vertexIndex, vertex[uAxis] / textureSize + 0.5, vertex[vAxis] / textureSize + 0.5);
    });
  }
}

function getWorldGeometry(mesh) {
  const geometry = mesh.geometry.index ? mesh.geometry.toNonIndexed() : mesh.geometry.clone();
  geometry.applyMatrix4(mesh.matrixWorld);
  if (mesh.material.textureSize) {
    projectUvs(geometry, mesh.material.textureSize);
  }
  return geometry;
}

async function exportMaterial({ texture, ...material }) {
  if (texture === undefined) {
    return material;
  }
  const texturePath = path.join(prepareCacheDirectory(texture), 'texture.png');
  if (!existsSync(texturePath)) {
    await sharp(Buffer.from(texture)).removeAlpha().toFile(texturePath);
  }
  return { ...material, texturePath };
}

/** Returns `model` as OBJ text with one object for each material, and the materials by object name. */
export async function exportModel(model) {
  const geometriesByMaterial = new Map();
  model.updateMatrixWorld();
  model.traverse((child) => {
    if (child.isMesh) {
      const geometries = geometriesByMaterial.get(child.material) ?? [];
      geometriesByMaterial.set(child.material, [...geometries, getWorldGeometry(child)]);
    }
  });

  const mergedModel = new Group();
  const materials = {};
  for (const [material, geometries] of geometriesByMaterial) {
    const mesh = new Mesh(mergeGeometries(geometries));
    mesh.name = `mesh${mergedModel.children.length}`;
    mergedModel.add(mesh);
    materials[mesh.name] = await exportMaterial(material);
  }
  return { objText: new OBJExporter().parse(mergedModel), materials };
}
