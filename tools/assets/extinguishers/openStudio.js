import path from 'node:path';
import { chromium } from '@playwright/test';
import which from 'which';
import { PROJECT_DIRECTORY } from '../common/output.js';

const STUDIO_MODULE_PATH = '/tools/assets/extinguishers/scene/studio.js';
const IMPORT_MAP = {
  imports: { three: '/node_modules/three/build/three.module.js', 'three/addons/': '/node_modules/three/examples/jsm/' },
};
// Software WebGL gives the same pixels on every machine.
const CHROMIUM_ARGUMENTS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-accelerated-2d-canvas',
];

function fulfillFromDisk(route) {
  const { pathname } = new URL(route.request().url());
  if (pathname === '/') {
    return route.fulfill({
      contentType: 'text/html',
      body: `<script type="importmap">${JSON.stringify(IMPORT_MAP)}</script>`,
    });
  }
  return route.fulfill({ path: path.join(PROJECT_DIRECTORY, pathname) });
}

function decodeDataUrl(dataUrl) {
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Runs scene/studio.js in headless Chromium and returns its functions. Images resolve to PNG buffers. */
export async function openStudio() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
  const page = await browser.newPage();
  // three.js reports shader compilation failures only on the console.
  page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  await page.route('**/*', fulfillFromDisk);
  await page.goto('http://localhost/');

  const callStudio = (functionName, ...parameters) =>
    page.evaluate(async (call) => (await import(call.modulePath))[call.functionName](...call.parameters), {
      modulePath: STUDIO_MODULE_PATH,
      functionName,
      parameters,
    });

  return {
    loadSubject: (options) => callStudio('loadSubject', options),
    renderColor: (view) => callStudio('renderColor', view).then(decodeDataUrl),
    renderMask: (view, partId) => callStudio('renderMask', view, partId).then(decodeDataUrl),
    projectAnchors: (view) => callStudio('projectAnchors', view),
    projectPoint: (view, point) => callStudio('projectPoint', view, point),
    close: () => browser.close(),
  };
}
