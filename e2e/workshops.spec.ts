import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  expectOpenedUrl,
  getButton,
  getField,
  getSheet,
  getText,
  listFromTop,
  openTab,
} from './support/actions';
import { createMotorist, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';
import { createReviewedJob } from './support/workshops';

/**
 * Adds a rated workshop in Tuas and an unrated engine workshop in Bedok, and searches the open
 * directory for the two. Returns a function that lists their cards' text.
 */
async function searchForTwoWorkshops(page: Page) {
  const brand = randomUUID().slice(0, 8);
  const [ratedWorkshop] = await Promise.all([
    createWorkshop({ name: `${brand} Tuas`, lat: 1.28, lng: 103.633 }),
    createWorkshop({ name: `${brand} Bedok`, lat: 1.324, lng: 103.928, services: ['engine'] }),
  ]);
  await createReviewedJob(ratedWorkshop, { name: 'Mei Lin Tan', stars: 4 });
  await page.getByLabel('Search by name').fill(brand.toUpperCase());
  const cards = getButton(page, new RegExp(brand));
  await expect(cards).toHaveCount(2);
  return async () => (await listFromTop(cards)).map(({ text }) => text);
}

test('check 12: the heart on a workshop profile adds it to Favourites', async ({ openApp }) => {
  const name = `Kaki Motors ${randomUUID().slice(0, 8)}`;
  await createWorkshop({ name });
  const page = await openApp(await createMotorist(), '/favourites');
  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await getButton(page, 'Find a workshop').click();
  await page.getByLabel('Search by name').fill(name);
  await getButton(page, new RegExp(name)).click();

  await getButton(page, 'Add to favourites').click();

  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Favourites');
  await expect(getButton(page, new RegExp(name))).toBeVisible();
});

test('a search lists rated workshops before new ones', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/workshops');

  const listCardTexts = await searchForTwoWorkshops(page);

  await expect
    .poll(listCardTexts)
    .toEqual([expect.stringMatching(/Tuas.*4\.0/), expect.stringMatching(/Bedok.*New/)]);
});

test('without location access, Nearest sorts from a chosen area', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/workshops');
  const listCardTexts = await searchForTwoWorkshops(page);

  await page.getByRole('tab', { name: 'Nearest' }).click();
  await getButton(getSheet(page, 'Choose an area'), /^Tampines/).click();

  await expect(getText(page, 'Distances from Tampines')).toBeVisible();
  await expect
    .poll(listCardTexts)
    .toEqual([expect.stringMatching(/Bedok.*3\.6 km/), expect.stringMatching(/Tuas/)]);
});

test('a service filters the directory', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/workshops');
  const listCardTexts = await searchForTwoWorkshops(page);

  await page.getByRole('radio', { name: 'Engine' }).click();

  await expect.poll(listCardTexts).toEqual([expect.stringMatching(/Bedok/)]);
});

test("Call on a profile dials the workshop's number", async ({ openApp }) => {
  const workshop = await createWorkshop({ phone: '6123 4567' });
  const page = await openApp(await createMotorist(), `/workshops/${workshop.user.workshopId}`);

  await getButton(page, 'Call').click();

  await expectOpenedUrl(page, 'tel:+6561234567');
});

test("a workshop's reply to a review shows on its profile", async ({ openApp }) => {
  const workshop = await createWorkshop();
  const motorist = await createReviewedJob(workshop, {
    name: 'Farid Rahman',
    stars: 3,
    comment: 'Cost more than I expected.',
  });
  const profilePath = `/workshops/${workshop.user.workshopId}`;
  const workshopPage = await openApp(workshop, profilePath);

  await getButton(workshopPage, 'Reply to Farid').click();
  await getField(workshopPage, 'Your reply').fill('The brake fluid was overdue.');
  await getButton(workshopPage, 'Post reply').click();

  await expect(getText(workshopPage, 'Reply from the workshop')).toBeVisible();
  await expect(getButton(workshopPage, 'Reply to Farid')).toBeHidden();
  const page = await openApp(motorist, profilePath);
  await expect(getText(page, 'The brake fluid was overdue.')).toBeVisible();
});

test('a profile shows the track record of five collected jobs', async ({ openApp }) => {
  const workshop = await createWorkshop();
  const [motorist] = await Promise.all([
    createReviewedJob(workshop, { name: 'Farid', stars: 3, hasExtraWork: true }),
    ...['Aisha', 'Ben', 'Chen', 'Devi'].map((name) =>
      createReviewedJob(workshop, { name, stars: 5 }),
    ),
  ]);

  const page = await openApp(motorist, `/workshops/${workshop.user.workshopId}`);

  await expect(page.getByRole('listitem', { name: '5 stars: 4 reviews' })).toBeVisible();
  await getButton(page, /Billed as first quoted 4 of 5 Ready on time 5 of 5/).click();
  await expect(
    getText(getSheet(page, 'How we count'), /no more than the first quote/),
  ).toBeVisible();
});
