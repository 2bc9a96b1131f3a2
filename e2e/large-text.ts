import type { Page } from 'playwright-core';

// React Native for Web knows no text size, so this gives it a phone's.

/** Runs in the page. Ties each text to `--font-scale`, as far as its React props allow. */
function followFontScale() {
  const UNTIED = ':is([dir=auto], span[style*=font-size], input):not([style*=--font-scale])';
  new MutationObserver(() =>
    document.querySelectorAll(UNTIED).forEach((element) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      let most;
      for (; fiber && !most; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        most = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const scale = `min(var(--font-scale, 1), ${most ?? 'infinity'})`;
      element.style.fontSize = `calc(${getComputedStyle(element).fontSize} * ${scale})`;
    })
  ).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** Call it before the app loads. */
export async function allowLargeText(page: Page): Promise<void> {
  await page.addInitScript(followFontScale);
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replaceAll('fontScale:1,', 'fontScale:globalThis.fontScale??1,');
    await route.fulfill({ response, body });
  });
}

export function setFontScale(page: Page, scale: number): Promise<void> {
  return page.evaluate((fontScale) => {
    globalThis.fontScale = fontScale;
    document.documentElement.style.setProperty('--font-scale', fontScale);
    visualViewport.dispatchEvent(new Event('resize'));
  }, scale);
}
