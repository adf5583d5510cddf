import { randomUUID } from 'node:crypto';

import { getButton, getField, getSheet, getText } from './support/actions';
import { createMotorist, createUnapprovedWorkshop, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';

const PRICE_LABEL = 'Total price, including any GST';

test('check 3: a quote reaches the motorist within 5 seconds', async ({ openApp }) => {
  const motorist = await createMotorist();
  const workshop = await createWorkshop({ name: 'Ubi Brake Specialists' });
  const request = await motorist.createRequest();
  const motoristPage = await openApp(motorist, `/requests/${request.id}`);
  await expect(getText(motoristPage, request.description)).toBeVisible();
  const workshopPage = await openApp(workshop, `/requests/${request.id}`);

  await getButton(workshopPage, 'Send a quote').click();
  await getField(workshopPage, PRICE_LABEL).fill('250');
  await workshopPage.getByRole('radio', { name: '24 h' }).click();
  await getButton(workshopPage, 'Send quote').click();

  await expect(getText(motoristPage, 'Ubi Brake Specialists')).toBeVisible({ timeout: 5000 });
  await expect(getText(motoristPage, 'S$250')).toBeVisible();
  await expect(getText(motoristPage, '24 hours')).toBeVisible();
});

test('a new request appears live in Open requests', async ({ openApp }) => {
  const workshop = await createWorkshop({ areas: ['tuas'] });
  const page = await openApp(workshop, '/requests');
  await expect(page.getByRole('tab', { name: /^Open/ })).toBeVisible();
  const description = `Squeak ${randomUUID()}`;

  await (await createMotorist()).createRequest({ area: 'tuas', description });

  await expect(getText(page, description)).toBeVisible();
});

test('a withdrawn quote is the starting point of the next, with its breakdown', async ({
  openApp,
}) => {
  const motorist = await createMotorist();
  const workshop = await createWorkshop();
  const request = await motorist.createRequest();
  const breakdown = { partsCents: 15_000, labourCents: 10_000, feesCents: 0 };
  await workshop.createQuote(request.id, { breakdown, warrantyMonths: 6 });
  const page = await openApp(workshop, '/requests?tab=quotes');

  await getButton(page, /^Withdraw quote for/).click();
  await getButton(getSheet(page), 'Withdraw quote').click();
  await getButton(page, /^Withdrawn/).click();
  await getButton(page, 'Quote again').click();
  await getButton(page, /^S\$250 · 24 h/).click();
  await getField(page, PRICE_LABEL).fill('S$ 270');
  await getButton(page, 'Send quote').click();
  await expect(getText(page, 'These add up to S$250, but your price is S$270.')).toBeVisible();
  await getField(page, 'Fees').fill('20');
  await getButton(page, 'Send quote').click();

  await expect(getButton(page, 'Withdraw')).toBeVisible();
  expect((await motorist.get(`/requests/${request.id}/quotes`)).items).toMatchObject([
    { priceCents: 27_000, warrantyMonths: 6, breakdown: { ...breakdown, feesCents: 2000 } },
  ]);
});

test('leaving a changed quote form asks first', async ({ openApp }) => {
  const request = await (await createMotorist()).createRequest();
  const page = await openApp(await createWorkshop(), `/requests/${request.id}`);
  await getButton(page, 'Send a quote').click();
  await getField(page, PRICE_LABEL).fill('250');

  await getButton(page, 'Back').click();
  await getButton(getSheet(page, 'Discard your changes?'), 'Keep editing').click();

  await expect(getField(page, PRICE_LABEL)).toHaveValue('250');
});

test('an unapproved workshop reads a request but is not offered a quote', async ({ openApp }) => {
  const request = await (await createMotorist()).createRequest();

  const page = await openApp(await createUnapprovedWorkshop(), `/requests/${request.id}`);

  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await expect(getButton(page, 'Send a quote')).toBeHidden();
});
