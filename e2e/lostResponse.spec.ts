import type { Page } from '@playwright/test';

import { getButton, getField, getText } from './support/actions';
import { createMotorist, createWorkshop } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { arrangeJob } from './support/jobs';

/** Presses `buttonLabel` and lets the server store the POST to `path`, but drops its response. */
async function submitAndLoseResponse(page: Page, buttonLabel: string, path: string) {
  await page.route(API_URL + path, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await getButton(page, buttonLabel).click();
  await expect(getText(page, "We couldn't reach Pitkaki.")).toBeVisible();
  await page.unrouteAll();
}

test('a retry saves one vehicle with the later edits', async ({ openApp }) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, '/vehicles/new');
  await getField(page, 'Plate number').fill('E1');
  await submitAndLoseResponse(page, 'Save vehicle', '/vehicles');

  await getField(page, 'Make').fill('Honda');
  await getButton(page, 'Save vehicle').click();

  await expect(getText(page, 'E1 saved.')).toBeVisible();
  expect((await motorist.get('/vehicles')).items).toMatchObject([{ plate: 'E1', make: 'Honda' }]);
});

test('an edited retry of a quote says that the first one stands', async ({ openApp }) => {
  const request = await (await createMotorist()).createRequest();
  const page = await openApp(await createWorkshop(), `/quote/${request.id}`);
  await getField(page, 'Total price, including any GST').fill('250');
  await submitAndLoseResponse(page, 'Send quote', `/requests/${request.id}/quotes`);

  await getField(page, 'Total price, including any GST').fill('280');
  await getButton(page, 'Send quote').click();

  await expect(getText(page, 'Your S$250 quote was already sent')).toBeVisible();
});

test('an edited retry of extra work says that the first one stands', async ({ openApp }) => {
  const { workshop, job, path } = await arrangeJob();
  const page = await openApp(workshop, `/extra-work/${job.id}`);
  await getField(page, "The work, and why it's needed").fill('Replace brake fluid');
  await getField(page, 'Extra price, including any GST').fill('80');
  await submitAndLoseResponse(page, 'Send for approval', `${path}/change-orders`);

  await getField(page, 'Extra price, including any GST').fill('90');
  await getButton(page, 'Send for approval').click();

  await expect(getText(page, 'Your S$80 of extra work was already sent')).toBeVisible();
});

test('an edited retry of a request says that the first one stands', async ({ openApp }) => {
  const motorist = await createMotorist();
  await motorist.createVehicle();
  const page = await openApp(motorist, '/post?category=brakes');
  await getField(page, 'Describe the problem').fill('Grinding when braking.');
  await submitAndLoseResponse(page, 'Post', '/requests');

  await getField(page, 'Describe the problem').fill('Grinding from the rear when braking.');
  await getButton(page, 'Post').click();

  await expect(getText(page, 'Your request was already posted')).toBeVisible();
});
