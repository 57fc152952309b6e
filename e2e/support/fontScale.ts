import type { Page } from '@playwright/test';

/**
 * Reloads the app as a phone with a larger system text size would draw it. react-native-web has no
 * such setting: it reports a constant `fontScale` and ignores the props that limit scaling.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(scaleTextElements, fontScale);
  await page.reload();
}

/** Runs in the page. */
function scaleTextElements(fontScale: number) {
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleElement(element: HTMLElement) {
    const scale = Math.min(fontScale, getMaxScale(element));
    if (element.dataset.scale === String(scale)) return;
    element.dataset.scale = String(scale);
    element.dataset.baseStyle ??= JSON.stringify(getComputedStyle(element), [
      'fontSize',
      'lineHeight',
    ]);
    const { fontSize, lineHeight } = JSON.parse(element.dataset.baseStyle);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }

  // A limit can change with the window's width, without any change to the document.
  requestAnimationFrame(function scaleFrame() {
    document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea').forEach(scaleElement);
    requestAnimationFrame(scaleFrame);
  });
}
