import { expect, type Locator, type Page } from '@playwright/test';

import { WEB_URL } from './environment';

/** Finds text on the screen in front. Screens behind it stay in the page, hidden from the user. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  const page = 'page' in scope ? scope.page() : scope;
  return scope
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getSheet(page: Page, title?: string | RegExp): Locator {
  return page.getByRole('dialog', { name: title });
}

/** Returns the text and label of each match from top to bottom, which a recycling list's DOM order is not. */
export function listFromTop(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => ({ text: element.textContent, label: element.ariaLabel })),
  );
}

export async function openTab(page: Page, name: string) {
  await page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

/** Sets the date field `label` to `date` (YYYY-MM-DD). */
export async function pickDate(page: Page, label: string, date: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  const sheet = getSheet(page, label);
  await sheet.getByLabel('Date', { exact: true }).fill(date);
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

/** Chooses a photo from the library in the open "Add a photo" sheet. */
export async function pickPhoto(page: Page, filePath = 'assets/images/icon.png') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(filePath);
}

/** Expects that the app handed `url` to another app, such as the dialler. */
export async function expectOpenedUrl(page: Page, url: string) {
  await expect(page.getByText(`A phone would open ${url}`)).toBeVisible();
}

/** Restarts the app in airplane mode. Its own files still load, as they do on a phone. */
export async function restartOffline(page: Page) {
  await page.route(`${WEB_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const contentType = response.headers.get('content-type') ?? undefined;
    await route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
  });
  // Chromium does not count a fulfilled page as loopback, and would refuse its later API calls.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  await page.reload();
}

/** Closes the app, leaves airplane mode and opens the app on the same screen. */
export async function restartOnline(page: Page) {
  const url = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.goto(url);
}

/** Keeps the socket from connecting, from the next page load on. HTTP still works. */
export async function blockSocket(page: Page) {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route(/socket\.io/, (route) => route.abort());
}

/** Waits until the phone's storage under `key` holds `text`. */
export async function waitUntilStored(page: Page, key: string, text: string) {
  await expect
    .poll(() => page.evaluate((name) => localStorage.getItem(`persist:${name}`), key))
    .toContain(text);
}
