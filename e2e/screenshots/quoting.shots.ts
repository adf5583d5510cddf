import { capture, captureWhenShown } from './capture';
import { getButton, getField, getSheet } from '../support/actions';
import { createMotorist, createUnapprovedWorkshop, createWorkshop, signIn } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('quoting with the sample data', async ({ openApp }) => {
  const page = await openApp(await signIn('workshop@pitkaki.test'), '/requests');
  await captureWhenShown(page, 'No quotes yet', 'quoting-open');

  await page.getByRole('tab', { name: 'My quotes' }).click();
  await expect(getButton(page, /^Withdraw quote/).first()).toBeVisible();
  await capture(page, 'quoting-sent');
  await getButton(page, /^View /)
    .first()
    .click();
  await captureWhenShown(page, 'Your quote', 'quoting-request-quoted');
  await getButton(page, 'Withdraw').click();
  await expect(getSheet(page)).toBeVisible();
  await capture(page, 'quoting-withdraw');
});

test('the quote form', async ({ openApp }) => {
  const motorist = await createMotorist();
  const workshop = await createWorkshop();
  await workshop.createQuote((await motorist.createRequest()).id, {
    note: 'Front pads and disc skim.',
  });
  const request = await motorist.createRequest();
  const page = await openApp(workshop, `/requests/${request.id}`);
  await expect(getButton(page, 'Send a quote')).toBeVisible();
  await capture(page, 'quoting-request');

  await getButton(page, 'Send a quote').click();
  await getButton(page, /^S\$250/).click();
  await capture(page, 'quoting-form');
  await getButton(page, /^Breakdown and warranty/).click();
  await getField(page, 'Parts').fill('100,000');
  await getButton(page, 'Send quote').click();
  await captureWhenShown(page, /add up to S\$100,000/, 'quoting-form-breakdown');
});

test('an unapproved workshop, a report and empty lists', async ({ openApp }) => {
  const description = '刹车有异响 😟 and the steering shakes above 80 km/h. '.repeat(20).trim();
  const request = await (await createMotorist()).createRequest({ description });
  const page = await openApp(await createUnapprovedWorkshop(), `/requests/${request.id}`);
  await captureWhenShown(page, 'Waiting for approval', 'quoting-request-unapproved');
  await getButton(page, 'Report this request').click();
  await getButton(getSheet(page), 'Send report').click();
  await captureWhenShown(page, 'Choose a reason.', 'moderation-report');

  await page.goto('/requests?tab=quotes');
  await captureWhenShown(page, /Open a request and send a price/, 'quoting-sent-empty');
  await page.goto('/');
  await captureWhenShown(page, 'No active jobs', 'quoting-home-unapproved');
  await page.route(`${API_URL}/open-requests*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.goto('/requests');
  await captureWhenShown(page, "You're all caught up", 'quoting-open-empty');
});

test('blocked workshops', async ({ openApp }) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, '/settings/blocked');
  await captureWhenShown(page, "You haven't blocked anyone", 'moderation-blocked-empty');

  await motorist.post('/blocks', { partyId: (await createWorkshop()).user.workshopId });
  await page.reload();
  await expect(getButton(page, /^Unblock/)).toBeVisible();
  await capture(page, 'moderation-blocked');
});
