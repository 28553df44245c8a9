// Drives the practice flow of the preview with real touch events, in either language.
import { getAgent, getModel, getScenario } from '../../src/modules/catalog/catalog';

const SWEEP_CYCLE_MS = 1600;
const SWEEP_HALF_WIDTH = 0.55;
const TOUCH_MOVE_INTERVAL_MS = 25;
const FUEL_CENTER_Y_RATIO = 0.52;
const FUEL_WIDTH_RATIO = 0.35;

export async function openSetup(app, mode) {
  await app.tapControl(app.t('common.tabs.Practice'), 'tab');
  await app.page
    .getByRole('button')
    .getByText(app.t(`common.modes.${mode}`), { exact: true })
    .tap();
  await app.getControl(app.t('practice.setup.begin')).waitFor();
}

/** Goes from Home to the first decision. */
export async function beginPractice(app, { mode, scenarioId, environment = 'screen' }) {
  const { classCode, size, title } = getScenario(scenarioId);
  await openSetup(app, mode);
  await app.tapControl(app.t('practice.setup.choose'), 'radio');
  await app.tapControl(app.t('common.className', { classCode }), 'radio');
  await app.tapControl(app.t(`practice.setup.sizes.${size}`), 'radio');
  await app.tapControl(app.localize(title), 'radio');
  await app.tapControl(app.t(`common.environments.${environment}`), 'radio');
  await app.tapControl(app.t('practice.setup.begin'));
}

/** Taps the button of each translation key in turn. */
export async function tapAnswers(app, keys) {
  for (const key of keys) {
    await app.tapControl(app.t(key));
  }
}

/** Raises the alarm and checks the exit, which leads to the third decision. */
export async function answerFirstDecisions(app, mode) {
  const explanation = mode === 'guided' ? ['common.continue'] : [];
  await tapAnswers(app, ['practice.decisions.alarm.raise', ...explanation]);
  await tapAnswers(app, ['practice.decisions.exit.check', 'common.continue']);
}

/** Goes from Home to the choice of extinguisher. */
export async function openModelChoice(app, setup) {
  await beginPractice(app, setup);
  await answerFirstDecisions(app, setup.mode);
  await tapAnswers(app, [
    'practice.decisions.response.intervene',
    ...(setup.mode === 'guided' ? ['common.continue'] : []),
  ]);
}

export async function tapModel(app, modelId) {
  const agentName = app.localize(getAgent(getModel(modelId).agentId).name);
  await app.page.locator(`[aria-label^="${agentName}."]`).tap();
}

/** Goes from Home to the briefing, or to spatial set-up. In Guided mode `modelId` must be rated. */
export async function prepareRun(app, { modelId, ...setup }) {
  await openModelChoice(app, setup);
  await tapModel(app, modelId);
  if (setup.mode === 'guided') {
    await app.tapControl(app.t('common.continue'));
  }
}

/** Goes from Home to a started on-screen run. */
export async function startRun(app, options) {
  await prepareRun(app, options);
  await app.tapControl(app.t('practice.briefing.start'));
}

/** Returns the on-screen scene's fuel center and fire width, in points. */
function getScreenFire({ page }) {
  const { width, height } = page.viewportSize();
  return { x: width / 2, y: height * FUEL_CENTER_Y_RATIO, width: width * FUEL_WIDTH_RATIO };
}

/**
 * Drags the reticle onto `fire` with one finger and then holds "Squeeze" with a second. Both stay down.
 * Resolves to `sweep(shouldStop)`, which sweeps the first finger until `shouldStop(elapsedMs)` resolves to true.
 */
export async function aimAndSqueeze(app, fire = getScreenFire(app)) {
  const { page, dispatchTouch } = app;
  const getReticleCenter = () => app.getCenter(page.getByTestId('reticle'));
  const squeezeFinger = { id: 1, ...(await app.getCenter(app.getControl(app.t('practice.controls.squeeze')))) };
  const aimFinger = { id: 0, x: page.viewportSize().width * 0.6, y: page.viewportSize().height * 0.35 };

  await dispatchTouch('touchStart', [aimFinger]);
  let reticle = await getReticleCenter();
  while (Math.hypot(fire.x - reticle.x, fire.y - reticle.y) > 0.08 * fire.width) {
    aimFinger.x += (fire.x - reticle.x) * 0.5;
    aimFinger.y += (fire.y - reticle.y) * 0.5;
    await dispatchTouch('touchMove', [aimFinger]);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    reticle = await getReticleCenter();
  }
  await dispatchTouch('touchStart', [aimFinger, squeezeFinger]);

  return async function sweep(shouldStop) {
    const startTimeMs = Date.now();
    while (!(await shouldStop(Date.now() - startTimeMs))) {
      const phase = (2 * Math.PI * (Date.now() - startTimeMs)) / SWEEP_CYCLE_MS;
      const x = aimFinger.x + Math.sin(phase) * SWEEP_HALF_WIDTH * fire.width;
      await dispatchTouch('touchMove', [{ ...aimFinger, x }, squeezeFinger]);
      await page.waitForTimeout(TOUCH_MOVE_INTERVAL_MS);
    }
  };
}

/** In a started run: pulls the pin, and sweeps the base with two fingers until the run ends. */
export async function sweepUntilEnd(app, fire) {
  await app.tapControl(app.t('practice.controls.pull'));
  const sweep = await aimAndSqueeze(app, fire);
  await sweep(async () => (await app.page.getByTestId('reticle').count()) === 0);
  await app.dispatchTouch('touchEnd', []);
}
