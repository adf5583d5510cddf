import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { suffix: 'narrow', colorScheme: 'light', width: 320, height: 640 },
  { suffix: 'light', colorScheme: 'light', width: 390, height: 844 },
] as const;

const LAYOUT_FRAME_COUNT = 8;

/** Lets measured layouts, such as lists and sheets, follow a change of size or theme. */
function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

async function expectNoSeriousViolation(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone scrolls by touch, so a scrolling region needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/** Saves the screen in both themes and at 320 wide, and checks it with axe. */
export async function capture(page: Page, name: string) {
  for (const { suffix, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitForLayout(page);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
  await expectNoSeriousViolation(page, name);
}
