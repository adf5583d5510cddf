import { randomUUID } from 'node:crypto';

import { expectOpenedUrl, getButton, getField, getSheet, getText } from './support/actions';
import { listPushes } from './support/api';
import { expect, test } from './support/fixtures';
import { arrangeJob, confirmSheet, expectTitle } from './support/jobs';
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

test("Active jobs on the workshop's Home opens the list of jobs by stage", async ({ openApp }) => {
  const { workshop } = await arrangeJob('in_progress', 'ready');
  const page = await openApp(workshop);

  await getButton(page, 'Active jobs: 1').click();
  await expect(getButton(page, 'Mark collected: SGX1234A')).toBeVisible();
  await page.getByRole('radio', { name: 'Booked' }).click();

  await expectTitle(page, 'No booked jobs');
});

test("a ready job opens from today's collections on the workshop's Home", async ({ openApp }) => {
  const { workshop } = await arrangeJob('in_progress', 'ready');
  const page = await openApp(workshop);
  await expectTitle(page, 'Collections today');

  await getButton(page, /^SGX1234A .*Ready$/).click();

  await expectTitle(page, 'Ready for collection');
});
