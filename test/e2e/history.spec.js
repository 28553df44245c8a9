import { expect, test } from '../support/previewTest';
import { buildPracticeAttempts } from '../support/storedAttempts';

const EMPTY_STATE_TITLE = 'No sessions yet — try a practice run.';
const COUNT_INTERVAL_MS = 500;

test.use({ timezoneId: 'UTC' });

const getRows = (app) => app.getControl(/Score \d+ out of 100/);

/** Counts the mounted rows, hidden ones included, once two counts in a row agree. */
async function countSettledRows({ page }) {
  const counts = [];
  do {
    await page.waitForTimeout(COUNT_INTERVAL_MS);
    counts.push(await page.locator('[aria-label*="out of 100"]').count());
  } while (counts.at(-1) !== counts.at(-2));
  return counts.at(-1);
}

async function openHistory(app, attemptCount) {
  await app.open({ attempts: buildPracticeAttempts(attemptCount) });
  await app.tapControl('History', 'tab');
  await expect(getRows(app).first()).toBeVisible();
}

async function reloadHistory(app) {
  await app.page.reload();
  await app.tapControl('History', 'tab');
}

test('attempts are still listed after a reload', async ({ app }) => {
  await openHistory(app, 3);
  await reloadHistory(app);
  await expect(getRows(app)).toHaveCount(3);
});

test('acceptance check 11: cleared attempts are still gone after a reload', async ({ app, page }) => {
  await openHistory(app, 3);
  await expect(getRows(app)).toHaveCount(3);

  await app.tapControl('Clear history');
  await app.tapControl('Clear all sessions');
  await expect(page.getByText(EMPTY_STATE_TITLE)).toBeVisible();
  await reloadHistory(app);

  await expect(page.getByText(EMPTY_STATE_TITLE)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('attempts'))).toBeNull();
});

test('History mounts as few rows for 2,000 attempts as for 20', async ({ app, page }) => {
  await openHistory(app, 20);
  const expectedRowCount = await countSettledRows(app);

  await page.evaluate((text) => localStorage.setItem('attempts', text), JSON.stringify(buildPracticeAttempts(2000)));
  await reloadHistory(app);
  await expect(page.getByText('2,000 sessions', { exact: true })).toBeVisible();

  expect(await countSettledRows(app)).toBe(expectedRowCount);
});

test('a change while History is covered by another screen does not mount more rows', async ({ app }) => {
  await openHistory(app, 2000);
  const expectedRowCount = await countSettledRows(app);

  await app.tapControl('Settings');
  await app.tapControl('Español', 'radio');
  await app.tapControl('English', 'radio');

  expect(await countSettledRows(app)).toBeLessThanOrEqual(expectedRowCount);
});

test('History keeps its scroll position across a language change', async ({ app, page }) => {
  await openHistory(app, 2000);
  await page.getByText('March 8, 2026').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await expect(page.getByText('2,000 sessions', { exact: true })).not.toBeInViewport();

  await app.tapControl('Settings');
  await app.tapControl('Español', 'radio');
  await app.tapControl('Atrás');

  await expect(page.getByText('8 de marzo de 2026')).toBeInViewport();
  await expect(page.getByText('2,000 sesiones', { exact: true })).not.toBeInViewport();
});

test('scrolling to the last of 2,000 attempts recycles rows', async ({ app, page }) => {
  await openHistory(app, 2000);
  const retentionNote = page.getByText('History keeps your newest 2,000 sessions.');

  // The list grows as its rows are measured, so the end is reached in several jumps.
  await expect(async () => {
    await retentionNote.scrollIntoViewIfNeeded();
    await expect(page.getByText('January 18, 2025')).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect(await getRows(app).count()).toBeLessThan(40);
});
