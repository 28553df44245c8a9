// Wordless instruction tiles. Each is a list of { path, color, lineWidth } in a 100 x 100 box;
// a shape without lineWidth is filled.
import { formatCircle, formatRectangle, INK, RED } from './canvas.js';

const POWDER_COLOR = '#9a9da3';

function formatFlame(x, y) {
  return `M${x} ${y}c-11 0 -15 -9 -12 -18c1 3 3 4 4 4c-2 -9 2 -17 9 -23c-1 9 11 14 11 26c0 7 -5 11 -12 11z`;
}

const EXTINGUISHER_HEAD = [
  { path: 'M20 96V80c0 -11 7 -17 13 -19v-5h14v5c6 2 13 8 13 19v16z', color: INK },
  { path: formatRectangle(32, 39, 16, 15), color: INK },
  { path: 'M32 47C14 47 10 58 10 78', color: INK, lineWidth: 4 },
];

const PULL_PIN = [
  ...EXTINGUISHER_HEAD,
  { path: 'M35 34h11l22 -11M48 52l22 4', color: INK, lineWidth: 5 },
  { path: `M48 42h13${formatCircle(69, 42, 7)}M82 42h14m-6 -6l6 6l-6 6`, color: RED, lineWidth: 3.6 },
];

const AIM = [
  { path: 'M6 62C6 44 14 40 24 46', color: INK, lineWidth: 4.5 },
  { path: 'M25 41l22 10l-7 12l-19 -14z', color: INK },
  { path: formatFlame(83, 82), color: RED },
  { path: 'M50 62l3 2m6 5l3 2m6 5l2 2M58 88h38', color: INK, lineWidth: 3.2 },
];

const SQUEEZE = [
  ...EXTINGUISHER_HEAD,
  { path: 'M35 35h11l38 -5M48 50l36 3', color: INK, lineWidth: 5 },
  { path: 'M72 6v16m-6 -6l6 6l6 -6M74 78V62m-6 6l6 -6l6 6', color: RED, lineWidth: 3.8 },
];

const SWEEP = [
  { path: 'M47 8h8l4 22H43z', color: INK },
  { path: 'M44 36l-7 9M51 36v6M58 36l7 9', color: INK, lineWidth: 2.6 },
  { path: formatFlame(24, 78) + formatFlame(52, 82) + formatFlame(80, 78), color: RED },
  { path: 'M12 88Q51 98 90 88M18 94l-6 -6l8 -3M84 94l6 -6l-8 -3', color: INK, lineWidth: 3.4 },
];

const CUP_WAND = [
  { path: 'M4 34L48 9Q60 3 60 16', color: INK, lineWidth: 4 },
  { path: 'M55 15h10l9 12v8H46v-8z', color: INK },
  { path: 'M22 94h74', color: INK, lineWidth: 3.5 },
];

const HOLD_CUP_OVER_METAL = [
  ...CUP_WAND,
  { path: formatFlame(60, 83), color: RED },
  { path: 'M36 92l9 -9l8 3l8 -4l8 4l6 -3l9 9z', color: INK },
];

const POUR_POWDER = [
  ...CUP_WAND,
  { path: 'M50 42v3m0 7v3M60 42v3m0 7v3M70 42v3m0 7v3', color: POWDER_COLOR, lineWidth: 4 },
  { path: 'M26 92Q60 34 94 92z', color: POWDER_COLOR },
  { path: 'M44 92Q60 70 76 92z', color: RED },
];

const LEAVE_TO_COOL = [
  { path: `${formatCircle(58, 28, 21)}M58 16v13l9 5M14 94h82`, color: INK, lineWidth: 3.6 },
  { path: 'M18 92Q55 30 92 92z', color: POWDER_COLOR },
  { path: 'M40 92Q55 72 70 92z', color: INK },
];

export const PICTOGRAMS_BY_PROCEDURE = {
  pass: [PULL_PIN, AIM, SQUEEZE, SWEEP],
  coverMetal: [PULL_PIN, HOLD_CUP_OVER_METAL, POUR_POWDER, LEAVE_TO_COOL],
};
