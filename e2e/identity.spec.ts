import { getButton, getText } from './support/actions';
import { createMotorist } from './support/api';
import { expect, test } from './support/fixtures';
import { startImport } from './support/identity';

test('an import saves the chosen vehicle and the licence', async ({ openApp }) => {
  const motorist = await createMotorist();
  const page = await openApp(motorist, '/vehicles');

  await startImport(page, 'Continue');
  await page.getByRole('checkbox', { name: /^FX1426B/ }).uncheck();
  await getButton(page, 'Save 1 vehicle and licence').click();

  await expect(page).toHaveURL('/vehicles');
  await expect(getText(page, /^SCY79G$/)).toBeVisible();
  await expect(getText(page, 'FX1426B')).toBeHidden();
  expect(await motorist.get('/me/driver-profile')).toMatchObject({ licenceClass: '3, 2B' });
});

for (const answer of ['Cancel', 'Fail'] as const) {
  test(`${answer} on the sign-in page changes nothing and says so`, async ({ openApp }) => {
    const motorist = await createMotorist();
    const page = await openApp(motorist, '/vehicles');

    await startImport(page, answer);

    await expect(getText(page, 'Import failed, enter details manually')).toBeVisible();
    expect(await motorist.get('/vehicles')).toMatchObject({ items: [] });
  });
}
