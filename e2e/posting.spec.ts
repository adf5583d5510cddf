import { getButton, getField, getSheet, getText, pickPhoto } from './support/actions';
import { createMotorist } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { buildLocationOptions } from './support/location';
import { uploadPhoto } from './support/requests';

const DESCRIPTION = 'Blows warm air in traffic jams.';

async function describeProblem(page, description = DESCRIPTION) {
  await page.getByRole('radio', { name: 'Air-con' }).click();
  await getField(page, 'Describe the problem').fill(description);
}

async function postAndGetRequest(page, motorist) {
  await getButton(page, 'Post').click();
  await expect(getText(page, 'Your request is live')).toBeVisible();
  const { items } = await motorist.get('/requests?group=open');
  expect(items).toHaveLength(1);
  return items[0];
}

test('check 2: a 5-character description is refused with an error that asks for 10', async ({
  openApp,
}) => {
  const motorist = await createMotorist();
  await motorist.createVehicle();
  const page = await openApp(motorist);

  await getButton(page, 'Post a problem').click();
  await describeProblem(page, 'Noisy');
  await getButton(page, 'Post').click();

  await expect(getText(page, 'Enter at least 10 characters.')).toBeVisible();
  expect((await motorist.get('/requests')).items).toEqual([]);
});

test('a first post adds the vehicle and carries photos, the area and the position', async ({
  openApp,
}) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, '/post', buildLocationOptions(1.35, 103.85));

  await getField(page, 'Plate number').fill('sgx 1234 a');
  await getField(page, 'Make').fill('Honda');
  await getField(page, 'Model').fill('Vezel');
  await describeProblem(page);
  await getButton(page, 'Add photo').click();
  await pickPhoto(page);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getButton(page, /^Preferred area/).click();
  await getButton(getSheet(page), /^Bishan/).click();

  expect(await postAndGetRequest(page, motorist)).toMatchObject({
    vehicle: { plate: 'SGX1234A', make: 'Honda', model: 'Vezel' },
    category: 'air-con',
    description: DESCRIPTION,
    photoUrls: [expect.stringMatching(/^\/uploads\//)],
    area: 'bishan',
    lat: 1.35,
    lng: 103.85,
  });
});

test('posting saves the missing make and model, and keeps the rest of the vehicle', async ({
  openApp,
}) => {
  const motorist = await createMotorist();
  const vehicle = await motorist.createVehicle({ make: null, model: null, remindRoadTax: false });
  const page = await openApp(motorist, '/post');

  await getField(page, 'Make').fill('Mazda');
  await getField(page, 'Model').fill('3');
  await describeProblem(page);
  await postAndGetRequest(page, motorist);

  expect((await motorist.get('/vehicles')).items).toEqual([
    { ...vehicle, make: 'Mazda', model: '3' },
  ]);
});

test('a failed post from abroad keeps the form, and a retry adds one vehicle', async ({
  openApp,
}) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, '/post', buildLocationOptions(3.14, 101.69));
  await getField(page, 'Plate number').fill('SGA4137A');
  await getField(page, 'Make').fill('Honda');
  await getField(page, 'Model').fill('Vezel');
  await describeProblem(page);

  await page.route(`${API_URL}/requests`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Post').click();
  await expect(getText(page, "We couldn't reach Pitkaki")).toBeVisible();
  await expect(page.getByRole('radio', { name: 'SGA4137A' })).toBeAttached();

  expect(await postAndGetRequest(page, motorist)).toMatchObject({
    description: DESCRIPTION,
    lat: null,
  });
  expect((await motorist.get('/vehicles')).items).toHaveLength(1);
});

test('Post again copies a cancelled request into a new one', async ({ openApp }) => {
  const motorist = await createMotorist();
  const photoUrls = [await uploadPhoto(motorist)];
  const { id, vehicleId, category, description, area } = await motorist.createRequest({
    photoUrls,
  });
  await motorist.createVehicle({ plate: 'E1' });
  const page = await openApp(motorist, `/requests/${id}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Cancel request').click();
  await getButton(getSheet(page, 'Cancel this request?'), 'Cancel request').click();
  await getButton(page, 'Post again').click();

  expect(await postAndGetRequest(page, motorist)).toMatchObject({
    vehicleId,
    category,
    description,
    area,
    photoUrls,
  });
});

test('an accident says to tell the insurer first and links to the steps', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/post');

  await page.getByRole('radio', { name: 'Accident repair' }).click();
  await getButton(page, /^Tell your insurer first/).click();

  await expect(page).toHaveURL(/\/accident-steps$/);
});
