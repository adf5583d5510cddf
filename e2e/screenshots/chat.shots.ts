import { capture, captureAndCloseSheet, captureWhenShown } from './capture';
import { getButton, getField, getSheet, getText, openTab, pickPhoto } from '../support/actions';
import { createJob, createMotorist, createWorkshop } from '../support/api';
import { createGeneralThread, sendMessages } from '../support/chat';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Ah Seng and Sons Continental Automotive Engineering Pte Ltd';

test('chat list', async ({ openApp }) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, '/chats');
  await captureWhenShown(page, 'No job chats yet', 'chat-list-empty');

  const rows = [
    { name: 'Kaki Bukit Auto Care', bodies: ['We can take it on Tuesday morning.'] },
    {
      name: LONG_NAME,
      bodies: [
        '换油 done 👍',
        'The discs are worn too, so we will send you a photo before we go on.',
      ],
    },
    {
      name: 'Bishan Brake Works',
      bodies: ['Hello!', 'Your car is on the lift.', 'Ready by 5 pm.'],
    },
  ];
  for (const { name, bodies } of rows) {
    const workshop = await createWorkshop({ name });
    const { requestId } = await createJob(motorist, workshop);
    const thread = await workshop.post('/threads', { requestId });
    await sendMessages(workshop, thread.id, ...bodies);
    const generalThread = await motorist.post('/threads', { workshopId: workshop.user.workshopId });
    await sendMessages(motorist, generalThread.id, 'Are you open on Sunday?');
  }
  await getButton(page, /^Kaki Bukit Auto Care · 1 unread/).click();
  await getField(page, 'Message').fill('Is 10 am all right?');
  await getButton(page, 'Back').click();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Jobs, 5' })).toBeVisible();
  await capture(page, 'chat-list-jobs');
  await openTab(page, 'General');
  await expect(getText(page, 'Are you open on Sunday?')).toHaveCount(3);
  await capture(page, 'chat-list-general');
});

test('chat thread', async ({ openApp }) => {
  const [motorist, workshop] = await Promise.all([
    createMotorist(),
    createWorkshop({ name: 'Bishan Brake Works' }),
  ]);
  const { requestId } = await createJob(motorist, workshop);
  const thread = await workshop.post('/threads', { requestId });
  const page = await openApp(motorist, `/chats/${thread.id}`);
  await captureWhenShown(page, 'No messages yet', 'chat-thread-empty');

  await sendMessages(motorist, thread.id, 'Does the quote include the discs?');
  await sendMessages(
    workshop,
    thread.id,
    "Pads and a disc skim. If the discs are too thin we'll ask you in the app before doing anything extra.",
  );
  await sendMessages(motorist, thread.id, 'Can I drop it off at 10 tomorrow?');
  await sendMessages(workshop, thread.id, 'Yes, see you then.');
  await captureWhenShown(page, 'Yes, see you then.', 'chat-thread');

  await page.context().setOffline(true);
  await getField(page, 'Message').fill('Parking at the side gate now');
  await getButton(page, 'Send').click();
  await capture(page, 'chat-thread-offline');

  await page.context().setOffline(false);
  await getButton(page, 'Add a photo').click();
  await pickPhoto(page);
  await getField(page, 'Message').fill(
    'This light came on this morning. 引擎灯 🚗 It stays on after the engine is warm.',
  );
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
  await capture(page, 'chat-thread-composing');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Pending')).toHaveCount(0);
  await expect(getButton(page, 'Open photo').getByRole('img')).toBeVisible();
  await capture(page, 'chat-thread-photo');

  await getText(page, 'Yes, see you then.').click({ delay: 800 });
  await captureAndCloseSheet(page, 'chat-message-menu');
  await getButton(page, 'More options').click();
  await captureAndCloseSheet(page, 'chat-thread-menu');

  await motorist.post('/blocks', { partyId: workshop.user.workshopId });
  await page.reload();
  await captureWhenShown(page, 'You blocked', 'chat-thread-blocked');
});

test('chat refusals', async ({ openApp }) => {
  const { motorist, workshop, threadId } = await createGeneralThread();
  await sendMessages(workshop, threadId, `https://example.sg/${'a'.repeat(120)}`);
  const page = await openApp(workshop, `/chats/${threadId}`);
  await motorist.delete('/me');
  await getField(page, 'Message').fill('Are you still coming?');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'chat-thread-failed');
  await getButton(page, 'Delete').click();
  await captureAndCloseSheet(page, 'chat-message-delete');
  await getField(page, 'Message').fill('A long message. '.repeat(130));
  await capture(page, 'chat-thread-too-long');

  const outsiderPage = await openApp(await createMotorist(), `/chats/${threadId}`);
  await captureWhenShown(outsiderPage, /^No longer available$/, 'chat-thread-unavailable');
});
