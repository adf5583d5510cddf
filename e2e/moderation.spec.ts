import type { Page } from '@playwright/test';

import { getButton, getField, getSheet, getText } from './support/actions';
import { createMotorist, createWorkshop } from './support/api';
import { createGeneralThread, listStoredMessages, sendMessages } from './support/chat';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { typeAndSend } from './support/thread';

const LONG_PRESS = { delay: 800 };

async function openReportSheet(page: Page) {
  await getButton(page, 'More options').click();
  await getButton(page, 'Report their last message').click();
  return getSheet(page, 'Report this message');
}

test('a long press on a message reports it', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, 'Pay me directly');
  const page = await openApp(motorist, `/chats/${threadId}`);

  await getText(page, 'Pay me directly').click(LONG_PRESS);
  await getButton(page, 'Report this message').click();
  await getText(page, 'Scam or misleading').click();
  await getButton(page, 'Send report').click();

  await expect(getText(page, "Thanks. We'll look into it.")).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
});

test('a report keeps its message when a newer one arrives', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, 'Pay me directly');
  const page = await openApp(motorist, `/chats/${threadId}`);
  await expect(getText(page, 'Pay me directly')).toBeVisible();
  const sheet = await openReportSheet(page);

  await sendMessages(workshop, threadId, 'Sorry, wrong chat');
  await expect(getText(page, 'Sorry, wrong chat')).toBeVisible();
  await getText(sheet, 'Scam or misleading').click();
  const reportRequest = page.waitForRequest(`${API_URL}/reports`);
  await getButton(sheet, 'Send report').click();

  const [firstMessage] = await listStoredMessages(motorist, threadId);
  expect((await reportRequest).postDataJSON().subjectId).toBe(firstMessage.id);
});

test('closing the report sheet keeps what was typed', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, 'Pay me directly');
  const page = await openApp(motorist, `/chats/${threadId}`);
  const sheet = await openReportSheet(page);
  await getField(sheet, 'Details (optional)').fill('They asked for a deposit.');

  await getButton(sheet, 'Close').click();
  await expect(getSheet(page)).toHaveCount(0);
  await openReportSheet(page);

  await expect(getField(sheet, 'Details (optional)')).toHaveValue('They asked for a deposit.');
});

test("a blocked workshop's message fails until the motorist unblocks it", async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  const page = await openApp(motorist, `/chats/${threadId}`);
  const workshopPage = await openApp(workshop, `/chats/${threadId}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await getButton(getSheet(page, 'Block Bishan Brake Works?'), 'Block').click();
  await expect(getText(page, 'You blocked Bishan Brake Works')).toBeVisible();
  await typeAndSend(workshopPage, 'Sorry');
  await expect(getText(workshopPage, "You can't contact them at the moment.")).toBeVisible();

  await page.goto('/settings/blocked');
  await getButton(page, 'Unblock Bishan Brake Works').click();
  await expect(getText(page, 'Unblocked Bishan Brake Works')).toBeVisible();
  await getButton(workshopPage, 'Retry').click();

  await expect
    .poll(() => listStoredMessages(motorist, threadId))
    .toMatchObject([{ body: 'Sorry' }]);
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
