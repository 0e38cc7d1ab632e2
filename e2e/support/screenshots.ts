import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const VIEWPORTS = [SMALL_VIEWPORT, { width: 430, height: 932 }];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// React Native has no tab order for a scroll view to take part in.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const STABLE_FRAME_COUNT = 6;

/** Waits for the fonts, and until the layout has not changed for several frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let previousLayout = '';
    for (
      let frameCount = 0, stableCount = 0;
      stableCount < requiredFrameCount && frameCount < 120;
      frameCount++
    ) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[dir=auto], [role=dialog]')]
        .map((element) => element.getBoundingClientRect().y)
        .join();
      stableCount = layout === previousLayout ? stableCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`),
  );
}

/**
 * Writes build/screenshots/<name>-<theme>-<width>.png for both themes and sizes, and checks
 * accessibility in each theme. Wait for the screen's content first.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize()!;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForStableLayout(page);
      await page.screenshot({
        path: `build/screenshots/${name}-${colorScheme}-${viewport.width}.png`,
      });
    }
    expect
      .soft(await listViolations(page), `axe violations on ${name} (${colorScheme})`)
      .toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(originalViewport);
}

/** Writes build/screenshots/<name>.png at the small size only, and checks accessibility. */
export async function captureSmallScreen(page: Page, name: string): Promise<void> {
  await page.setViewportSize(SMALL_VIEWPORT);
  await waitForStableLayout(page);
  await page.screenshot({ path: `build/screenshots/${name}.png` });
  expect.soft(await listViolations(page), `axe violations on ${name}`).toEqual([]);
}
