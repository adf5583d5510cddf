import { randomUUID } from 'node:crypto';

import { addDaysToDate, formatDay, getToday, toInstant } from '@/utils/date';

import {
  expectOpenedUrl,
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
  pickPhoto,
  restartOffline,
  waitUntilStored,
} from './support/actions';
import { listPushes } from './support/api';
import { expect, test } from './support/fixtures';
import { arrangeJob, confirmSheet, expectTitle, pickSlot } from './support/jobs';
import { restartWith } from './support/notifications';

test('check 6: Mark ready sends the motorist a push, and the tracker shows ready', async ({
  openApp,
}) => {
  const { motorist, workshop, path } = await arrangeJob('in_progress');
  const pushToken = randomUUID();
  const motoristPage = await openApp(motorist, path);
  const registration = motoristPage.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.ok(),
  );
  await restartWith(motoristPage, { notificationPermission: 'granted', pushToken });
  await registration;
  await expectTitle(motoristPage, 'In progress');

  const workshopPage = await openApp(workshop, '/jobs');
  await getButton(workshopPage, 'Mark ready for collection: SGX1234A').click();
  await expect(getSheet(workshopPage, 'Is SGX1234A ready?')).toBeVisible();
  await confirmSheet(workshopPage, 'Mark ready');

  await expect
    .poll(() => listPushes(pushToken))
    .toContainEqual(expect.objectContaining({ title: 'SGX1234A is ready for collection' }));
  await expectTitle(motoristPage, 'Ready for collection');
  const readyCard = motoristPage.getByRole('group', { name: 'Collection details' });
  await expect(readyCard).toContainText('10 Sin Ming Drive, #01-22');
  await expect(readyCard).toContainText('9:00 am to 6:00 pm');
  await getButton(readyCard, 'Directions').click();
  await expectOpenedUrl(motoristPage, 'geo:1.3605,103.8375');
});

test('check 7: collection adds a service record, and Rate job opens', async ({ openApp }) => {
  const { motorist, workshop, path } = await arrangeJob('in_progress', 'ready');
  const motoristPage = await openApp(motorist, path);
  await expectTitle(motoristPage, 'Ready for collection');

  const workshopPage = await openApp(workshop, path);
  await getButton(workshopPage, 'Mark collected').click();
  await getField(workshopPage, 'Work done').fill('Front pads and disc skim');
  await getField(workshopPage, 'Mileage (optional)').fill('85,000');
  await confirmSheet(workshopPage, 'Mark collected');

  await expectTitle(motoristPage, 'Rate job');
  await expect(getText(motoristPage, /comment are public/)).toBeVisible();
  await motoristPage.getByRole('radio', { name: '4 stars' }).click();
  await getField(motoristPage, 'Comment (optional)').fill('Quiet brakes again.');
  await getButton(motoristPage, 'Send rating').click();
  await expect(workshopPage.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(getText(workshopPage, 'Quiet brakes again.')).toBeVisible();

  await getButton(motoristPage, /^Service history/).click();
  await expectTitle(motoristPage, 'Service history');
  await expect(getText(motoristPage, 'Front pads and disc skim')).toBeVisible();
});

test('the motorist confirms collection and can rate later', async ({ openApp }) => {
  const { motorist, path } = await arrangeJob('in_progress', 'ready');
  const page = await openApp(motorist, path);

  await getButton(page, "I've collected it").click();
  await confirmSheet(page, 'Confirm collection');
  await expectTitle(page, 'Rate job');
  await getButton(page, 'Back').click();

  await expectTitle(page, 'Collected');
  await getButton(page, 'Rate job').click();
  await expectTitle(page, 'How did it go?');
});

test('only approved extra work can be charged', async ({ openApp }) => {
  const { motorist, workshop, job, path } = await arrangeJob('in_progress');
  const [motoristPage, workshopPage] = await Promise.all([
    openApp(motorist, path),
    openApp(workshop, path),
  ]);

  await getButton(workshopPage, /^Propose extra work/).click();
  await getField(workshopPage, "The work, and why it's needed").fill('Replace brake fluid');
  await getField(workshopPage, 'Extra price, including any GST').fill('80');
  await getButton(workshopPage, 'Add photo').click();
  await pickPhoto(workshopPage);
  await expect(getButton(workshopPage, 'Remove photo 1')).toBeVisible();
  await getButton(workshopPage, 'Send for approval').click();
  await expect(getButton(motoristPage, 'View photo 1')).toBeVisible();
  await getButton(motoristPage, 'Approve').click();
  await confirmSheet(motoristPage, 'Approve');
  await expect(getButton(motoristPage, 'Approve')).toBeHidden();

  await workshop.post(`${path}/change-orders`, { description: 'New wipers', priceCents: 12_000 });
  await getButton(motoristPage, 'Decline').click();
  await confirmSheet(motoristPage, 'Decline');
  for (const page of [motoristPage, workshopPage]) {
    await expect(page.getByRole('group', { name: 'Price' })).toContainText(
      /Accepted quoteS\$250.*Approved\+ S\$80.*Declined, not chargedS\$120Agreed totalS\$330/,
    );
  }

  await workshop.moveJob(job.id, 'ready');
  await getButton(workshopPage, 'Mark collected').click();
  const finalPrice = getField(workshopPage, 'Final price, including any GST');
  await expect(finalPrice).toHaveValue('330');
  await finalPrice.fill('330.01');
  await getButton(getSheet(workshopPage), 'Mark collected').click();
  await expect(getText(workshopPage, 'more than the agreed total of S$330')).toBeVisible();
  await finalPrice.fill('330');
  await confirmSheet(workshopPage, 'Mark collected');
  expect(await motorist.get(path)).toMatchObject({
    finalPriceCents: 33_000,
    workDone: 'Brakes; Replace brake fluid',
  });
});

test('the motorist reaches the workshop from the job', async ({ openApp }) => {
  const { motorist, job, path } = await arrangeJob();
  const page = await openApp(motorist, path);

  await getButton(page, 'Chat with Sin Ming Motor Works').click();
  await expect(page).toHaveURL(/\/chats\/./);
  await getButton(page, 'Back').click();
  await getButton(page, 'Call Sin Ming Motor Works').click();
  await expectOpenedUrl(page, 'tel:+6564521234');
  await getButton(page, 'Sin Ming Motor Works, view profile').click();
  await expect(page).toHaveURL(`/workshops/${job.workshopId}`);
});

test('the workshop withdraws extra work', async ({ openApp }) => {
  const { workshop, path } = await arrangeJob();
  await workshop.post(`${path}/change-orders`, { description: 'New wipers', priceCents: 12_000 });
  const page = await openApp(workshop, path);

  await getButton(page, 'Withdraw').click();
  await confirmSheet(page, 'Withdraw');

  await expect(page.getByRole('group', { name: 'Price' })).toContainText(
    'Withdrawn, not chargedS$120Agreed totalS$250',
  );
});

test('each side sees a changed drop-off time and a delay', async ({ openApp }) => {
  const { motorist, workshop, path } = await arrangeJob();
  const [motoristPage, workshopPage] = await Promise.all([
    openApp(motorist, path),
    openApp(workshop, path),
  ]);
  const date = addDaysToDate(getToday(), 3);
  const day = formatDay(date);

  await getButton(motoristPage, /^Set drop-off time/).click();
  await pickSlot(motoristPage, day, '10:30 am');
  await confirmSheet(motoristPage, 'Save');
  await expect(getText(workshopPage, `${day}, 10:30 am`)).toBeVisible();
  const { dropOffAt } = await motorist.get(path);
  expect(new Date(dropOffAt).toISOString()).toBe(toInstant(date, '10:30'));

  await getButton(workshopPage, 'Start job').click();
  await getButton(workshopPage, 'Running late?').click();
  await pickSlot(workshopPage, day, '3:00 pm');
  await getField(workshopPage, 'Reason').fill('The discs are on back order.');
  await confirmSheet(workshopPage, 'Send new time');
  const estimate = motoristPage.getByRole('group', { name: 'Estimate' });
  await expect(estimate).toContainText(`${day}, 3:00 pm`);
  await expect(estimate).toContainText('The discs are on back order.');
});

test('after a cancellation the motorist sees the reason and can post again', async ({
  openApp,
}) => {
  const { motorist, workshop, job, path } = await arrangeJob();
  const [motoristPage, workshopPage] = await Promise.all([
    openApp(motorist, path),
    openApp(workshop, path),
  ]);

  await getButton(workshopPage, 'Cancel job').click();
  await expect(getSheet(workshopPage, 'Cancel the job for SGX1234A?')).toBeVisible();
  await getField(workshopPage, 'Reason (optional)').fill('Our hoist is being repaired.');
  await confirmSheet(workshopPage, 'Cancel job');

  await expectTitle(motoristPage, 'Cancelled');
  await expect(getText(motoristPage, /^Our hoist is being repaired\.$/)).toBeVisible();
  await getButton(motoristPage, 'Post again').click();
  await expect(motoristPage.getByRole('textbox').first()).toHaveValue(job.description);
});

test("the workshop's Home opens its lists and today's jobs", async ({ openApp }) => {
  const { workshop } = await arrangeJob('in_progress', 'ready');
  const page = await openApp(workshop);

  await getButton(page, 'Active jobs: 1').click();
  await expect(getButton(page, 'Mark collected: SGX1234A')).toBeVisible();
  await page.getByRole('radio', { name: 'Booked' }).click();
  await expectTitle(page, 'No booked jobs');

  await openTab(page, 'Home');
  await expectTitle(page, 'Collections today');
  await getButton(page, /^SGX1234A .*Ready$/).click();
  await expectTitle(page, 'Ready for collection');
});

test('the tracker updates within 5 seconds while the socket is down', async ({ openApp }) => {
  const { motorist, workshop, job, path } = await arrangeJob();
  const page = await openApp(motorist, path);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route(/socket\.io/, (route) => route.abort());
  await page.reload();
  // The first poll proves that the load on mount is over.
  await expectTitle(page, 'Booked');
  await page.waitForResponse((response) => response.url().endsWith(path));

  await workshop.moveJob(job.id, 'in_progress');

  await expectTitle(page, 'In progress', 5000);
});

test('a job is readable after an offline restart', async ({ openApp }) => {
  const { motorist, path } = await arrangeJob('in_progress', 'ready');
  const page = await openApp(motorist, path);
  await waitUntilStored(page, 'cache', 'getJob(');

  await restartOffline(page);

  await expect(getText(page, "You're offline.")).toBeVisible();
  await expectTitle(page, 'Ready for collection');
  await expect(getText(page, '10 Sin Ming Drive, #01-22')).toBeVisible();
});
