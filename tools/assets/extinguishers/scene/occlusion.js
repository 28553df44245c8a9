// Soft shadows and reflection occlusion. The subject is rigid, so depth maps from a fixed set of
// directions are baked once and serve every turntable frame.
import * as THREE from 'three';

const GRID_SIZE = 6;
const TILE_SIZE = 512;
const DIRECTION_COUNT = GRID_SIZE ** 2;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const KEY_LIGHT_DIRECTION = new THREE.Vector3(-0.55, 0.6, 0.58).normalize();

// A Fibonacci sphere without its bottom cap. Each rotation's Z column points from the subject to a depth camera.
const rotations = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
  const polarAngle = Math.acos(1 - (1.7 * (index + 0.5)) / DIRECTION_COUNT);
  const direction = new THREE.Vector3().setFromSphericalCoords(1, polarAngle, index * GOLDEN_ANGLE);
  return new THREE.Matrix4().lookAt(direction, new THREE.Vector3(), THREE.Object3D.DEFAULT_UP);
});

const depthAtlas = new THREE.WebGLRenderTarget(GRID_SIZE * TILE_SIZE, GRID_SIZE * TILE_SIZE, {
  type: THREE.FloatType,
  format: THREE.RedFormat,
  minFilter: THREE.NearestFilter,
  magFilter: THREE.NearestFilter,
});
depthAtlas.scissorTest = true;

const depthMaterial = new THREE.ShaderMaterial({
  fragmentShader: 'void main() { gl_FragColor = vec4(1.0 - gl_FragCoord.z); }',
});

const uniforms = {
  depthAtlas: { value: depthAtlas.texture },
  depthBases: { value: rotations.map((rotation) => new THREE.Matrix3().setFromMatrix4(rotation)) },
  lightWeights: { value: new Float32Array(DIRECTION_COUNT) },
  boundingSphere: { value: new THREE.Vector4() },
  viewToSubject: { value: new THREE.Matrix4() },
};

const VISIBILITY_FUNCTION = /* glsl */ `
  uniform highp sampler2D depthAtlas;
  uniform mat3 depthBases[${DIRECTION_COUNT}];
  uniform float lightWeights[${DIRECTION_COUNT}];
  uniform vec4 boundingSphere;
  uniform mat4 viewToSubject;

  const float TEXEL_SIZE = 2.0 / ${TILE_SIZE}.0;
  const float MIN_COSINE = 0.08;

  // Returns (diffuse visibility, specular visibility), each from 0 to 1.
  vec2 computeVisibility(vec3 viewPosition, vec3 viewNormal) {
    vec3 normal = mat3(viewToSubject) * viewNormal;
    vec3 reflection = mat3(viewToSubject) * reflect(normalize(viewPosition), viewNormal);
    vec3 surface = ((viewToSubject * vec4(viewPosition, 1.0)).xyz - boundingSphere.xyz) / boundingSphere.w;
    vec3 origin = surface + normal * 1.1 * TEXEL_SIZE;

    // Interleaved gradient noise rotates the sampling offset per pixel, which hides the texel grid.
    float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
    vec3 tangent = normalize(cross(normal, vec3(0.31, 0.83, 0.46)));
    vec3 jitter = (tangent * cos(noise * PI2) + cross(normal, tangent) * sin(noise * PI2)) * 2.0 * TEXEL_SIZE;

    vec2 visibleSum = vec2(1e-4);
    vec2 weightSum = vec2(1e-4);
    for (int index = 0; index < ${DIRECTION_COUNT}; index++) {
      mat3 basis = depthBases[index];
      float cosine = dot(normal, basis[2]);
      if (cosine < MIN_COSINE) continue;
      jitter = jitter * cos(${GOLDEN_ANGLE}) + cross(normal, jitter) * sin(${GOLDEN_ANGLE});
      vec3 position = (origin + jitter * fract(noise * 7.0 + float(index) * 0.618)) * basis * 0.5 + 0.5;
      vec2 tile = vec2(index % ${GRID_SIZE}, index / ${GRID_SIZE});
      vec2 atlasUv = (tile + clamp(position.xy, 0.002, 0.998)) / ${GRID_SIZE}.0;
      float isVisible = step(textureLod(depthAtlas, atlasUv, 0.0).r, max(position.z, 0.0) + 0.001);
      float specularLobe = pow4(pow4(max(dot(reflection, basis[2]), 0.0)));
      vec2 weight = vec2(lightWeights[index], specularLobe) * (cosine - MIN_COSINE);
      visibleSum += weight * isVisible;
      weightSum += weight;
    }
    return visibleSum / weightSum;
  }`;

const OCCLUSION_CHUNK = /* glsl */ `
  vec2 visibility = computeVisibility(-vViewPosition, nonPerturbedNormal);
  reflectedLight.indirectDiffuse *= mix(0.08, 1.0, visibility.x);
  reflectedLight.indirectSpecular *= mix(0.2, 1.0, visibility.y);
  #ifdef USE_CLEARCOAT
    clearcoatSpecularIndirect *= visibility.y;
  #endif`;

export function applyOcclusion(material) {
  material.onBeforeCompile = (shader) => {
    Object.assign(shader.uniforms, uniforms);
    shader.fragmentShader = shader.fragmentShader
      .replace('void main() {', `${VISIBILITY_FUNCTION}\nvoid main() {`)
      .replace('#include <aomap_fragment>', OCCLUSION_CHUNK);
  };
  return material;
}

/** Bakes the depth atlas from `scene`, whose subject must be unrotated. */
export function bakeOcclusion(renderer, scene) {
  const { center, radius } = new THREE.Box3().setFromObject(scene).getBoundingSphere(new THREE.Sphere());
  uniforms.boundingSphere.value.set(...center, radius);
  const camera = new THREE.OrthographicCamera(-radius, radius, radius, -radius, -radius, radius);
  camera.position.copy(center);
  scene.overrideMaterial = depthMaterial;
  rotations.forEach((rotation, index) => {
    camera.quaternion.setFromRotationMatrix(rotation);
    depthAtlas.viewport.set(index % GRID_SIZE, Math.floor(index / GRID_SIZE), 1, 1).multiplyScalar(TILE_SIZE);
    depthAtlas.scissor.copy(depthAtlas.viewport);
    renderer.setRenderTarget(depthAtlas);
    renderer.render(scene, camera);
  });
  renderer.setRenderTarget(null);
  scene.overrideMaterial = null;
}

/** Updates the per-frame uniforms: the key light stays fixed in world space while `subject` rotates. */
export function updateOcclusion(subject, camera) {
  uniforms.viewToSubject.value.copy(subject.matrixWorld).invert().multiply(camera.matrixWorld);
  rotations.forEach((rotation, index) => {
    const direction = new THREE.Vector3().setFromMatrixColumn(rotation, 2).transformDirection(subject.matrixWorld);
    uniforms.lightWeights.value[index] = 1 + 4 * Math.max(direction.dot(KEY_LIGHT_DIRECTION), 0) ** 4;
  });
}
