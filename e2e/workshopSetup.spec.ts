import { getButton, getField, getSheet, getText } from './support/actions';
import { createUser, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';
import { restartWith } from './support/notifications';

test('a new workshop sets itself up and waits until it is approved', async ({ openApp }) => {
  const owner = await createUser('workshop', 'Ravi Kumar');
  const page = await openApp(owner);
  await restartWith(page, { notificationPermission: 'undetermined' });
  await getButton(page, /^Set up a workshop/).click();
  await getButton(page, 'Send for approval').click();
  await expect(getText(page, 'Tap the map to place your pin.')).toBeVisible();

  await getField(page, 'Workshop name').fill('Ubi Auto Care');
  await getField(page, 'Phone (optional)').fill('6123-4567');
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
