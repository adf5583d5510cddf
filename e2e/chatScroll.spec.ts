import type { Page } from '@playwright/test';

import { getText } from './support/actions';
import { buildBodies, createGeneralThread, sendMessages } from './support/chat';
import { expect, test } from './support/fixtures';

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

async function openLongThread(openApp) {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, ...buildBodies(45));
  const page = await openApp(motorist, `/chats/${threadId}`);
  await expect(getText(page, 'Message 45')).toBeInViewport({ ratio: 1 });
  return page;
}

test('the latest message stays in view when the keyboard opens', async ({ openApp }) => {
  const page = await openLongThread(openApp);

  await openKeyboard(page);

  await expect(getText(page, 'Message 45')).toBeInViewport({ ratio: 1 });
});
