import {
  getButton,
  getField,
  getText,
  openTab,
  restartOffline,
  waitUntilStored,
} from './support/actions';
import { createMotorist } from './support/api';
import { createGeneralThread, listStoredMessages, sendMessages } from './support/chat';
import { expect, test } from './support/fixtures';
import { enterCode, sendCode } from './support/signIn';

test("account switch: nothing of the first account's is shown, stored or sent", async ({
  openApp,
}) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  const nextMotorist = await createMotorist('Arjun Nair');
  await sendMessages(workshop, threadId, 'Private reply');
  const page = await openApp(motorist);
  // No message:send reaches the server, so the first account's message stays queued.
  let sendCount = 0;
  await page.routeWebSocket(/socket\.io/, (route) => {
    const server = route.connectToServer();
    route.onMessage((frame) => (frame.includes('message:send') ? sendCount++ : server.send(frame)));
  });
  await page.goto(`/chats/${threadId}`);
  await getField(page, 'Message').fill('Private question');
  await getButton(page, 'Send').click();
  await expect.poll(() => sendCount).toBe(1);

  const slowCalls: (() => Promise<void>)[] = [];
  await page.route('**/messages?*', async (route) => {
    const response = await route.fetch();
    slowCalls.push(() => route.fulfill({ response }));
  });
  await page.reload();
  await expect.poll(() => slowCalls.length > 0 && sendCount === 2).toBe(true);
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await getButton(page, 'Continue with e-mail').click();
  const sendCountAtSignOut = sendCount;

  await enterCode(page, await sendCode(page, nextMotorist.user.email));
  await openTab(page, 'Chats');
  await Promise.all(slowCalls.map((finishCall) => finishCall()));
  await expect(getText(page, 'No job chats yet')).toBeVisible();
  await waitUntilStored(page, 'cache', 'threadPages');
  await restartOffline(page);
  await openTab(page, 'General');

  await expect(getText(page, 'No general chats yet')).toBeVisible();
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).not.toMatch(new RegExp(`Private|Mei Lin|Bishan Brake|${threadId}`));
  expect(sendCount).toBe(sendCountAtSignOut);
  expect(await listStoredMessages(workshop, threadId)).toHaveLength(1);
});
