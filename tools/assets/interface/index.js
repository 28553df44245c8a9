import { rm } from 'node:fs/promises';
import { prepareAssetPath, writeAssetIndex } from '../common/output.js';
import { renderClassSymbols } from './classSymbols.js';
import { renderGradients } from './gradients.js';
import { renderIcons } from './icons.js';

export async function renderGroup() {
  await rm(await prepareAssetPath('interface'), { recursive: true, force: true });
  await writeAssetIndex('interface', {
    icons: await renderIcons(),
    classSymbols: await renderClassSymbols(),
    gradients: await renderGradients(),
  });
}
