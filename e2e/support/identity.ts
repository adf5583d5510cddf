import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Starts an import from My vehicles and answers the stand-in's sign-in page. */
export async function startImport(page: Page, answer: 'Continue' | 'Cancel' | 'Fail') {
  await getButton(page, /Import from national ID/).click();
  await page.waitForURL('**/dev/identity?*');
  await getButton(page, answer).click();
}
