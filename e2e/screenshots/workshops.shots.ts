import type { Page } from '@playwright/test';

import { capture, captureAndCloseSheet, captureWhenShown } from './capture';
import { getButton, getField, getText } from '../support/actions';
import {
  createMotorist,
  createUnapprovedWorkshop,
  createUser,
  createWorkshop,
} from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { buildLocationOptions } from '../support/location';
import { createColleague, createReviewedJob } from '../support/workshops';

const LONG_NAME = 'Yong Fatt 永发 Continental and Japanese Motor Specialists Pte';
const LOCATED = buildLocationOptions(1.35, 103.85);
const PROFILE = {
  name: 'Bishan Brake Works',
  phone: '61234567',
  services: ['servicing', 'engine', 'brakes', 'tyres-and-wheels', 'air-con', 'pick-up-and-return'],
  openingHours: [1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opensAt: '09:00',
    closesAt: weekday === 6 ? '13:00' : '18:30',
  })),
};
const REVIEWS = [
  { name: 'Aisha Rahman', stars: 5 },
  { name: 'Ben Lim', stars: 4, comment: 'Quick and tidy.' },
  { name: '陈美玲', stars: 5, comment: '师傅很细心，价钱公道 👍' },
  { name: 'Devi Nair', stars: 5, comment: 'Showed me the worn pads before changing them.' },
  { name: 'Farid Osman', stars: 3, comment: 'Good work, but it cost more.', hasExtraWork: true },
];

async function scrollTo(page: Page, heading: string) {
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((node) => node.scrollIntoView());
}

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await createUser('workshop', 'Ravi Kumar'));
  await captureWhenShown(page, 'Join with a code', 'workshops-setup');
  await getButton(page, /^Join with a code/).click();
  await getField(page, 'Invitation code').fill('7KQ2-M9XW-4HTD');
  await getButton(page, 'Join workshop').click();
  await captureWhenShown(page, /wrong, used or expired/, 'workshops-join-error');
  await getButton(page, 'Back').click();
  await getButton(page, /^Set up a workshop/).click();
  await getButton(page, 'Send for approval').click();
  await captureWhenShown(page, "Enter your workshop's name.", 'workshops-create-errors');
});

test('editor', async ({ openApp }) => {
  const page = await openApp(await createWorkshop(PROFILE), '/workshop/edit');
  await expect(getField(page, 'Workshop name')).toBeVisible();
  await capture(page, 'workshops-editor');
  await scrollTo(page, 'Opening hours');
  await capture(page, 'workshops-editor-end');
  await getButton(page, /^Service areas/).click();
  await captureAndCloseSheet(page, 'workshops-editor-areas');
  await getButton(page, /^Mon to Fri/).click();
  await captureAndCloseSheet(page, 'workshops-editor-hours');
});

test('staff', async ({ openApp }) => {
  const owner = await createWorkshop();
  await createColleague(owner, 'Siti Aminah');
  await createColleague(owner, 'Muhammad Hafiz bin Abdul Rahman Al-Haddad');
  const page = await openApp(owner, '/workshop/staff');
  await captureWhenShown(page, 'Siti Aminah', 'workshops-staff');
  await getButton(page, 'Invite a colleague').click();
  await captureAndCloseSheet(page, 'workshops-staff-invitation');
  await getButton(page, 'Remove Siti Aminah').click();
  await captureAndCloseSheet(page, 'workshops-staff-remove');
  await getButton(page, /Leave workshop/).click();
  await captureAndCloseSheet(page, 'workshops-staff-leave');
});

test('profile and reviews', async ({ openApp }) => {
  const owner = await createWorkshop(PROFILE);
  const path = `/workshops/${owner.user.workshopId}`;
  for (const review of REVIEWS) await createReviewedJob(owner, review);
  const { items } = await owner.get(`${path}/reviews`);
  await owner.post(`/reviews/${items[0].id}/reply`, {
    reply: 'Thanks, Farid. The brake fluid was overdue, so we asked you first.',
  });

  const page = await openApp(await createMotorist(), path, LOCATED);
  await getButton(page, 'Add to favourites').click();
  await capture(page, 'workshops-profile');
  await getButton(page, /How we count/).click();
  await captureAndCloseSheet(page, 'workshops-profile-definitions');
  await getButton(page, 'More options').click();
  await capture(page, 'workshops-profile-menu');
  await getButton(page, 'Block this workshop').click();
  await captureAndCloseSheet(page, 'moderation-block', /^Block /);
  await scrollTo(page, 'Location and hours');
  await capture(page, 'workshops-profile-location');

  const ownPage = await openApp(owner, path);
  await getButton(ownPage, 'See all 5 reviews').click();
  await expect(getButton(ownPage, 'Reply to Devi')).toBeVisible();
  await capture(ownPage, 'workshops-reviews');
  await getButton(ownPage, 'Reply to Devi').click();
  await captureAndCloseSheet(ownPage, 'workshops-reviews-reply');
});

test('favourites and directory', async ({ openApp }) => {
  const motorist = await createMotorist();
  const ratedOwner = await createWorkshop(PROFILE);
  await createReviewedJob(ratedOwner, { name: 'Ben Lim', stars: 5 });
  const owners = [ratedOwner, await createWorkshop({ name: LONG_NAME })];
  const page = await openApp(motorist, '/favourites', LOCATED);
  await captureWhenShown(page, 'No favourites yet', 'workshops-favourites-empty');

  await getButton(page, 'Find a workshop').click();
  await captureWhenShown(page, / km$/, 'workshops-directory');
  await page.getByLabel('Search by name').fill('no such name');
  await captureWhenShown(page, 'No workshop matches', 'workshops-directory-empty');

  for (const owner of owners) await motorist.put(`/favourites/${owner.user.workshopId}`);
  await page.goto('/favourites');
  await captureWhenShown(page, LONG_NAME, 'workshops-favourites');
  await getText(page, LONG_NAME).click();
  await captureWhenShown(page, 'No reviews yet', 'workshops-profile-new');
});

test('unapproved and unavailable', async ({ openApp }) => {
  const owner = await createUnapprovedWorkshop(PROFILE);
  const path = `/workshops/${owner.user.workshopId}`;
  const ownPage = await openApp(owner, path);
  await captureWhenShown(ownPage, 'Waiting for approval', 'workshops-profile-unapproved');

  const page = await openApp(await createMotorist(), path);
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await capture(page, 'workshops-profile-unavailable');
  await page.route(`${API_URL}/workshops*`, (route) => route.fulfill({ status: 500 }));
  await page.goto('/workshops');
  await captureWhenShown(page, "Couldn't load the workshops", 'workshops-directory-error');
});
