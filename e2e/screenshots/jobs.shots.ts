import type { Page } from '@playwright/test';

import { addDaysToDate, formatDay, getToday, toInstant } from '@/utils/date';

import { capture, captureWhenShown } from './capture';
import { getButton, getField, getSheet, openTab } from '../support/actions';
import { createJob, createMotorist, createWorkshop } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { arrangeJob, confirmSheet, DAILY_HOURS, expectTitle, pickSlot } from '../support/jobs';
import { uploadPhoto } from '../support/requests';

const LONG_NAME = 'Ah Huat Brothers Automotive Engineering & Spray Painting Pte';
const BRAKE_FLUID = {
  description: 'Replace brake fluid. Moisture is above 3%.',
  priceCents: 8000,
  extraHours: 1,
};

async function captureTitled(page: Page, title: string, name: string) {
  await expectTitle(page, title);
  await capture(page, name);
}

async function captureSheet(page: Page, buttonLabel: string | RegExp, name: string) {
  await getButton(page, buttonLabel).click();
  await expect(getSheet(page)).toBeInViewport({ ratio: 0.99 });
  await capture(page, name);
}

async function captureEnd(page: Page, name: string) {
  await page
    .getByRole('heading', { name: 'The problem' })
    .evaluate((node) => node.scrollIntoView());
  await capture(page, name);
}

test("a motorist's job", async ({ openApp }) => {
  const { motorist, workshop, job, path } = await arrangeJob();
  const page = await openApp(motorist, path);
  await getButton(page, /^Set drop-off/).click();
  await pickSlot(page, 'Tomorrow', '9:30 am');
  await capture(page, 'jobs-motorist-drop-off-sheet');
  await confirmSheet(page, 'Save');
  await captureTitled(page, 'Booked', 'jobs-motorist-booked');

  await workshop.moveJob(job.id, 'in_progress');
  await workshop.post(`${path}/change-orders`, BRAKE_FLUID);
  await expect(getButton(page, 'Approve')).toBeVisible();
  await capture(page, 'jobs-motorist-extra-work');
  await captureSheet(page, 'Approve', 'jobs-motorist-approve-sheet');
  await confirmSheet(page, 'Approve');

  await workshop.post(`${path}/change-orders`, { description: 'New wipers', priceCents: 12_000 });
  await workshop.moveJob(job.id, 'ready');
  await captureTitled(page, 'Ready for collection', 'jobs-motorist-ready');
  await captureSheet(page, "I've collected it", 'jobs-motorist-collect-sheet');
  await confirmSheet(page, 'Confirm collection');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await getField(page, 'Comment (optional)').fill('Quiet brakes again, and no surprises.');
  await capture(page, 'jobs-rate');
  await getButton(page, 'Send rating').click();
  await captureWhenShown(page, /^Your rating$/, 'jobs-motorist-collected');
  await captureEnd(page, 'jobs-motorist-collected-end');
});

test("a workshop's job", async ({ openApp }) => {
  const { workshop, path } = await arrangeJob();
  const page = await openApp(workshop, path);
  await captureTitled(page, 'Booked', 'jobs-workshop-booked');
  await getButton(page, 'Start job').click();
  await getButton(page, 'Running late?').click();
  await pickSlot(page, formatDay(addDaysToDate(getToday(), 2)), '9:30 am');
  await getField(page, 'Reason').fill('The discs arrive tomorrow evening.');
  await capture(page, 'jobs-workshop-delay-sheet');
  await confirmSheet(page, 'Send new time');
  await expect(getButton(page, 'Change the new time')).toBeVisible();
  await capture(page, 'jobs-workshop-delayed');

  await getButton(page, /^Propose extra work/).click();
  await getField(page, "The work, and why it's needed").fill(BRAKE_FLUID.description);
  await getField(page, 'Extra price, including any GST').fill('80');
  await capture(page, 'jobs-extra-work-form');
  await getButton(page, 'Send for approval').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await capture(page, 'jobs-workshop-extra-work');
  await captureSheet(page, 'Mark ready for collection', 'jobs-workshop-ready-sheet');
  await confirmSheet(page, 'Mark ready');
  await captureSheet(page, 'Mark collected', 'jobs-workshop-collection-sheet');
  await confirmSheet(page, 'Mark collected');
  await captureTitled(page, 'Collected', 'jobs-workshop-collected');
});

test('hard content and cancellation', async ({ openApp }) => {
  const motorist = await createMotorist('陈美玲 Tan Mei Lin Alexandra Rajaratnam-Goh');
  const workshop = await createWorkshop({ name: LONG_NAME, phone: '+6564521234' });
  const vehicle = await motorist.createVehicle({ make: 'Mercedes-Benz', model: 'GLC 300 4MATIC' });
  const job = await createJob(
    motorist,
    workshop,
    {
      vehicleId: vehicle.id,
      category: 'suspension-and-steering',
      description: '过减速带时有异响 🚗 and a knock from the front left. '.repeat(22),
      photoUrls: [await uploadPhoto(motorist)],
    },
    { priceCents: 10_000_000, note: 'Full rebuild.', warrantyMonths: 12 },
  );
  await workshop.post(`/jobs/${job.id}/change-orders`, {
    description: '更换下摆臂 🔧 Both lower arms are cracked at the bush. '.repeat(3),
    priceCents: 10_000_000,
    extraHours: 720,
    photoUrl: await uploadPhoto(workshop),
  });
  await captureTitled(await openApp(workshop), 'Today', 'jobs-home-hard');
  const page = await openApp(motorist, `/jobs/${job.id}`);
  await captureTitled(page, 'Booked', 'jobs-motorist-hard');
  await captureSheet(page, 'Cancel job', 'jobs-cancel-sheet');
  await getField(page, 'Reason (optional)').fill('I sold the car.');
  await confirmSheet(page, 'Cancel job');
  await page.reload();
  await captureTitled(page, 'Cancelled', 'jobs-motorist-cancelled');
});

test("a workshop's Home and Jobs tab", async ({ openApp }) => {
  const workshop = await createWorkshop({ name: 'Bishan Brake Works', openingHours: DAILY_HOURS });
  const page = await openApp(workshop);
  await captureTitled(page, 'No active jobs', 'jobs-home-empty');
  await openTab(page, 'Jobs');
  await captureTitled(page, 'No active jobs', 'jobs-list-empty');
  await openTab(page, 'Home');

  const rows = [
    ['Arjun Nair', 'Mazda', '3', 'battery-and-electrical', 17_000, []],
    ['Mei Lin Tan', 'Toyota', 'Corolla', 'brakes', 25_000, ['in_progress']],
    ['Siti Rahman', 'Kia', 'Cerato', 'engine', 64_000, ['in_progress']],
    ['Daniel Goh', 'Honda', 'Vezel', 'air-con', 21_000, ['in_progress', 'ready']],
    ['Grace Lim', 'BYD', 'Atto 3', 'servicing', 18_850, ['in_progress', 'ready', 'collected']],
    ['Wei Jie Ong', 'Nissan', 'Note', 'brakes', 30_000, ['cancelled']],
  ] as const;
  for (const [name, make, model, category, priceCents, statuses] of rows) {
    const motorist = await createMotorist(name);
    const vehicleId = (await motorist.createVehicle({ make, model })).id;
    const estHours = category === 'brakes' ? 2 : 48;
    const job = await createJob(
      motorist,
      workshop,
      { vehicleId, category },
      { priceCents, estHours },
    );
    const dropOffAt = toInstant(getToday(), '17:30');
    if (new Date(dropOffAt) > new Date())
      await motorist.put(`/jobs/${job.id}/drop-off`, { dropOffAt });
    await workshop.moveJob(job.id, ...statuses);
  }
  await page.reload();
  await expect(getButton(page, 'Active jobs: 4')).toBeVisible();
  await capture(page, 'jobs-home');
  await getButton(page, 'Ready: 1 job').evaluate((node) => node.scrollIntoView());
  await capture(page, 'jobs-home-stages');
  await getButton(page, 'Active jobs: 4').click();
  await expect(getButton(page, /^Mark collected/)).toBeVisible();
  await capture(page, 'jobs-list-active');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWhenShown(page, /Nissan Note/, 'jobs-list-past');
});

test('failed loads', async ({ openApp }) => {
  const page = await openApp(await createWorkshop(), '/legal/terms');
  await page.route(`${API_URL}/dashboard`, (route) => route.abort());
  await page.goto('/');
  await captureTitled(page, "Couldn't load your day", 'jobs-home-error');
  await page.goto('/jobs/00000000-0000-4000-8000-000000000000');
  await captureTitled(page, 'No longer available', 'jobs-unavailable');
});
