import { createPicture } from '../modeling/materials.js';
import { createRandom } from '../modeling/random.js';
import { repeatItem } from '../modeling/shapes.js';
import { createSvg, drawRectangle } from '../modeling/textures.js';

function createSkyView(horizonColor, foreground) {
  const sky = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#24498f"/>
    <stop offset=".5" stop-color="#6a9bd6"/><stop offset=".9" stop-color="${horizonColor}"/></linearGradient>`;
  return createPicture(createSvg(800, 600, [sky, drawRectangle(0, 0, 800, 600, 'url(#sky)'), foreground]), {
    emission: 1,
  });
}

function drawSkyline(fill, minTop, getRandom) {
  return repeatItem(15, (buildingIndex) => {
    const left = buildingIndex * 56 + getRandom(-14, 6);
    const top = minTop + getRandom(0, 130);
    const windows = repeatItem(100, (index) =>
      drawRectangle(
        left + 5 + (index % 5) * 8,
        top + 8 + Math.floor(index / 5) * 12,
        5,
        6,
        `rgba(255,222,150,${getRandom() ** 5})`,
      ),
    );
    return [drawRectangle(left, top, 47, 400, fill), windows];
  });
}

const getSkylineRandom = createRandom(4);

export const cityView = createSkyView('#ffc9a0', [
  drawSkyline('#7f95bd', 270, getSkylineRandom),
  drawSkyline('#4a6292', 350, getSkylineRandom),
  drawSkyline('#24365c', 450, getSkylineRandom),
]);

export const skyView = createSkyView('#cfe0f0', []);
