import type { Page } from '@playwright/test';

import { getButton, getField, getSheet, getText } from './support/actions';
import { createGeneralThread, listStoredMessages, sendMessages } from './support/chat';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function openReportSheet(page: Page) {
  await getButton(page, 'More options').click();
  await getButton(page, 'Report their last message').click();
  return getSheet(page, 'Report this message');
}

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
