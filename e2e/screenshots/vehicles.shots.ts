import { randomUUID } from 'node:crypto';

import { addDaysToDate, getToday } from '@/utils/date';

import { capture, captureAndCloseSheet, captureWhenShown } from './capture';
import { getButton, getField, getSheet, restartOffline, waitUntilStored } from '../support/actions';
import { createJob, createMotorist, createWorkshop } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

function getDateIn(dayCount: number) {
  return addDaysToDate(getToday(), dayCount);
}

async function createOwnerWithHistory() {
  const motorist = await createMotorist();
  await motorist.createVehicle({
    plate: 'SMK882T',
    make: 'Honda',
    model: 'Vezel',
    roadTaxExpiry: getDateIn(140),
    insuranceExpiry: getDateIn(-3),
    remindRoadTax: false,
  });
  const vehicle = await motorist.createVehicle({
    plate: 'SGA4137A',
    roadTaxExpiry: getDateIn(7),
    insuranceExpiry: getDateIn(200),
  });
  const path = `/vehicles/${vehicle.id}`;
  const workshop = await createWorkshop({ name: 'Bishan Brake Works' });
  const job = await createJob(motorist, workshop, { vehicleId: vehicle.id }, { warrantyMonths: 6 });
  await workshop.moveJob(job.id, 'in_progress', 'ready');
  await workshop.post(`/jobs/${job.id}/status`, {
    status: 'collected',
    workDone: 'Front pads, brake fluid',
    mileageKm: 82_140,
  });
  for (const [dayCount, workDone, workshopName, priceCents, mileageKm] of [
    [-149, 'Four tyres, alignment', 'Eastside Auto', 56_000, 76_020],
    [-314, 'Oil and filter', '', 12_850, 70_310],
  ] as const) {
    const date = getDateIn(dayCount);
    await motorist.post(`${path}/service-records`, {
      date,
      workDone,
      workshopName,
      priceCents,
      mileageKm,
    });
  }
  return { motorist, path };
}

test('first vehicle', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/vehicles');
  await captureWhenShown(page, 'No vehicles yet', 'vehicles-list-empty');

  await getButton(page, 'Add a vehicle').click();
  await getField(page, 'Plate number').fill('sgx 1234 a');
  await getField(page, 'Year').fill('19');
  await getField(page, 'Mileage').fill('85000.6');
  await getButton(page, 'Save vehicle').click();
  await captureWhenShown(page, 'Enter a four-digit year', 'vehicles-form-errors');

  await getField(page, 'Year').clear();
  await getField(page, 'Mileage').clear();
  await getButton(page, 'Save vehicle').click();
  await getButton(page, /^SGX1234A/).click();
  await captureWhenShown(page, 'No service history yet', 'vehicles-history-empty');

  await getButton(page, 'Add an entry').click();
  await getButton(page, 'Save entry').click();
  await captureWhenShown(page, 'Say what was done.', 'vehicles-entry-errors');
});

test('list and form', async ({ openApp }) => {
  const { motorist } = await createOwnerWithHistory();
  const page = await openApp(motorist, '/vehicles');
  await captureWhenShown(page, '7 days left', 'vehicles-list');

  await getButton(page, 'Edit SGA4137A').click();
  await getButton(page, 'Delete vehicle').scrollIntoViewIfNeeded();
  await capture(page, 'vehicles-form');

  await getButton(page, 'Delete vehicle').click();
  await expect(getSheet(page)).toBeVisible();
  await capture(page, 'vehicles-delete');
});

test('renewal', async ({ openApp }) => {
  const page = await openApp((await createOwnerWithHistory()).motorist);
  const banner = getButton(page, /^Insurance has expired/);
  await expect(banner).toBeVisible();
  await capture(page, 'vehicles-banner');

  await banner.click();
  await expect(getSheet(page)).toBeVisible();
  await capture(page, 'vehicles-renewal');
});

test('history', async ({ openApp }) => {
  const { motorist, path } = await createOwnerWithHistory();
  const page = await openApp(motorist, path);
  await captureWhenShown(page, 'Oil and filter', 'vehicles-history');

  await getButton(page, 'Share history').click();
  await expect(getSheet(page)).toBeVisible();
  await capture(page, 'vehicles-export');

  await getButton(getSheet(page), 'Close').click();
  await getButton(page, /Four tyres/).click();
  await expect(getField(page, 'Work done')).toBeVisible();
  await capture(page, 'vehicles-entry');

  await getButton(page, 'Delete entry').click();
  await captureAndCloseSheet(page, 'vehicles-entry-delete');
});

test('failed load', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/vehicles');
  await page.route(`${API_URL}/vehicles`, (route) => route.fulfill({ status: 500 }));
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));
  await page.reload();
  await captureWhenShown(page, "Couldn't load your vehicles", 'vehicles-list-error');
});

test('deleted vehicle', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), `/vehicles/${randomUUID()}`);
  await captureWhenShown(page, 'No longer available', 'vehicles-history-unavailable');
});

test('hard content, offline', async ({ openApp }) => {
  const motorist = await createMotorist();
  for (let index = 1; index < 10; index++) {
    await motorist.post('/vehicles', { plate: `E${index}`, roadTaxExpiry: getDateIn(index - 1) });
  }
  const vehicle = await motorist.createVehicle({
    make: 'Mercedes-Benz',
    model: 'AMG GLE 63 S 4MATIC+ Coupé Night Edition 奔驰 🚗',
    mileageKm: 1_999_999,
  });
  await motorist.post(`/vehicles/${vehicle.id}/service-records`, {
    date: getDateIn(-60),
    workDone: '换油 🔧 Engine rebuild with new pistons and rings. '.repeat(20),
    workshopName: 'Tan Ah Kow & Sons Continental Automotive Engineering Pte Ltd',
    priceCents: 10_000_000,
    mileageKm: 1_999_999,
  });
  const page = await openApp(motorist, '/vehicles');
  await waitUntilStored(page, 'cache', 'Engine rebuild');
  await restartOffline(page);
  await captureWhenShown(page, 'Mercedes-Benz', 'vehicles-list-hard');

  await getButton(page, /Mercedes-Benz/).click();
  await captureWhenShown(page, 'Engine rebuild', 'vehicles-history-hard');
});
