import type { CDPSession, Page } from '@playwright/test';

const sessions = new WeakMap<Page, CDPSession>();

/** Returns the page's one DevTools session, which holds its emulation settings. */
export async function getDevToolsSession(page: Page): Promise<CDPSession> {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  return sessions.get(page);
}
