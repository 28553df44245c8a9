import { finishExercise } from '../support/driveExercise';
import { expect, test } from '../support/previewTest';

async function finishFirstExercise(app, missCount) {
  await app.open();
  await app.tapControl('Start exercise');
  await app.page.getByText('1 of 10').waitFor();
  await finishExercise(app, missCount);
}

test('a finished exercise lists its missed questions on Result', async ({ app }) => {
  await finishFirstExercise(app, 2);
  await expect(app.getControl('Questions you missed', 'heading')).toBeVisible();
});

test('missed questions come back first after a relaunch', async ({ app, page }) => {
  await finishFirstExercise(app, 2);
  await page.reload();
  await expect(page.getByText('The 2 you missed come back first.')).toBeVisible();
  await app.tapControl('Start exercise');
  await expect(page.getByText('Missed last time')).toBeVisible();
});
