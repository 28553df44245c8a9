// SVG fragments that annotate the step pictures. Points are { x, y } in pixels.

const ACCENT_COLOR = '#ff7a33';
const FLAME_PATH =
  'M0 0C-34 0 -52 -24 -48 -56C-46 -74 -36 -86 -35 -108C-24 -98 -20 -88 -18 -78C-22 -120 8 -140 2 -190C34 -160 34 -128 30 -100C38 -106 42 -116 42 -126C62 -84 62 0 0 0z';
// Each tongue is [offsetX, scaleX, scaleY]; a negative scaleX mirrors it.
const TONGUES = [
  [-112, -0.8, 0.85],
  [114, 0.78, 0.92],
  [-58, 1.05, 1.35],
  [62, -1.05, 1.28],
  [2, 1.3, 1.8],
];

// Each plank is [x, y, angleDegrees, length].
const PLANKS = [
  [0, 46, 0, 350],
  [-70, 16, -11, 230],
  [72, 18, 12, 230],
];

export const DEFINITIONS = `<defs>
  <radialGradient id="backdrop" r="0.75"><stop stop-color="#39404e"/><stop offset="1" stop-color="#1b1e25"/></radialGradient>
  <radialGradient id="firelight"><stop stop-color="#ff7a33" stop-opacity="0.42"/><stop offset="1" stop-color="#ff7a33" stop-opacity="0"/></radialGradient>
  <linearGradient id="flame" x2="0" y2="1"><stop stop-color="#f0431d"/><stop offset="1" stop-color="#ff9a2e"/></linearGradient>
  <linearGradient id="flameCore" x2="0" y2="1"><stop stop-color="#ffb02e"/><stop offset="1" stop-color="#fff2bd"/></linearGradient>
  <linearGradient id="wood" x2="0" y2="1"><stop stop-color="#d08a44"/><stop offset="0.25" stop-color="#8a5229"/><stop offset="1" stop-color="#4a2b18"/></linearGradient>
  <linearGradient id="spray"><stop stop-color="#fff" stop-opacity="0.95"/><stop offset="1" stop-color="#f4f0e2" stop-opacity="0.5"/></linearGradient>
  <filter id="soften" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="3"/></filter>
  <filter id="billow" x="-30%" y="-40%" width="160%" height="180%">
    <feTurbulence type="fractalNoise" baseFrequency="0.022" numOctaves="4" seed="4"/>
    <feDisplacementMap in="SourceGraphic" scale="64" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="4"/>
  </filter>
</defs>`;

export function drawBackdrop() {
  return '<rect width="100%" height="100%" fill="url(#backdrop)"/>';
}

function drawArrowHead(tail, tip) {
  const angleDegrees = (Math.atan2(tip.y - tail.y, tip.x - tail.x) * 180) / Math.PI;
  return `<path d="M-16 -27L24 0L-16 27z" transform="translate(${tip.x} ${tip.y}) rotate(${angleDegrees})"
    fill="${ACCENT_COLOR}" stroke="${ACCENT_COLOR}" stroke-width="8" stroke-linejoin="round"/>`;
}

/** Draws a quadratic curve from `start` through the control point `bend`, with a head at `end`. */
export function drawArrow({ start, end, bend = start, isDoubleHeaded = false }) {
  return `<path d="M${start.x} ${start.y}Q${bend.x} ${bend.y} ${end.x} ${end.y}" fill="none"
    stroke="${ACCENT_COLOR}" stroke-width="18" stroke-linecap="round"/>
    ${drawArrowHead(bend, end)}${isDoubleHeaded ? drawArrowHead(bend, start) : ''}`;
}

function drawPlank([x, y, angleDegrees, length]) {
  return `<g transform="translate(${x} ${y}) rotate(${angleDegrees}) translate(${-length / 2} -15)">
    <rect width="${length}" height="30" rx="4" fill="url(#wood)" stroke="#1d120c" stroke-width="2"/>
    <path d="M14 10h${length * 0.4}m22 0h${length * 0.25}M40 20h${length * 0.62}" stroke="#2b1a10" stroke-width="2" opacity="0.5"/>
  </g>`;
}

/** Draws burning wood centered on `base`. The fuel is a solid: a close stream into a pan would splash it. */
export function drawFire(base, flameScale) {
  const drawTongues = (gradientId, scale) =>
    TONGUES.map(
      ([offsetX, scaleX, scaleY]) => `<path d="${FLAME_PATH}" fill="url(#${gradientId})"
        transform="translate(${offsetX * Math.sqrt(scale)} 12) scale(${scaleX * scale} ${scaleY * scale * flameScale})"/>`,
    ).join('');
  return `<g transform="translate(${base.x} ${base.y})">
    <circle cy="-110" r="350" fill="url(#firelight)"/>
    <ellipse cy="62" rx="210" ry="22" opacity="0.4" filter="url(#soften)"/>
    ${drawTongues('flame', 1)}
    <g filter="url(#soften)">${drawTongues('flameCore', 0.58)}</g>
    ${PLANKS.map(drawPlank).join('')}
  </g>`;
}

export function drawAimLine(start, target) {
  const reticle = 'M-42 0a42 42 0 1 0 84 0a42 42 0 1 0 -84 0M-60 0h32M28 0h32M0 -60v32M0 28v32';
  return `<g fill="none" stroke-linecap="round">
    <path d="M${start.x} ${start.y}L${target.x} ${target.y}" stroke="#fff" stroke-width="9" stroke-dasharray="1 24"/>
    <g transform="translate(${target.x} ${target.y})">
      <circle r="42" fill="#0e1014" opacity="0.6"/>
      <path d="${reticle}" stroke="#0e1014" stroke-width="15" opacity="0.6"/>
      <path d="${reticle}" stroke="#fff" stroke-width="8"/>
    </g>
  </g>`;
}

/** Draws a plume from `start` that widens over `target`. */
export function drawSpray(start, target) {
  const formatCone = (spread) =>
    `M${start.x} ${start.y}L${target.x + 130 * spread} ${target.y - 60 * spread}
     Q${target.x + 150 * spread} ${target.y + 70 * spread} ${target.x - 130 * spread} ${target.y + 44 * spread}z`;
  return `<path d="${formatCone(1)}" fill="url(#spray)" opacity="0.8" filter="url(#billow)"/>
    <path d="${formatCone(0.5)}" fill="url(#spray)" filter="url(#soften)"/>`;
}
