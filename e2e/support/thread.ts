import type { Page } from '@playwright/test';

import { getButton, getField, listFromTop } from './actions';

export async function typeAndSend(page: Page, body: string) {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}

/** Returns the text of each bubble from top to bottom, with "photo" for a photo. */
export async function listBubbles(page: Page): Promise<string[]> {
  return (await listFromTop(page.getByTestId('message'))).map(({ text }) => text || 'photo');
}
