import {
  expectOpenedUrl,
  getButton,
  getSheet,
  getText,
  restartOffline,
  waitUntilStored,
} from './support/actions';
import { createMotorist } from './support/api';
import { expect, test } from './support/fixtures';

test('check 9: offline, Towing opens the dialler with the cached number', async ({ openApp }) => {
  const page = await openApp(await createMotorist());
  await waitUntilStored(page, 'cache', '1800 2255 582');
  await restartOffline(page);

  await getButton(page, 'S.O.S.').click();
  await getButton(page, /^Towing,/).click();

  await expectOpenedUrl(page, 'tel:18002255582');
});

test('a signed-out motorist with no stored data calls the police offline', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'S.O.S.')).toBeVisible();
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));
  await restartOffline(page);

  await getButton(page, 'S.O.S.').click();
  await getButton(page, '999, Police').click();

  await expectOpenedUrl(page, 'tel:999');
  await expect(getButton(page, /^Call MSIG/)).toBeVisible();
});

test('the chosen insurer survives a restart and is in the accident steps', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/sos');
  await getButton(page, /^My insurer, Choose/).click();
  await getButton(getSheet(page), 'MSIG').click();
  await waitUntilStored(page, 'preferences', '"insurerHotlineId":"\\"');
  await page.reload();
  await expect(getButton(page, 'My insurer, MSIG')).toBeVisible();

  await getText(page, 'Had an accident?').click();
  await getButton(page, 'Call MSIG').click();

  await expectOpenedUrl(page, 'tel:+6568277660');
});
