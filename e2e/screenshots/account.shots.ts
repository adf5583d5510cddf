import { capture, captureAndCloseSheet, captureWhenShown } from './capture';
import { getButton, getField, getSheet } from '../support/actions';
import { createEmail, createMotorist, createWorkshop } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createMobileNumber, createWrongCode, enterCode, sendCode } from '../support/signIn';

const LONG_NAME = 'Nurul Aisyah binte Muhammad Abdul Rahman Al-Haddad 陈美玲 🚗';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Continue with phone')).toBeVisible();
  await capture(page, 'account-welcome');
  await getButton(page, 'Continue with phone').click();
  await getField(page, 'Mobile number').fill('6123 4567');
  await getButton(page, 'Send code').click();
  await capture(page, 'account-contact-error');
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue with e-mail').click();
  await capture(page, 'account-contact');
  const code = await sendCode(page, createEmail());
  await enterCode(page, createWrongCode(code));
  await captureWhenShown(page, /wrong or has expired/, 'account-code-error');
  await enterCode(page, code.slice(0, 4));
  await capture(page, 'account-code');
  await enterCode(page, code);
  await page.getByRole('radio', { name: /motorist/ }).click();
  await capture(page, 'account-registration');
  await getButton(page, 'Your account').click();
  await expect(getButton(getSheet(page), 'Sign out')).toBeInViewport();
  await capture(page, 'account-registration-menu');
});

test('motorist account', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/account');
  await expect(getButton(page, /^Name/)).toBeVisible();
  await capture(page, 'account-motorist');
  await getButton(page, /^Name/).click();
  await capture(page, 'account-name');
  await getButton(page, 'Back').click();
  await getButton(page, /^Mobile number/).click();
  await capture(page, 'account-add-phone');
  await sendCode(page, createMobileNumber());
  await capture(page, 'account-add-phone-code');
});

test('leaving', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/account');
  await getButton(page, 'Sign out of other devices').click();
  await captureAndCloseSheet(page, 'account-sign-out-others');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Stay signed in')).toBeInViewport();
  await capture(page, 'account-sign-out');
  await getButton(page, 'Stay signed in').click();
  await expect(getSheet(page)).toBeHidden();
  await capture(page, 'account-motorist-end');
  await getButton(page, 'Delete account').click();
  await capture(page, 'account-delete');
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Keep my account')).toBeInViewport();
  await capture(page, 'account-delete-confirm');
});

test('driver details', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/account');
  await page.route(`${API_URL}/me/driver-profile`, (route) => route.abort());
  await getButton(page, 'Driver details').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'account-driver-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await captureWhenShown(page, 'No driver details', 'account-driver-empty');
  await getButton(page, 'Add details').click();
  await getField(page, 'Licence class').fill('2B, 3');
  await getField(page, 'Validity').fill('Valid until 14 Mar 2031');
  await capture(page, 'account-driver-form');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit details')).toBeVisible();
  await capture(page, 'account-driver');
  await getButton(page, 'Remove details').click();
  await captureAndCloseSheet(page, 'account-driver-remove');
});

test('workshop account', async ({ openApp }) => {
  const workshop = await createWorkshop({
    name: 'Hock Seng Brothers Continental Automotive Engineering Centre',
  });
  workshop.user = await workshop.put('/me', { displayName: LONG_NAME });
  const page = await openApp(workshop, '/account');
  await captureWhenShown(page, /^Owner · Hock Seng/, 'account-workshop');
  await getButton(page, 'Data credits').scrollIntoViewIfNeeded();
  await capture(page, 'account-workshop-notifications');
  await getButton(page, 'Delete account').click();
  await capture(page, 'account-workshop-delete');
});

for (const legalPage of ['terms', 'privacy', 'credits']) {
  test(legalPage, async ({ openApp }) => {
    const page = await openApp(null, `/legal/${legalPage}`);
    await expect(getButton(page, 'Back')).toBeVisible();
    await capture(page, `account-legal-${legalPage}`);
  });
}
