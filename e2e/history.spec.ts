import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton, getField, getSheet, getText, pickDate } from './support/actions';
import { createJob, createMotorist, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';

async function createOwner(workDescriptions: string[] = []) {
  const motorist = await createMotorist();
  const vehicle = await motorist.createVehicle();
  const path = `/vehicles/${vehicle.id}`;
  for (const workDone of workDescriptions) {
    await motorist.post(`${path}/service-records`, {
      date: '2024-08-14',
      workDone,
      priceCents: 125_050,
    });
  }
  return { motorist, vehicle, path };
}

async function readSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a manual entry is added, edited and deleted', async ({ openApp }) => {
  const { motorist, path } = await createOwner();
  const page = await openApp(motorist, path);

  await getButton(page, 'Add an entry').click();
  await getField(page, 'Work done').fill('Oil and filter');
  await pickDate(page, 'Service date', '2024-03-15');
  await getField(page, 'Price (optional)').fill('S$ 1,250.5');
  await getField(page, 'Mileage (optional)').fill('85000 km');
  await getButton(page, 'Save entry').click();

  await getButton(page, /15 Mar · 85,000 km.*S\$1,250\.50.*Oil and filter.*Added by you/).click();
  await getField(page, 'Work done').fill('Oil, filter and wipers');
  await getButton(page, 'Save entry').click();

  await getButton(page, /15 Mar · 85,000 km.*S\$1,250\.50.*Oil, filter and wipers/).click();
  await getButton(page, 'Delete entry').click();
  await getButton(getSheet(page), 'Delete entry').click();

  await expect(getText(page, 'No service history yet')).toBeVisible();
});

test("a job's record shows its warranty and opens its job", async ({ openApp }) => {
  const { motorist, vehicle, path } = await createOwner();
  const workshop = await createWorkshop();
  const job = await createJob(motorist, workshop, { vehicleId: vehicle.id }, { warrantyMonths: 6 });
  await workshop.moveJob(job.id, 'in_progress', 'ready', 'collected');
  const page = await openApp(motorist, path);

  await getButton(page, /Sin Ming Motor Works.*Warranty to/).click();

  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test('the CSV holds every page of a long history', async ({ openApp }) => {
  const workDescriptions = Array.from({ length: 101 }, (_, index) => `Service ${index}`);
  const { motorist, path } = await createOwner(workDescriptions);
  const page = await openApp(motorist, path);

  await getButton(page, 'Share history').click();
  const csv = await readSharedFile(page, 'Share as CSV');

  expect(csv.match(/Service \d+/g)?.sort()).toEqual(workDescriptions.sort());
});

test('a PDF without prices is offered before a vehicle is deleted', async ({ openApp }) => {
  const workDone = '<b>Pads</b>, "front" 换油 =1+1';
  const { motorist, path } = await createOwner([workDone]);
  const page = await openApp(motorist, `${path}/edit`);

  await getButton(page, 'Delete vehicle').click();
  await getButton(page, /Share its history first/).click();
  await page.getByRole('switch', { name: 'Include prices' }).click();
  await page.setContent(await readSharedFile(page, 'Share as PDF'));

  await expect(page.getByRole('row', { name: workDone })).toContainText('Added by owner');
  await expect(page.getByText('S$')).toBeHidden();
});
