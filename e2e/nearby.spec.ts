import { randomInt } from 'node:crypto';

import { getButton, getSheet, getText } from './support/actions';
import { createMotorist, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';
import { AT_BISHAN } from './support/location';

test('check 10: with location denied, Nearby shows a map picker, not a list', async ({
  openApp,
}) => {
  const page = await openApp(await createMotorist(), '/', { permissions: [] });

  await getButton(page, 'Nearby').click();

  await expect(getText(page, 'Pick a location on the map')).toBeVisible();
  await expect(page.getByLabel('Map for picking a location')).toBeVisible();
  await expect(getButton(page, /^Directions to/)).toHaveCount(0);
});

test('a tap on the map sets the location', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/nearby', { permissions: [] });

  await page.getByLabel('Map for picking a location').click();

  await expect(getText(page, 'Near your pin')).toBeVisible();
});

test('an area that is found by its alias replaces the location', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/nearby', AT_BISHAN);

  await getButton(page, 'Change location').click();
  await getButton(page, 'Choose an area').click();
  await page.getByLabel('Search areas').fill('sin ming');
  await getButton(getSheet(page), /^Bishan/).click();

  await expect(getText(page, 'Near Bishan')).toBeVisible();
  await expect(getButton(page, /^Directions to/).first()).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
});

test('a marker selects its row, which opens directions', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/nearby', AT_BISHAN);
  await page.getByRole('tab', { name: 'Petrol' }).click();
  const marker = page.getByLabel('Map of nearby places').locator('[title]').first();
  const name = await marker.getAttribute('title');

  await marker.click();
  await expect(getButton(page, `${name} is shown on the map`)).toBeInViewport();
  await page
    .getByRole('button', { name: `Directions to ${name}` })
    .first()
    .click();

  await expect(page.getByText(/A phone would open geo:1\.3/)).toBeVisible();
});

test('Repair lists approved workshops and opens their profiles', async ({ openApp }) => {
  const name = `Changi Point Motor ${randomInt(100_000)}`;
  // A position of its own keeps the workshop first among those of other tests.
  const position = { lat: 1.39 + randomInt(1000) / 100_000, lng: 103.99 };
  const owner = await createWorkshop({ name, ...position });
  const geolocation = { latitude: position.lat, longitude: position.lng };
  const page = await openApp(await createMotorist(), '/nearby', { ...AT_BISHAN, geolocation });

  await page.getByRole('tab', { name: 'Repair' }).click();
  await getButton(page, `${name}, Pitkaki workshop, 0 m`).click();

  await expect(page).toHaveURL(`/workshops/${owner.user.workshopId}`);
});
