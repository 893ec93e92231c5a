import type { Page } from '@playwright/test';

const MAX_VIEWPORT_HEIGHT = 6000;

interface TextFiber {
  return: TextFiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    adjustsFontSizeToFit?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Simulates the system text size. react-native-web ignores the props that limit scaling, so they
 * are read from React's fiber. A `textScale` of 1 removes the simulation.
 */
export async function applyTextScale(page: Page, textScale: number) {
  await page.evaluate((scale) => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) return;

    function getScaleLimit(fiber: TextFiber | null): number {
      if (!fiber) return Infinity;
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false || props.adjustsFontSizeToFit) return 1;
      return props.maxFontSizeMultiplier ?? getScaleLimit(fiber.return);
    }

    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span');
    const rules = [...elements].map((element, index) => {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const factor = Math.min(scale, getScaleLimit(fiber));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.id = 'text-scale';
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, textScale);
}

/** Makes the viewport as tall as the content of the screen's scroll view. */
export async function fitViewportToContent(page: Page) {
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.min(height + overflowHeight, MAX_VIEWPORT_HEIGHT),
  });
}

/** Returns each displayed text that overflows its own box or the width of the viewport. */
export function listClippedTexts(page: Page) {
  const texts = page.locator('[dir=auto]').filter({ visible: true });
  return texts.evaluateAll((elements) => {
    function isClipped(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      const hasHiddenLines =
        getComputedStyle(element).overflowY !== 'visible' &&
        element.scrollHeight > element.clientHeight;
      const isTooWide = element.scrollWidth > element.clientWidth;
      return left < 0 || right > window.innerWidth || isTooWide || hasHiddenLines;
    }
    return elements.filter(isClipped).map((element) => element.textContent);
  });
}
