// Studio lighting: emissive panels around the subject, prefiltered into an environment map.
import * as THREE from 'three';

const PANEL_DISTANCE = 10;

// Angles are degrees; azimuth 0 is the camera side and positive is screen right.
// `gradient` is the relative radiance at the panel's [left, right] edges.
const PANEL_BY_NAME = {
  key: { azimuth: -70, elevation: 6, width: 7.5, height: 24, radiance: 9.5, gradient: [1, 0.14] },
  strip: { azimuth: 88, elevation: 2, width: 1.4, height: 22, radiance: 7, gradient: [1, 0.7] },
  fill: { azimuth: 31, elevation: 2, width: 12, height: 22, radiance: 1.45, gradient: [0.02, 1] },
  leftRim: { azimuth: -143, elevation: 8, width: 6, height: 22, radiance: 6, gradient: [1, 0.35] },
  rightRim: { azimuth: 143, elevation: 8, width: 6, height: 22, radiance: 7, gradient: [0.35, 1] },
  overhead: { azimuth: 0, elevation: 78, width: 10, height: 8, radiance: 4, gradient: [1, 0.5] },
  back: { azimuth: 180, elevation: 32, width: 13, height: 16, radiance: 1.1, gradient: [1, 1] },
};

const VERTEX_SHADER = /* glsl */ `
  varying vec2 panelUv;
  void main() {
    panelUv = uv;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform float radiance;
  uniform vec2 gradient;
  varying vec2 panelUv;
  void main() {
    vec2 falloff = smoothstep(vec2(0.0), vec2(0.06, 0.3), min(panelUv, 1.0 - panelUv));
    gl_FragColor = vec4(vec3(radiance * mix(gradient.x, gradient.y, panelUv.x) * falloff.x * falloff.y), 1.0);
  }`;

function createPanel({ azimuth, elevation, width, height, radiance, gradient }) {
  const { degToRad } = THREE.MathUtils;
  const material = new THREE.ShaderMaterial({
    uniforms: { radiance: { value: radiance }, gradient: { value: gradient } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    blending: THREE.AdditiveBlending,
    transparent: true,
    depthTest: false,
  });
  const panel = new THREE.Mesh(new THREE.PlaneGeometry(width, height), material);
  panel.position.setFromSphericalCoords(PANEL_DISTANCE, degToRad(90 - elevation), degToRad(azimuth));
  panel.lookAt(0, 0, 0);
  return panel;
}

export function createEnvironment(renderer) {
  const scene = new THREE.Scene().add(...Object.values(PANEL_BY_NAME).map(createPanel));
  scene.background = new THREE.Color(0.06, 0.062, 0.066);
  return new THREE.PMREMGenerator(renderer).fromScene(scene, 0, 0.1, 100, { size: 512 }).texture;
}
