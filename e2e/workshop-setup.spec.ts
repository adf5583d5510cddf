import { io } from 'socket.io-client';

import { getButton, getField, getSheet, getText } from './support/actions';
import {
  type ApiClient,
  createJob,
  createMotorist,
  createUser,
  createWorkshop,
} from './support/api';
import { expect, test } from './support/fixtures';
import { restartWith } from './support/notifications';

/** Connects a real client, and records the name of each event that it hears. */
async function recordEvents(client: ApiClient) {
  const socket = io(client.baseUrl, {
    transports: ['websocket'],
    auth: { token: client.token },
    forceNew: true,
  });
  const eventNames: string[] = [];
  socket.onAny((name) => eventNames.push(name));
  await expect.poll(() => socket.connected).toBe(true);
  return { socket, eventNames };
}

test('a new workshop sets itself up and waits until it is approved', async ({ openApp }) => {
  const owner = await createUser('workshop', 'Ravi Kumar');
  const page = await openApp(owner);
  await restartWith(page, { notificationPermission: 'undetermined' });
  await getButton(page, /^Set up a workshop/).click();
  await getButton(page, 'Send for approval').click();
  await expect(getText(page, 'Tap the map to place your pin.')).toBeVisible();

  await getField(page, 'Workshop name').fill('Ubi Auto Care');
  await getField(page, 'Phone').fill('6123-4567');
  await getField(page, 'Address').fill('3 Ubi Road 1');
  await page.getByLabel('Map for your pin').click();
  await page.getByRole('checkbox', { name: 'Brakes' }).click();
  await getButton(page, /^Add opening hours/).click();
  await getButton(page, 'Opens earlier').click();
  await getButton(page, 'Set hours').click();
  await expect(getButton(page, /Mon to Sat 8:30 am to 6:00 pm/)).toBeVisible();
  await getButton(page, 'Send for approval').click();

  await getButton(getSheet(page, 'Be the first to quote'), 'Not now').click();
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  const workshop = await owner.get('/me/workshop');
  expect(workshop).toMatchObject({
    name: 'Ubi Auto Care',
    phone: '+6561234567',
    services: ['brakes'],
  });
  await owner.post(`/dev/workshops/${workshop.id}/approve`);
  await expect(page.getByText('Waiting for approval')).toHaveCount(0);
});

test('saving new service areas keeps other fields, and an edit made meanwhile', async ({
  openApp,
}) => {
  const openingHours = [{ weekday: 1, opensAt: '08:15', closesAt: '17:45' }];
  const owner = await createWorkshop({ phone: '61234567', openingHours });
  const savedProfile = await owner.get('/me/workshop');
  const page = await openApp(owner, `/workshops/${savedProfile.id}`);

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Service areas: All of Singapore').click();
  await page.getByRole('switch', { name: 'All of Singapore' }).click();
  await page.getByRole('checkbox', { name: 'Bishan' }).click();
  await getButton(page, 'Done').click();
  const { name, lat, lng, services, phone } = savedProfile;
  const address = '3 Ubi Road 1';
  await owner.put('/me/workshop', { name, address, lat, lng, services, phone, openingHours });
  await expect(getField(page, 'Address')).toHaveValue(address);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  expect(await owner.get('/me/workshop')).toEqual({ ...savedProfile, address, areas: ['bishan'] });
});

test('a colleague joins with a code, and stops hearing the workshop on removal', async ({
  openApp,
}) => {
  const [owner, colleague, motorist] = await Promise.all([
    createWorkshop(),
    createUser('workshop', 'Siti Aminah'),
    createMotorist(),
  ]);
  const job = await createJob(motorist, owner);
  const ownerPage = await openApp(owner, '/workshop/staff');
  await getButton(ownerPage, 'Invite a colleague').click();
  const code = await getText(ownerPage, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await getButton(getSheet(ownerPage), 'Close').click();

  const colleaguePage = await openApp(colleague);
  await getButton(colleaguePage, /^Join with a code/).click();
  await getField(colleaguePage, 'Invitation code').fill(code.toLowerCase().replaceAll('-', ' '));
  await getButton(colleaguePage, 'Join workshop').click();
  await expect(getButton(ownerPage, 'Remove Siti Aminah')).toBeVisible();
  const { socket, eventNames } = await recordEvents(colleague);
  await owner.moveJob(job.id, 'in_progress');
  await expect.poll(() => eventNames).toContain('job:updated');

  await getButton(ownerPage, 'Remove Siti Aminah').click();
  await getButton(getSheet(ownerPage), 'Remove').click();

  await expect(getText(colleaguePage, 'Join with a code')).toBeVisible();
  await expect(colleague.get(`/jobs/${job.id}`)).rejects.toThrow('403');
  await expect.poll(() => eventNames).toContain('access:changed');
  await owner.moveJob(job.id, 'ready');
  // Events arrive in order, so the disconnection proves that the job's event has gone by.
  await colleague.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  expect(eventNames.slice(eventNames.indexOf('access:changed'))).toEqual(['access:changed']);
});
