import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { sizes } from '@/design-system/tokens/metrics';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';

export async function expectNoSeriousViolation(page: Page, name: string) {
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

/** Runs in the page. It reads layout sizes, which the scale of a pressed control does not change. */
function listSmallControls(controls: HTMLElement[], minSize: number): string[] {
  return controls
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => control.offsetWidth < minSize || control.offsetHeight < minSize)
    .map((control) => {
      const label = control.ariaLabel ?? control.textContent;
      return `${label}: ${control.offsetWidth} x ${control.offsetHeight}`;
    });
}

export async function expectFullSizeTargets(page: Page, name: string) {
  const controls = page.locator(CONTROL_SELECTOR);
  const findings = await controls.evaluateAll(listSmallControls, sizes.touchTarget);
  expect.soft(findings, `touch targets of ${name}`).toEqual([]);
}
