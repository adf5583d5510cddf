import { getButton, getField, getSheet, getText } from './support/actions';
import { createJob, createMotorist, createUser, createWorkshop } from './support/api';
import { connectSocket } from './support/chat';
import { expect, test } from './support/fixtures';
import { createColleague } from './support/workshops';

test('a colleague joins with a code typed in lower case and with spaces', async ({ openApp }) => {
  const ownerPage = await openApp(await createWorkshop(), '/workshop/staff');
  await getButton(ownerPage, 'Invite a colleague').click();
  const code = await getText(ownerPage, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await getButton(getSheet(ownerPage), 'Close').click();
  const colleaguePage = await openApp(await createUser('workshop', 'Siti Aminah'));

  await getButton(colleaguePage, /^Join with a code/).click();
  await getField(colleaguePage, 'Invitation code').fill(code.toLowerCase().replaceAll('-', ' '));
  await getButton(colleaguePage, 'Join workshop').click();

  await expect(getButton(colleaguePage, 'Active jobs: 0')).toBeVisible();
  await expect(getButton(ownerPage, 'Remove Siti Aminah')).toBeVisible();
});

test("a removed colleague's open app loses the workshop", async ({ openApp }) => {
  const owner = await createWorkshop();
  const colleague = await createColleague(owner, 'Siti Aminah');
  const job = await createJob(await createMotorist(), owner);
  const colleaguePage = await openApp(colleague);
  await expect(getButton(colleaguePage, 'Active jobs: 1')).toBeVisible();
  const ownerPage = await openApp(owner, '/workshop/staff');

  await getButton(ownerPage, 'Remove Siti Aminah').click();
  await getButton(getSheet(ownerPage), 'Remove').click();

  await expect(getText(colleaguePage, 'Join with a code')).toBeVisible();
  await expect(colleague.get(`/jobs/${job.id}`)).rejects.toThrow('403');
});

test("a removed colleague's socket receives no more of the workshop's events", async () => {
  const owner = await createWorkshop();
  const colleague = await createColleague(owner, 'Siti Aminah');
  const job = await createJob(await createMotorist(), owner);
  const socket = await connectSocket(colleague);
  const eventNames: string[] = [];
  socket.onAny((name) => eventNames.push(name));
  await owner.moveJob(job.id, 'in_progress');
  await expect.poll(() => eventNames).toContain('job:updated');

  await owner.delete(`/me/workshop/staff/${colleague.user.id}`);
  await expect.poll(() => eventNames).toContain('access:changed');
  await owner.moveJob(job.id, 'ready');

  // Events arrive in order, so the disconnection proves that the job's event was not sent.
  await colleague.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  expect(eventNames.slice(eventNames.indexOf('access:changed'))).toEqual(['access:changed']);
});
