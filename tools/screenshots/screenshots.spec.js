import path from 'node:path';
import { screenStates } from '../../test/e2e/screenStates';
import { test as previewTest } from '../../test/support/previewTest';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/screenshots');
const SETTLE_DURATION_MS = 500;
const MAX_PAGE_COUNT = 6;

const test = previewTest.extend({ fontScale: [1, { option: true }] });

/** Runs in the page. The preview has no font scale, so this applies one, up to each Text's maxFontSizeMultiplier. */
function scaleText(fontScale) {
  for (const element of document.querySelectorAll('[dir="auto"]')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
      fiber = fiber.return;
    }
    const scale = Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Runs in the page. Scrolls the topmost vertical scroll view by most of its height, and returns whether it moved. */
function scrollToNextPage() {
  const root = document.querySelector('[role="dialog"]') ?? document;
  const scrollView = [...root.querySelectorAll('div')].findLast(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight - element.clientHeight - element.scrollTop > 24 &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (scrollView) {
    scrollView.scrollTop += scrollView.clientHeight * 0.9;
  }
  return scrollView !== undefined;
}

for (const { name, openState } of screenStates) {
  test(name, async ({ app, page, fontScale }, { project }) => {
    await openState(app);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (fontScale !== 1) {
      await page.evaluate(scaleText, fontScale);
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${pageNumber}.png`) });
      if (!(await page.evaluate(scrollToNextPage))) {
        break;
      }
      await page.waitForTimeout(SETTLE_DURATION_MS / 2);
    }
  });
}
