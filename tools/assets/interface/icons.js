import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { prepareAssetPath, PROJECT_DIRECTORY, readJson } from '../common/output.js';

const PHOSPHOR_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/@phosphor-icons/core');
const ICON_SIZE_PX = 128;

/** Rasterizes each Phosphor icon in iconNames.json in white, and returns the file paths by icon name. */
export async function renderIcons() {
  const iconNames = await readJson(new URL('iconNames.json', import.meta.url));
  const pathByIconName = {};
  for (const iconName of iconNames) {
    const weight = iconName.match(/-(fill|bold)$/)?.[1] ?? 'regular';
    const svg = await readFile(path.join(PHOSPHOR_DIRECTORY, 'assets', weight, `${iconName}.svg`), 'utf8');
    pathByIconName[iconName] = `icons/${iconName.replaceAll('-', '_')}.webp`;
    await sharp(Buffer.from(svg.replaceAll('currentColor', '#fff')))
      .resize(ICON_SIZE_PX)
      .webp({ lossless: true })
      .toFile(await prepareAssetPath(`interface/${pathByIconName[iconName]}`));
  }
  await copyFile(path.join(PHOSPHOR_DIRECTORY, 'LICENSE'), await prepareAssetPath('interface/icons/LICENSE'));
  return pathByIconName;
}
