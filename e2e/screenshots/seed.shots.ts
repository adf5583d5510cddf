import { getButton, getText, openTab } from '../support/actions';
import { signIn } from '../support/api';
import { capture } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('the sample motorist', async ({ openApp }) => {
  const page = await openApp(await signIn('motorist@pitkaki.test'));
  await expect(getButton(page, /3 quotes/)).toBeVisible();
  await capture(page, 'seed-home');

  await getButton(page, /3 quotes/).click();
  await expect(getText(page, 'Lowest price')).toBeVisible();
  await capture(page, 'seed-request');

  await getButton(page, 'Back').click();
  await getButton(page, /Honda Vezel/).click();
  await expect(getText(page, 'Agreed total')).toBeVisible();
  await capture(page, 'seed-job');

  await getButton(page, 'Back').click();
  await openTab(page, 'Chats');
  await getButton(page, /Brakes/).click();
  await expect(getText(page, 'Does the quote include the discs?')).toBeVisible();
  await capture(page, 'seed-chat');
});

test('the sample workshop', async ({ openApp }) => {
  const workshop = await signIn('workshop@pitkaki.test');
  const page = await openApp(workshop);
  await expect(getText(page, 'Mazda 3').first()).toBeVisible();
  await capture(page, 'seed-workshop-home');

  await page.goto(`/workshops/${workshop.user.workshopId}`);
  await expect(getText(page, 'Ready on time')).toBeVisible();
  await capture(page, 'seed-workshop-profile');
});

test('loading states', async ({ openApp }) => {
  const page = await openApp(await signIn('motorist@pitkaki.test'), '/legal/terms');
  await page.route(`${API_URL}/**`, () => undefined);
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));

  for (const path of ['', 'requests', 'chats', 'vehicles', 'workshops', 'articles']) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await capture(page, `loading-${path || 'home'}`);
  }
});
