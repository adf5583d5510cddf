import { getButton, getField, getSheet, getText, openTab } from './support/actions';
import { createEmail, getSignInCode, signIn } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createMobileNumber, createWrongCode, enterCode, sendCode } from './support/signIn';

test('a new motorist signs in by e-mail with a pasted code, and stays signed in', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await getButton(page, 'Continue with e-mail').click();
  const code = await sendCode(page, createEmail().toUpperCase());
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  await getButton(page, 'Get started').click();
  await expect(getText(page, 'Choose one.')).toBeVisible();
  await expect(getText(page, 'Enter your name.')).toBeVisible();
  await page.getByRole('radio', { name: /motorist/ }).click();
  await getField(page, 'Your name').fill('Mei Lin Tan');
  await getButton(page, 'Get started').click();
  await openTab(page, 'Account');
  await page.reload();

  await expect(getButton(page, /^Name Mei Lin Tan/)).toBeVisible();
});

for (const spelling of ['$1 $2', '+65 $1-$2', '65$1$2']) {
  const spellNumber = (digits: string) => digits.replace(/(\d{4})(\d{4})/, spelling);

  test(`a number typed like ${spellNumber('91234567')} opens its account`, async ({ openApp }) => {
    const digits = createMobileNumber();
    const client = await signIn(digits);
    await client.post('/me/registration', { role: 'motorist', displayName: 'Siti' });
    const page = await openApp(null);

    await getButton(page, 'Continue with phone').click();
    await enterCode(page, await sendCode(page, spellNumber(digits)));
    await openTab(page, 'Account');

    await expect(getButton(page, /^Name Siti/)).toBeVisible();
  });
}

test('a wrong code shows its error', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in');

  await enterCode(page, createWrongCode(await sendCode(page, createEmail())));

  await expect(getText(page, 'That code is wrong or has expired.')).toBeVisible();
});

test('a new code can be sent only after the countdown', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null, '/sign-in');
  await sendCode(page, email);
  await expect(getButton(page, /^Send a new code in \d+ s$/)).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 30_000);
  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'We sent a new code.')).toBeVisible();
  await enterCode(page, await getSignInCode(email));

  await expect(getText(page, 'Welcome to Pitkaki')).toBeVisible();
});

test('a rate limit after Back still leads to the code already sent', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null, '/sign-in');
  await sendCode(page, email);
  await getButton(page, 'Back').click();
  await page.route(`${API_URL}/auth/request-code`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Wait a moment.' } }),
  );

  await enterCode(page, await sendCode(page, email));

  await expect(getText(page, 'Welcome to Pitkaki')).toBeVisible();
});

test('an unreachable server asks for a retry and keeps the contact', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await getField(page, 'E-mail address').fill('mei@example.com');

  await getButton(page, 'Send code').click();

  await expect(getText(page, /Check your connection and try again/)).toBeVisible();
  await expect(getField(page, 'E-mail address')).toHaveValue('mei@example.com');
});

test('phone sign-in is hidden when the server has no SMS gateway', async ({ openApp }) => {
  const page = await openApp(null);
  const catalog = await (await page.request.get(`${API_URL}/catalog`)).json();
  catalog.providers.sms = false;
  await page.route(`${API_URL}/catalog`, (route) => route.fulfill({ json: catalog }));

  await page.reload();

  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  await expect(getButton(page, 'Continue with phone')).toBeHidden();
});

test('the terms and privacy policy open while signed out', async ({ openApp }) => {
  const page = await openApp(null);
  for (const name of ['Terms of use', 'Privacy policy']) {
    await page.getByRole('link', { name }).click();

    await expect(page.getByRole('heading', { name })).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('an account can be deleted before registration', async ({ openApp }) => {
  const client = await signIn(createEmail());
  const page = await openApp(client);

  await getButton(page, 'Your account').click();
  await getButton(getSheet(page), 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  await expect(client.get('/me')).rejects.toThrow('signed_out');
});
