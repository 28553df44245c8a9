// Renders the app icon and the splash mark into both native projects, and the Play Store icon into assets/identity.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../common/output.js';
import { clipToCircle, createSvg, drawBackground, drawIcon, drawMark } from './artwork.js';

const IOS_CATALOG_DIRECTORY = 'ios/Emberwise/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICON_MARK_HEIGHT = 0.62;
const LEGACY_ICON_SIZE_DP = 48;
// A launcher shows the central 72 dp of each 108 dp layer.
const ADAPTIVE_LAYER_SIZE_DP = 108;
const ADAPTIVE_MARK_HEIGHT = (ICON_MARK_HEIGHT * 72) / ADAPTIVE_LAYER_SIZE_DP;
// Android 12 draws its splash icon at 288 dp, and masks it to the central 192 dp.
const SPLASH_SIZE_DP = 288;
const SPLASH_MARK_HEIGHT = 96 / SPLASH_SIZE_DP;

function rasterizeLayer(layer, sizePixels) {
  return sharp(Buffer.from(createSvg(layer, sizePixels)));
}

async function writeImage(relativePath, image) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeIosImages() {
  // App Store Connect rejects an icon with an alpha channel.
  const icon = rasterizeLayer(drawIcon(ICON_MARK_HEIGHT), 1024).removeAlpha();
  await writeImage(`${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/app_icon.png`, icon);
  for (const scale of [2, 3]) {
    const splashMark = rasterizeLayer(drawMark(SPLASH_MARK_HEIGHT), SPLASH_SIZE_DP * scale);
    await writeImage(`${IOS_CATALOG_DIRECTORY}/SplashMark.imageset/splash_mark@${scale}x.png`, splashMark);
  }
}

async function writeAndroidImages() {
  const resources = [
    ['mipmap', 'ic_launcher', clipToCircle(drawIcon(ICON_MARK_HEIGHT * 0.9)), LEGACY_ICON_SIZE_DP],
    ['mipmap', 'ic_launcher_background', drawBackground(ADAPTIVE_MARK_HEIGHT), ADAPTIVE_LAYER_SIZE_DP],
    ['mipmap', 'ic_launcher_foreground', drawMark(ADAPTIVE_MARK_HEIGHT), ADAPTIVE_LAYER_SIZE_DP],
    ['drawable', 'splash_mark', drawMark(SPLASH_MARK_HEIGHT), SPLASH_SIZE_DP],
  ];
  for (const [type, name, layer, sizeDp] of resources) {
    for (const [density, scale] of Object.entries(ANDROID_SCALE_BY_DENSITY)) {
      const relativePath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
      await writeImage(relativePath, rasterizeLayer(layer, sizeDp * scale));
    }
  }
}

export async function renderGroup() {
  await writeIosImages();
  await writeAndroidImages();
  await writeImage('assets/identity/store_icon.png', rasterizeLayer(drawIcon(ICON_MARK_HEIGHT), 512));
}
