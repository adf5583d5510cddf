import { getButton, getText } from './support/actions';
import { createMotorist } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('an unknown link leads back to Home', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/no/such/screen');

  await getButton(page, 'Go to Home').click();

  await expect(getButton(page, 'Post a problem')).toBeVisible();
});

test('a deep link at a cold start has a way back', async ({ openApp }) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, `/requests/${(await motorist.createRequest()).id}`);

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Post a problem')).toBeVisible();
});

test("a motorist's link to a workshop's screen opens Home", async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/workshop/edit');

  await expect(getButton(page, 'Post a problem')).toBeVisible();
});

test('a render error shows the recovery screen, which starts the app again', async ({
  openApp,
}) => {
  const page = await openApp(await createMotorist());
  await expect(getButton(page, 'Post a problem')).toBeVisible();
  // React logs the error that this test causes.
  page.removeAllListeners('console').removeAllListeners('pageerror');
  const malformedPage = { items: [null], nextCursor: null };
  await page.route(`${API_URL}/vehicles`, (route) => route.fulfill({ json: malformedPage }));

  await page.reload();
  await expect(getText(page, 'Your data is safe')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Post a problem')).toBeVisible();
});
