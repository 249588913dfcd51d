import type { Page } from '@playwright/test';

import { TYPOGRAPHY } from '@/constants/design';

/**
 * A browser has no system text size, so this enlarges the text now on screen. Each text grows by
 * its token's `maxScale`, which is what a phone shows at 200%.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(async (tokens) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].filter(
      ({ style }) => !style.fontSize,
    );
    const styles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const candidates = tokens.filter(
        (token) =>
          `${token.fontSize}px` === fontSize &&
          [`${token.lineHeight}px`, 'normal'].includes(lineHeight),
      );
      // Of two tokens with one size, the smaller scale is for header titles and text in discs.
      const isInFixedSpace = element.closest('h1, [aria-hidden=true]') !== null;
      return { element, token: candidates.at(isInFixedSpace ? 0 : -1) };
    });
    for (const { element, token } of styles) {
      if (!token) continue;
      element.style.fontSize = `${token.fontSize * token.maxScale}px`;
      element.style.lineHeight = `${token.lineHeight * token.maxScale}px`;
    }
    await new Promise(requestAnimationFrame);
  }, Object.values(TYPOGRAPHY));
}
