import { randomUUID } from 'node:crypto';

import {
  expectOpenedUrl,
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
} from './support/actions';
import { createMotorist, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';
import { createReviewedJob } from './support/workshops';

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

test('a motorist searches, sorts and filters the directory, then calls', async ({ openApp }) => {
  const brand = randomUUID().slice(0, 8);
  const [ratedWorkshop] = await Promise.all([
    createWorkshop({ name: `${brand} Tuas`, lat: 1.28, lng: 103.633 }),
    createWorkshop({
      name: `${brand} Bedok`,
      lat: 1.324,
      lng: 103.928,
      services: ['engine'],
      phone: '6123 4567',
    }),
  ]);
  const motorist = await createReviewedJob(ratedWorkshop, { name: 'Mei Lin Tan', stars: 4 });
  const page = await openApp(motorist, '/workshops');
  const cards = getButton(page, new RegExp(brand));
  // The list recycles its rows, so their order in the page is not their order on screen.
  const listCardTexts = () =>
    cards.evaluateAll((nodes) =>
      nodes
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((node) => node.textContent),
    );

  await page.getByLabel('Search by name').fill(brand.toUpperCase());
  await expect
    .poll(listCardTexts)
    .toEqual([expect.stringMatching(/Tuas.*4\.0/), expect.stringMatching(/Bedok.*New/)]);

  // Location is not granted, so the app asks for an area.
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await getButton(getSheet(page, 'Choose an area'), /^Tampines/).click();
  await expect(getText(page, 'Distances from Tampines')).toBeVisible();
  await expect
    .poll(listCardTexts)
    .toEqual([expect.stringMatching(/Bedok.*3\.6 km/), expect.stringMatching(/Tuas/)]);

  await page.getByRole('radio', { name: 'Engine' }).click();
  await expect(cards).toHaveText([/Bedok/]);
  await cards.click();
  await getButton(page, 'Call').click();
  await expectOpenedUrl(page, 'tel:+6561234567');
});

test('a profile shows the track record and the reply to a review', async ({ openApp }) => {
  const workshop = await createWorkshop();
  await Promise.all(
    ['Aisha', 'Ben', 'Chen', 'Devi'].map((name) => createReviewedJob(workshop, { name, stars: 5 })),
  );
  const motorist = await createReviewedJob(workshop, {
    name: 'Farid Rahman',
    stars: 3,
    comment: 'Cost more than I expected.',
    hasExtraWork: true,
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
  await expect(page.getByRole('listitem', { name: '5 stars: 4 reviews' })).toBeVisible();
  await getButton(page, /Billed as first quoted 4 of 5 Ready on time 5 of 5/).click();
  await expect(
    getText(getSheet(page, 'How we count'), /no more than the first quote/),
  ).toBeVisible();
});

test('a motorist blocks a workshop from its profile', async ({ openApp }) => {
  const [motorist, workshop] = await Promise.all([createMotorist(), createWorkshop()]);
  const page = await openApp(motorist, `/workshops/${workshop.user.workshopId}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Block this workshop').click();
  await getButton(page, 'Block').click();

  await expect(getSheet(page)).toHaveCount(0);
  await getButton(page, 'More options').click();
  await expect(getButton(page, 'Unblock this workshop')).toBeVisible();
});
