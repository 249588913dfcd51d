import { expect, test } from './support/fixtures';
import { enlargeText } from './support/large-text';
import { findTextFaults } from './support/layout-faults';
import { visitEveryScreen } from './support/screen-visits';

// Each language meets the tightest case and one of the three widths at the normal text size.
const CASES = [
  { locale: 'en-GB', width: 320, textPct: 200 },
  { locale: 'et-EE', width: 320, textPct: 200 },
  { locale: 'ru-RU', width: 320, textPct: 200 },
  { locale: 'et-EE', width: 320, textPct: 100 },
  { locale: 'ru-RU', width: 390, textPct: 100 },
  { locale: 'en-GB', width: 820, textPct: 100 },
];

for (const { locale, width, textPct } of CASES) {
  test.describe(() => {
    test.use({ locale, viewport: { width, height: 844 } });

    test(`layout: no text is clipped or broken in ${locale} at ${width} wide with ${textPct}% text`, async ({
      app,
      page,
    }) => {
      test.slow();
      await visitEveryScreen(app, async (screenName) => {
        if (textPct === 200) await enlargeText(page);
        expect.soft(await page.evaluate(findTextFaults), screenName).toEqual([]);
      });
    });
  });
}
