import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { findSmallTargets } from './support/layout-faults';
import { visitEveryScreen } from './support/screen-visits';

for (const colorScheme of ['light', 'dark']) {
  test.describe(() => {
    test.use({ colorScheme, viewport: { width: 390, height: 844 } });

    test(`accessibility: every screen passes axe and has 44-point targets in the ${colorScheme} theme`, async ({
      app,
      page,
    }) => {
      test.setTimeout(600_000);
      await visitEveryScreen(app, async (screenName) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const descriptions = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
        expect
          .soft([...descriptions, ...(await page.evaluate(findSmallTargets))], screenName)
          .toEqual([]);
      });
    });
  });
}
