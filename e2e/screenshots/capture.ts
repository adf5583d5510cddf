import { expect, type Page } from '@playwright/test';

import { expectFullSizeTargets, expectNoSeriousViolation } from './accessibility';
import { getButton, getSheet, getText } from '../support/actions';
import { getDevToolsSession } from '../support/devTools';

const USUAL_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } };

const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', ...USUAL_PHONE },
  { suffix: 'narrow', colorScheme: 'light', ...SMALL_PHONE },
  { suffix: 'light', colorScheme: 'light', ...USUAL_PHONE },
] as const;

const LAYOUT_FRAME_COUNT = 10;

/** Reserves the status bar and the home bar, as a phone does. */
async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await waitForLayout(page);
}

/** Lets measured layouts, such as lists and sheets, follow a change of size or theme. */
function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/** Saves the screen in both themes and at 320 wide, and checks its accessibility. */
export async function capture(page: Page, name: string) {
  for (const { suffix, colorScheme, viewport, insets } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await setSafeAreaInsets(page, insets);
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
    await expectFullSizeTargets(page, `${name}.${suffix}`);
  }
  await expectNoSeriousViolation(page, name);
}

export async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text).first()).toBeVisible();
  await capture(page, name);
}

/** Captures the sheet called `title`, or the only open one, and closes it. */
export async function captureAndCloseSheet(page: Page, name: string, title?: string | RegExp) {
  const closeButton = getButton(getSheet(page, title), 'Close');
  await expect(closeButton).toBeInViewport();
  await capture(page, name);
  await closeButton.click();
  await expect(getSheet(page, title)).toBeHidden();
}
