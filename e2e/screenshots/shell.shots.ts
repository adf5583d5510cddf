import { capture, captureWhenShown } from './capture';
import { createMotorist } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('loading states', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/legal/terms');
  await page.route(`${API_URL}/**`, () => undefined);
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));

  for (const path of ['', 'requests', 'chats', 'vehicles', 'workshops', 'articles']) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await capture(page, `loading-${path || 'home'}`);
  }
});

test('an unknown link', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/nowhere');
  await captureWhenShown(page, 'This link leads nowhere', 'shell-not-found');
});

test('a render error', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/legal/terms');
  // React logs the error that this test causes.
  page.removeAllListeners('console').removeAllListeners('pageerror');
  const malformedPage = { items: [null], nextCursor: null };
  await page.route(`${API_URL}/vehicles`, (route) => route.fulfill({ json: malformedPage }));
  await page.goto('/');
  await captureWhenShown(page, 'Your data is safe', 'shell-recovery');
});
