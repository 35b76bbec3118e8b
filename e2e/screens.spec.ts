import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.ts';
import { JOURNEYS } from './tour/journeys.ts';
import { arriveAt, settle } from './tour/steps.ts';

test.use({ serverFlags: ['--demo'] });

for (const [name, journey] of Object.entries(JOURNEYS)) {
  test(`no serious accessibility fault on the app's screens: ${name}`, async ({ page, server }) => {
    test.slow();
    for (const [stop, steps] of Object.entries(journey)) {
      await arriveAt(page, server, steps);
      await settle(page);
      const inLight = await new AxeBuilder({ page }).setLegacyMode().analyze();
      await page.emulateMedia({ colorScheme: 'dark' });
      const inDark = await new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast').analyze();
      await page.emulateMedia({ colorScheme: 'light' });
      const faults = [...inLight.violations, ...inDark.violations]
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
      expect.soft(faults, stop).toEqual([]);
    }
  });
}
