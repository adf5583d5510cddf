import { addDaysToDate, getToday } from '@/utils/date';

import { capture, captureAndCloseSheet, captureWhenShown } from './capture';
import { getButton, getField, getSheet, getText, openTab, pickPhoto } from '../support/actions';
import { createJob, createMotorist, createWorkshop } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addQuote, createRatedWorkshop, getQuoteCard, uploadPhoto } from '../support/requests';

const LONG_NAME = 'Ah Huat Brothers Automotive Engineering & Spray Painting Pte';

async function createQuotedRequest(motorist) {
  const roadTaxExpiry = addDaysToDate(getToday(), 7);
  const vehicle = await motorist.createVehicle({ plate: 'SGX1234A', roadTaxExpiry });
  const { id } = await motorist.createRequest({ vehicleId: vehicle.id });
  await (
    await createRatedWorkshop('Bishan Brake Works', 4)
  ).createQuote(id, {
    note: 'Front pads and disc skim. Includes GST.',
    breakdown: { partsCents: 14_000, labourCents: 11_000, feesCents: 0 },
    partsGrade: 'oem',
    warrantyMonths: 6,
  });
  await (
    await createRatedWorkshop('Eastside Auto', 5, { lat: 1.33, lng: 103.89 })
  ).createQuote(id, {
    priceCents: 28_550,
    estHours: 3,
    note: 'Genuine pads in stock. Wait in our lounge.',
    partsGrade: 'genuine',
    warrantyMonths: 12,
  });
  await addQuote(id, 'Ubi Car Care', { priceCents: 31_000, estHours: 2 });
  return id;
}

test('first use and Post a problem', async ({ openApp }) => {
  const page = await openApp(await createMotorist('Mei Lin'));
  await captureWhenShown(page, 'Let workshops come to you', 'home-first-use');
  await openTab(page, 'Requests');
  await captureWhenShown(page, 'No open requests', 'requests-empty');
  await getButton(page, 'Post a problem').last().click();
  await captureWhenShown(page, 'Plate number', 'post-first-vehicle');
  await getButton(page, 'Post').click();
  await captureWhenShown(page, 'Enter the make.', 'post-errors');
});

test('Post a problem with ten vehicles', async ({ openApp }) => {
  const motorist = await createMotorist();
  for (let index = 0; index < 10; index++)
    await motorist.createVehicle({ plate: `SLP44${index}B` });
  const page = await openApp(motorist, '/post');
  await page.getByRole('radio', { name: 'Accident repair' }).click();
  await capture(page, 'post-accident');
  await getField(page, 'Describe the problem').fill('Hit from behind. 后保险杠裂了 😢');
  await getButton(page, 'Add photo').click();
  await captureWhenShown(page, 'Take a photo', 'post-photo-source');
  await pickPhoto(page);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getText(page, 'can quote for 7 days').scrollIntoViewIfNeeded();
  await capture(page, 'post-photos');
  await getButton(page, /^Preferred area/).click();
  await captureAndCloseSheet(page, 'post-area');
  await getButton(page, 'Back').click();
  await captureAndCloseSheet(page, 'post-discard');
  await getButton(page, 'Post').click();
  await captureWhenShown(page, 'Your request is live', 'request-no-quotes');
});

test('Home, quotes, Compare and Accept', async ({ openApp }) => {
  const motorist = await createMotorist('Mei Lin');
  const workshop = await createWorkshop({ name: 'Eastside Auto' });
  const vehicle = await motorist.createVehicle({ make: 'Honda', model: 'Vezel' });
  const job = await createJob(motorist, workshop, { vehicleId: vehicle.id, category: 'air-con' });
  await workshop.moveJob(job.id, 'in_progress');
  await motorist.createRequest({ vehicleId: vehicle.id, category: 'battery-and-electrical' });
  await createQuotedRequest(motorist);
  const page = await openApp(motorist);
  await captureWhenShown(page, '3 quotes', 'home-active');
  await openTab(page, 'Requests');
  await captureWhenShown(page, 'No quotes yet', 'requests-open');
  await getButton(page, /3 quotes/).click();
  await captureWhenShown(page, 'Lowest price', 'request-quotes');
  await getButton(page, 'Compare').click();
  await captureWhenShown(page, 'Labour', 'compare');
  await getButton(page, 'Change').last().click();
  await captureWhenShown(page, 'Choose a quote', 'compare-picker');
  await getButton(getSheet(page), 'Close').click();
  await getButton(page, /^Accept S\$250/).click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await capture(page, 'request-accept');
  await getButton(page, 'Accept and book').click();
  await captureWhenShown(page, 'Booked', 'request-booked');
});

test('closed requests', async ({ openApp }) => {
  const motorist = await createMotorist('Muhammad Firdaus bin Abdullah');
  const workshop = await createWorkshop();
  const job = await createJob(motorist, workshop, { category: 'suspension-and-steering' });
  await workshop.moveJob(job.id, 'in_progress', 'ready', 'collected');
  await motorist.post(`/jobs/${job.id}/rating`, { stars: 5 });
  const { id } = await motorist.createRequest();
  await workshop.createQuote(id);
  const page = await openApp(motorist, `/requests/${id}`);
  await getButton(page, 'More options').click();
  await captureWhenShown(page, 'Service history', 'request-menu');
  await getButton(page, 'Cancel request').click();
  await captureWhenShown(page, 'Keep it open', 'request-cancel');
  await getButton(getSheet(page, 'Cancel this request?'), 'Cancel request').click();
  await captureWhenShown(page, 'Declined', 'request-cancelled');
  await getButton(page, 'Back').click();
  await captureWhenShown(page, 'Nothing in the workshop', 'home-idle');
  await openTab(page, 'Requests');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await captureWhenShown(page, 'Collected', 'requests-closed');
});

test('hard content', async ({ openApp }) => {
  const motorist = await createMotorist();
  const { id } = await motorist.createRequest({
    description: '刹车时前轮有异响 😣 Grinding when braking. '
      .repeat(40)
      .slice(0, 990)
      .toWellFormed(),
    photoUrls: [await uploadPhoto(motorist), await uploadPhoto(motorist)],
  });
  await addQuote(id, LONG_NAME, {
    priceCents: 10_000_000,
    estHours: 1,
    note: 'Full rebuild. '.repeat(12),
  });
  for (let index = 1; index < 30; index++) {
    await addQuote(id, `Workshop ${index}`, { priceCents: 20_050 + index * 100 });
  }
  const page = await openApp(motorist, `/requests/${id}`);
  await page.getByRole('radio', { name: 'Time' }).click();
  await captureWhenShown(page, LONG_NAME, 'request-hard');
  await getButton(page, 'View photo 1').click();
  await captureWhenShown(page, '1 of 2', 'photo-viewer');
  await getButton(page, 'Close photo').click();
  await getButton(page, 'Compare').click();
  await captureWhenShown(page, 'Valid until', 'compare-hard');
});

test('an expired quote, and a failed load', async ({ openApp }) => {
  const motorist = await createMotorist();
  const { id } = await motorist.createRequest({ area: 'anywhere' });
  await addQuote(id, 'Ubi Car Care');
  const { quote } = await addQuote(id, 'Eastside Auto', { priceCents: 19_000 });
  const page = await openApp(motorist, 'about:blank');
  await page.route(`${API_URL}/requests?*`, (route) => route.fulfill({ status: 500, json: {} }));
  // The shared server's clock cannot move, so the response is aged instead.
  await page.route(`${API_URL}/requests/${id}/quotes`, async (route) => {
    const { items } = await motorist.get(`/requests/${id}/quotes`);
    const expiry = { isExpired: true, validUntil: addDaysToDate(getToday(), -1) };
    const agedItems = items.map((item) => (item.id === quote.id ? { ...item, ...expiry } : item));
    await route.fulfill({ json: { items: agedItems, nextCursor: null } });
  });
  await page.goto('/');
  await captureWhenShown(page, "Couldn't load your repairs", 'home-error');
  await page.goto(`/requests/${id}`);
  await expect(getQuoteCard(page, 'Eastside Auto')).toContainText('Expired');
  await capture(page, 'request-expired-quote');
});
