import { addDaysToDate, formatDay, toInstant } from '@/utils/date';

import {
  blockSocket,
  expectOpenedUrl,
  getButton,
  getField,
  getText,
  restartOffline,
  waitUntilStored,
} from './support/actions';
import { getStableToday } from './support/clock';
import { expect, test } from './support/fixtures';
import { arrangeJob, confirmSheet, expectTitle, pickSlot } from './support/jobs';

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

test('the workshop sees the drop-off time that the motorist sets', async ({ openApp }) => {
  const date = addDaysToDate(await getStableToday(), 3);
  const { motorist, workshop, path } = await arrangeJob();
  const [motoristPage, workshopPage] = await Promise.all([
    openApp(motorist, path),
    openApp(workshop, path),
  ]);

  await getButton(motoristPage, /^Set drop-off time/).click();
  await pickSlot(motoristPage, formatDay(date), '10:30 am');
  await confirmSheet(motoristPage, 'Save');

  await expect(getText(workshopPage, `${formatDay(date)}, 10:30 am`)).toBeVisible();
  const { dropOffAt } = await motorist.get(path);
  expect(new Date(dropOffAt).toISOString()).toBe(toInstant(date, '10:30'));
});

test('the motorist sees the new time and the reason of a delay', async ({ openApp }) => {
  const day = formatDay(addDaysToDate(await getStableToday(), 3));
  const { motorist, workshop, path } = await arrangeJob('in_progress');
  const [motoristPage, workshopPage] = await Promise.all([
    openApp(motorist, path),
    openApp(workshop, path),
  ]);

  await getButton(workshopPage, 'Running late?').click();
  await pickSlot(workshopPage, day, '3:00 pm');
  await getField(workshopPage, 'Reason').fill('The discs are on back order.');
  await confirmSheet(workshopPage, 'Send new time');

  const estimate = motoristPage.getByRole('group', { name: 'Estimate' });
  await expect(estimate).toContainText(`${day}, 3:00 pm`);
  await expect(estimate).toContainText('The discs are on back order.');
});

test('the tracker updates within 5 seconds while the socket is down', async ({ openApp }) => {
  const { motorist, workshop, job, path } = await arrangeJob();
  const page = await openApp(motorist, path);
  await blockSocket(page);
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
