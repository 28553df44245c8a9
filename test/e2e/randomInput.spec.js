import * as fc from 'fast-check';
import { expect, test } from '../support/previewTest';
import { buildPracticeAttempts } from '../support/storedAttempts';

const SEEDS = [1, 2, 3, 4];
const STEPS_PER_SEED = 500;
const EXIT_CONTROL_SELECTOR = '[aria-label="Back"], [aria-label="Close"], [aria-label="Atrás"], [aria-label="Cerrar"]';
const CONTROL_SELECTOR = `:is([role="button"], [role="tab"], [role="radio"], [role="switch"]):not(${EXIT_CONTROL_SELECTOR})`;

/** Runs in the page. Returns the center of each element of `selector` that is on screen and not covered. */
function findReachableCenters(selector) {
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const center = { x: x + width / 2, y: y + height / 2 };
    return element.contains(document.elementFromPoint(center.x, center.y)) ? [center] : [];
  });
}

/** Runs in the page. The preview's AppState follows the document's visibility. */
function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function tapRandomElement({ page }, selector, choice, tapCount = 1) {
  const centers = await page.evaluate(findReachableCenters, selector);
  for (let tapIndex = 0; tapIndex < tapCount && centers.length > 0; tapIndex++) {
    const { x, y } = centers[choice % centers.length];
    await page.touchscreen.tap(x, y);
  }
}

const ACTIONS = {
  tap: { weight: 24, perform: (app, { choice }) => tapRandomElement(app, CONTROL_SELECTOR, choice) },
  doubleTap: { weight: 4, perform: (app, { choice }) => tapRandomElement(app, CONTROL_SELECTOR, choice, 2) },
  drag: { weight: 7, perform: (app, { paths }) => app.dragFingers(paths, 4) },
  goBack: { weight: 3, perform: (app, { choice }) => tapRandomElement(app, EXIT_CONTROL_SELECTOR, choice) },
  background: {
    weight: 1,
    async perform({ page }) {
      await page.evaluate(setVisibilityState, 'hidden');
      await page.evaluate(setVisibilityState, 'visible');
    },
  },
};

const pointArbitrary = fc.record({ x: fc.integer({ min: 30, max: 360 }), y: fc.integer({ min: 160, max: 800 }) });
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  choice: fc.nat(),
  paths: fc.array(fc.record({ from: pointArbitrary, to: pointArbitrary }), { minLength: 1, maxLength: 2 }),
});

test.describe.configure({ timeout: 10 * 60_000 });

// The app fixture also fails the test on any console error or uncaught error.
for (const seed of SEEDS) {
  test(`${STEPS_PER_SEED} random steps with seed ${seed} cause no error`, async ({ app, page }) => {
    await app.open({ attempts: buildPracticeAttempts(30) });
    // Each seed starts on another tab, so that the steps spread over every flow.
    await page.getByRole('tab').nth(SEEDS.indexOf(seed)).tap();
    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEPS_PER_SEED, unbiased: true })) {
      await ACTIONS[step.actionName].perform(app, step);
      await page.waitForTimeout(60);
    }
    await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeVisible();
  });
}
