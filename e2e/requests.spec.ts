import { addDaysToDate, formatDay, toInstant } from '@/utils/date';

import {
  blockSocket,
  getButton,
  getSheet,
  getText,
  openTab,
  restartOffline,
  waitUntilStored,
} from './support/actions';
import { createMotorist, createWorkshop } from './support/api';
import { getStableToday } from './support/clock';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addQuote, createRatedWorkshop, getQuoteCard, listQuoteNames } from './support/requests';

async function createOpenRequest() {
  const motorist = await createMotorist();
  const { id } = await motorist.createRequest();
  return { motorist, id, path: `/requests/${id}` };
}

async function addThreeQuotes(requestId: string) {
  await addQuote(requestId, 'Alpha Auto', { priceCents: 20_000, partsGrade: 'aftermarket' });
  await addQuote(requestId, 'Bravo Motors', { priceCents: 25_000 });
  await addQuote(requestId, 'Charlie Garage', {
    priceCents: 30_000,
    breakdown: { partsCents: 18_000, labourCents: 11_000, feesCents: 1000 },
    partsGrade: 'genuine',
    warrantyMonths: 12,
  });
}

test('check 4: sorting by rating orders the cards highest first', async ({ openApp }) => {
  const { motorist, id, path } = await createOpenRequest();
  for (const [name, stars, priceCents] of [
    ['Three Stars', 3, 10_000],
    ['Five Stars', 5, 20_000],
    ['Four Stars', 4, 30_000],
  ] as const) {
    await (await createRatedWorkshop(name, stars)).createQuote(id, { priceCents });
  }
  const page = await openApp(motorist, path);
  await expect
    .poll(() => listQuoteNames(page))
    .toEqual(['Three Stars', 'Five Stars', 'Four Stars']);

  await page.getByRole('radio', { name: 'Rating' }).click();

  await expect
    .poll(() => listQuoteNames(page))
    .toEqual(['Five Stars', 'Four Stars', 'Three Stars']);
});

test('check 5: accepting one quote declines the other two and books the job', async ({
  openApp,
}) => {
  const { motorist, id, path } = await createOpenRequest();
  await addThreeQuotes(id);
  const page = await openApp(motorist, path);

  await getButton(page, 'Accept Bravo Motors').click();
  await expect(getSheet(page)).toContainText('The workshop will see your name and plate');
  await getButton(page, 'Accept and book').click();

  await expect(getButton(page, /Booked.*Bravo Motors/)).toBeVisible();
  await expect(getQuoteCard(page, 'Bravo Motors')).toContainText('Accepted');
  await expect(getQuoteCard(page, 'Alpha Auto')).toContainText('Declined');
  await expect(getQuoteCard(page, 'Charlie Garage')).toContainText('Declined');
});

test('a booking takes a time from the earliest day, within opening hours', async ({ openApp }) => {
  const { motorist, id, path } = await createOpenRequest();
  const earliestDropOffDate = addDaysToDate(await getStableToday(), 2);
  const openingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    opensAt: '10:00',
    closesAt: '16:00',
  }));
  await addQuote(id, 'Alpha Auto', { earliestDropOffDate }, { openingHours });
  const page = await openApp(motorist, path);

  await getButton(page, 'Accept Alpha Auto').click();
  const days = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  await expect(days.nth(1)).toHaveText(formatDay(earliestDropOffDate));
  await days.nth(1).click();
  const times = page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
  await expect(times.first()).toHaveText('10:00 am');
  await times.getByText('11:00 am').click();
  await getButton(page, 'Accept and book').click();

  await expect(getButton(page, /Booked.*11:00 am/)).toBeVisible();
  const [job] = (await motorist.get('/jobs')).items;
  expect(new Date(job.dropOffAt).toISOString()).toBe(toInstant(earliestDropOffDate, '11:00'));
});

test('a quote withdrawn while its accept sheet is open is refused with the reason', async ({
  openApp,
}) => {
  const { motorist, id, path } = await createOpenRequest();
  const { workshop, quote } = await addQuote(id, 'Alpha Auto');
  const page = await openApp(motorist, path);
  await getButton(page, 'Accept Alpha Auto').click();

  await workshop.post(`/quotes/${quote.id}/withdraw`);
  await getButton(page, 'Accept and book').click();

  await expect(getText(page, 'The workshop has withdrawn this quote.')).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
  await expect(getQuoteCard(page, 'Alpha Auto')).toBeHidden();
});

test('Compare sets any two quotes side by side and accepts one', async ({ openApp }) => {
  const { motorist, id, path } = await createOpenRequest();
  await addThreeQuotes(id);
  const page = await openApp(motorist, path);

  await getButton(page, 'Compare').click();
  await getButton(getQuoteCard(page, 'Bravo Motors'), 'Change').click();
  await getButton(getSheet(page), /^Charlie Garage/).click();

  for (const name of [
    'Parts. Alpha Auto: Not stated. Charlie Garage: S$180',
    'Parts grade. Alpha Auto: Aftermarket. Charlie Garage: Genuine',
    'Warranty. Alpha Auto: Not stated. Charlie Garage: 12 months',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await getButton(page, 'Accept S$300 from Charlie Garage').click();
  await getButton(page, 'Accept and book').click();
  await expect(getButton(page, /Booked.*Charlie Garage/)).toBeVisible();
});

test('a failed load with nothing cached shows the error state, never the empty state', async ({
  openApp,
}) => {
  const { motorist } = await createOpenRequest();
  const page = await openApp(motorist, 'about:blank');
  const isListUrl = (url: URL) => url.href.startsWith(`${API_URL}/requests?`);
  await page.route(isListUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/requests');

  await expect(getText(page, "Couldn't load your requests")).toBeVisible();
  await expect(getText(page, 'No open requests')).toBeHidden();

  await page.unroute(isListUrl);
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Toyota Corolla · Brakes')).toBeVisible();
});

test('a quote appears within 5 seconds while the socket is down and HTTP works', async ({
  openApp,
}) => {
  const { motorist, id, path } = await createOpenRequest();
  const workshop = await createWorkshop({ name: 'Alpha Auto' });
  const page = await openApp(motorist, 'about:blank');
  await blockSocket(page);
  await page.goto(path);
  await expect(getText(page, 'Your request is live')).toBeVisible();

  await workshop.createQuote(id);

  await expect(getQuoteCard(page, 'Alpha Auto')).toBeVisible({ timeout: 5000 });
});

test('a request and its quotes are readable after an offline restart', async ({ openApp }) => {
  const { motorist, id } = await createOpenRequest();
  await addQuote(id, 'Alpha Auto');
  const page = await openApp(motorist);
  await expect(getText(page, '1 quote')).toBeVisible();
  await waitUntilStored(page, 'cache', 'Alpha Auto');

  await restartOffline(page);
  await openTab(page, 'Requests');
  await getButton(page, /Toyota Corolla · Brakes/).click();

  await expect(getText(page, "You're offline.")).toBeVisible();
  await expect(getQuoteCard(page, 'Alpha Auto')).toContainText('S$250');
});

test("Chat on a quote card opens that workshop's job thread", async ({ openApp }) => {
  const { motorist, id, path } = await createOpenRequest();
  const { workshop } = await addQuote(id, 'Alpha Auto');
  const page = await openApp(motorist, path);

  await getButton(page, 'Chat with Alpha Auto').click();

  await expect(page).toHaveURL(/\/chats\/.+/);
  const thread = await workshop.get(`/threads/${page.url().split('/').pop()}`);
  expect(thread).toMatchObject({ kind: 'job', requestId: id });
});
