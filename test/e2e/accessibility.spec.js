import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/previewTest';
import { screenStates } from './screenStates';

test.use({ reducedMotion: 'reduce' });

for (const { name, openState } of screenStates) {
  test(`${name} has no serious axe violation`, async ({ app, page }) => {
    await openState(app);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
    expect(seriousViolations).toEqual([]);
  });
}
