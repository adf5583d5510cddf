import type { Page } from '@playwright/test';

import { capture } from './capture';
import { getText } from '../support/actions';
import { type ApiClient, signIn } from '../support/api';
import { expect, test } from '../support/fixtures';
import { AT_BISHAN } from '../support/location';

// The screens as the dev seed fills them. The other files arrange the states that it lacks.

type ScreenVisit = [name: string, path: string, expectedText: string];

async function captureScreens(page: Page, role: string, visits: ScreenVisit[]) {
  for (const [name, path, expectedText] of visits) {
    await page.goto(path);
    await expect(getText(page, expectedText).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await capture(page, `seed-${role}-${name}`);
  }
}

/** Returns the id of the first row at `path` whose JSON contains `text`. */
async function findRowId(client: ApiClient, path: string, text: string): Promise<string> {
  const { items } = await client.get(path);
  return items.find((item) => JSON.stringify(item).includes(text)).id;
}

test('the sample motorist', async ({ openApp }) => {
  const motorist = await signIn('motorist@pitkaki.test');
  const requestId = await findRowId(motorist, '/requests?group=open', 'Brakes');
  const jobId = await findRowId(motorist, '/jobs?group=active', 'Vezel');
  const unratedJobId = await findRowId(motorist, '/jobs?group=closed', 'New battery');
  const threadId = await findRowId(motorist, '/threads?kind=job', 'Brakes');
  const vehicleId = await findRowId(motorist, '/vehicles', 'Corolla');
  const workshopId = await findRowId(motorist, '/favourites', 'Bishan Brake Works');

  await captureScreens(await openApp(motorist, '/', AT_BISHAN), 'motorist', [
    ['home', '/', '3 quotes'],
    ['requests', '/requests', '3 quotes'],
    ['chats', '/chats', 'Bishan Brake Works'],
    ['favourites', '/favourites', 'Eastside Auto'],
    ['account', '/account', 'motorist@pitkaki.test'],
    ['post', '/post', 'Corolla'],
    ['request', `/requests/${requestId}`, 'Lowest price'],
    ['compare', `/compare/${requestId}`, 'Labour'],
    ['job', `/jobs/${jobId}`, 'Needs your approval'],
    ['rate', `/rate/${unratedJobId}`, 'Tap a star'],
    ['chat', `/chats/${threadId}`, 'Does the quote include the discs?'],
    ['vehicles', '/vehicles', 'Honda Vezel'],
    ['vehicle-edit', `/vehicles/${vehicleId}/edit`, 'Plate number'],
    ['history', `/vehicles/${vehicleId}`, 'New battery'],
    ['history-new', `/vehicles/${vehicleId}/records/new`, 'Work done'],
    ['directory', '/workshops', 'Top rated'],
    ['workshop', `/workshops/${workshopId}`, 'Ready on time'],
    ['reviews', `/workshops/${workshopId}/reviews`, 'reviews'],
    ['nearby', '/nearby', 'Source:'],
    ['notifications', '/notifications', 'Bishan Brake Works'],
    ['blocked', '/settings/blocked', 'Unblock'],
  ]);
});

test('the sample workshop', async ({ openApp }) => {
  const workshop = await signIn('workshop@pitkaki.test');
  const requestId = await findRowId(workshop, '/open-requests?limit=100', 'Atto 3');
  const jobId = await findRowId(workshop, '/jobs?group=active', 'Cerato');
  const threadId = await findRowId(workshop, '/threads?kind=job', 'Vezel');

  await captureScreens(await openApp(workshop), 'workshop', [
    ['home', '/', 'Mazda 3'],
    ['requests', '/requests', 'No quotes yet'],
    ['quotes', '/requests?tab=quotes', 'Valid until'],
    ['jobs', '/jobs', 'Mazda 3'],
    ['chats', '/chats', 'Mei Lin'],
    ['account', '/account', 'Owner · Bishan Brake Works'],
    ['request', `/requests/${requestId}`, 'Send a quote'],
    ['quote', `/quote/${requestId}`, 'Estimated time'],
    ['job', `/jobs/${jobId}`, 'One coil is out of stock'],
    ['extra-work', `/extra-work/${jobId}`, 'What did you find?'],
    ['chat', `/chats/${threadId}`, 'The new fan is in'],
    ['profile', `/workshops/${workshop.user.workshopId}`, 'Ready on time'],
    ['edit', '/workshop/edit', 'Workshop name'],
    ['staff', '/workshop/staff', 'Ravi Kumar'],
    ['notifications', '/notifications', 'accepted'],
  ]);
});
