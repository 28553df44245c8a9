import {
  aimAndSqueeze,
  answerFirstDecisions,
  beginPractice,
  prepareRun,
  startRun,
  sweepUntilEnd,
} from '../support/previewPractice';
import { expect, test } from '../support/previewTest';

const expectOutcome = (app, outcomeName) =>
  expect(app.getControl(outcomeName, 'heading')).toBeVisible({ timeout: 40_000 });

test('a new learner goes from the safety notice through a Guided class A run to "Extinguished"', async ({ app }) => {
  await app.open({ isFreshInstall: true });
  await app.tapControl('I understand');
  await startRun(app, { mode: 'guided', scenarioId: 'officeSmall1', modelId: 'abc10lb' });
  await sweepUntilEnd(app);
  await expectOutcome(app, 'Extinguished');
});

for (const [scenarioId, modelId] of [
  ['garageSmall1', 'foam9l'],
  ['electricalSmall1', 'carbonDioxide10lb'],
  ['shopSmall1', 'dryPowder30lb'],
  ['kitchenSmall1', 'wetChemical6l'],
]) {
  test(`${modelId} extinguishes ${scenarioId}`, async ({ app }) => {
    await app.open();
    await startRun(app, { mode: 'guided', scenarioId, modelId });
    await sweepUntilEnd(app);
    await expectOutcome(app, 'Extinguished');
  });
}

test('an unrated agent ends as "Not extinguished"', async ({ app }) => {
  await app.open();
  await startRun(app, { mode: 'assessment', scenarioId: 'officeSmall1', modelId: 'carbonDioxide10lb' });
  await sweepUntilEnd(app);
  await expectOutcome(app, 'Not extinguished');
});

test('water on cooking oil ends as "Escalated"', async ({ app }) => {
  await app.open();
  await startRun(app, { mode: 'free', scenarioId: 'kitchenSmall1', modelId: 'water9l' });
  await app.tapControl('Squeeze');
  await expectOutcome(app, 'Escalated');
});

test('leaving a fire with a blocked exit ends as "Withdrew correctly"', async ({ app }) => {
  await app.open();
  await beginPractice(app, { mode: 'assessment', scenarioId: 'officeBlockedExit' });
  await answerFirstDecisions(app, 'assessment');
  await app.tapControl('Get out');
  await expectOutcome(app, 'Withdrew correctly');
});

test('fighting a developing fire ends as "Critical error"', async ({ app }) => {
  await app.open();
  await startRun(app, { mode: 'free', scenarioId: 'garageSpreading', modelId: 'abc10lb' });
  await app.tapControl('Get out');
  await expectOutcome(app, 'Critical error');
});

test('lifting the aiming finger keeps the lever down', async ({ app, page }) => {
  await app.open();
  await startRun(app, { mode: 'guided', scenarioId: 'officeSmall1', modelId: 'water9l' });
  await app.tapControl('Pull the pin');
  await aimAndSqueeze(app);
  await app.dispatchTouch('touchEnd', [{ id: 0, x: 0, y: 0 }]);
  await expect(page.getByText('22 s', { exact: true })).toBeVisible();
});

test('with one-finger control a mouse is enough to discharge and aim', async ({ app, page }) => {
  await app.open({ settings: { oneFingerControl: true } });
  await prepareRun(app, { mode: 'guided', scenarioId: 'officeSmall1', modelId: 'water9l' });
  for (const name of ['Start', 'Pull the pin', 'Squeeze']) {
    await app.getControl(name).click();
  }
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 410, { steps: 10 });
  await expect(page.getByText('Sweep from side to side')).toBeVisible();
});
