import { expect, test } from '../support/previewTest';

test.describe('on a 320 x 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('every cell of the comparison table is at least 44 points wide and high', async ({ app, page }) => {
    await app.open();
    await app.tapControl(/^Compare agents/);
    await expect(page.getByRole('radio')).toHaveCount(35);
    const sideLengths = await page
      .getByRole('radio')
      .evaluateAll((cells) => cells.flatMap((cell) => [cell.offsetWidth, cell.offsetHeight]));
    expect(Math.min(...sideLengths)).toBeGreaterThanOrEqual(44);
  });

  test('the reason for a cell in the last row is in view', async ({ app, page }) => {
    await app.open();
    await app.tapControl(/^Compare agents/);
    await app.tapControl('Wet chemical is dangerous on class C', 'radio');
    await expect(page.getByText(/Wet chemical is water-based, so it can carry/)).toBeInViewport({ ratio: 1 });
  });
});
