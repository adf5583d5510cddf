import type { Page } from '@playwright/test';

import {
  getButton,
  getField,
  getText,
  openTab,
  pickPhoto,
  restartOffline,
  restartOnline,
  waitUntilStored,
} from './support/actions';
import { createWorkshop } from './support/api';
import { buildBodies, createGeneralThread, sendMessages } from './support/chat';
import { expect, test } from './support/fixtures';
import { listBubbles, typeAndSend } from './support/thread';

const KEYBOARD_HEIGHTS_BY_FRAME = [20, 90, 210, 280, 320, 336];

/** Takes height from the screen frame by frame, as a phone's keyboard does. */
function openKeyboard(page: Page) {
  return page.locator('#root').evaluate(async (root, keyboardHeights) => {
    for (const keyboardHeight of keyboardHeights) {
      root.style.height = `${innerHeight - keyboardHeight}px`;
      await new Promise(requestAnimationFrame);
    }
  }, KEYBOARD_HEIGHTS_BY_FRAME);
}

test('unread count: receive 3, read, reply, leave, receive 1 and restart gives 1', async ({
  openApp,
}) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  const page = await openApp(motorist, '/chats');
  await sendMessages(workshop, threadId, ...buildBodies(3));
  await expect(page.getByRole('tab', { name: 'Chats, 3' })).toBeVisible();

  await page.getByRole('tab', { name: 'General, 3' }).click();
  await getButton(page, /^Bishan Brake Works · 3 unread/).click();
  await typeAndSend(page, 'Thanks');
  await expect(getText(page, /^Sent$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await sendMessages(workshop, threadId, 'See you');
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Chats, 1' })).toBeVisible();
  await openTab(page, 'General, 1');
  await expect(getButton(page, /^Bishan Brake Works · 1 unread · See you/)).toBeVisible();
});

test('a long thread opens at its newest page and loads older ones on scroll', async ({
  openApp,
}) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, ...buildBodies(120));
  const page = await openApp(motorist, `/chats/${threadId}`);
  await expect(getText(page, 'Message 120')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, /^Message 1$/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await getButton(page, 'Go to the latest message').click();

  await expect(getText(page, 'Message 120')).toBeInViewport();
});

test('an unopened recent thread is readable after an offline restart', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, 'We open at 9');
  const page = await openApp(motorist, '/chats');
  await waitUntilStored(page, 'conversations', 'We open at 9');
  await waitUntilStored(page, 'cache', 'We open at 9');

  await restartOffline(page);
  await openTab(page, 'General');
  await getButton(page, /^Bishan Brake Works/).click();

  await expect.poll(() => listBubbles(page)).toEqual(['We open at 9']);
});

test('a thread that was read offline sends its receipt after a restart', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, 'We open at 9');
  const page = await openApp(motorist, '/chats');
  await waitUntilStored(page, 'conversations', 'We open at 9');
  await page.context().setOffline(true);
  await openTab(page, 'General');
  await getButton(page, /^Bishan Brake Works/).click();
  await waitUntilStored(page, 'conversations', String.raw`\"seenSequence\":1`);
  await getButton(page, 'Back').click();
  expect(await motorist.get('/unread-counts')).toEqual({ job: 0, general: 1 });

  await restartOnline(page);

  await expect.poll(() => motorist.get('/unread-counts')).toEqual({ job: 0, general: 0 });
});

test('each thread keeps its own draft across a restart', async ({ openApp }) => {
  const { motorist, threadId } = await createGeneralThread();
  const otherThread = await motorist.post('/threads', {
    workshopId: (await createWorkshop()).user.workshopId,
  });
  const page = await openApp(motorist, `/chats/${threadId}`);
  await getField(page, 'Message').fill('Do you fit tyres?');
  await waitUntilStored(page, 'messageQueue', 'Do you fit tyres?');

  await page.goto(`/chats/${otherThread.id}`);
  await expect(getField(page, 'Message')).toHaveValue('');
  await page.goto(`/chats/${threadId}`);

  await expect(getField(page, 'Message')).toHaveValue('Do you fit tyres?');
});

test('the latest message stays in view when the keyboard opens', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, ...buildBodies(45));
  const page = await openApp(motorist, `/chats/${threadId}`);
  await expect(getText(page, 'Message 45')).toBeInViewport({ ratio: 1 });

  await openKeyboard(page);

  await expect(getText(page, 'Message 45')).toBeInViewport({ ratio: 1 });
});

test('leaving a thread with an unsent photo asks first', async ({ openApp }) => {
  const { motorist, threadId } = await createGeneralThread();
  const page = await openApp(motorist, `/chats/${threadId}`);
  await getButton(page, 'Add a photo').click();
  await pickPhoto(page);
  await expect(getButton(page, 'View photo 1')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getText(page, "The photos you chose haven't been sent.")).toBeVisible();
});
