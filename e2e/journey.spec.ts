import { getButton, getField, getText, openTab } from './support/actions';
import { createEmail, createWorkshop } from './support/api';
import { expect, test } from './support/fixtures';
import { confirmSheet, expectTitle } from './support/jobs';
import { enterCode, sendCode } from './support/signIn';

async function signInOnScreen(page, email: string) {
  await getButton(page, 'Continue with e-mail').click();
  await enterCode(page, await sendCode(page, email));
}

test('a problem goes from posting to a rated repair, on screen for both roles', async ({
  openApp,
}) => {
  test.slow();
  const email = createEmail();
  const description = `The air-con blows warm air. ${email}`;
  const workshop = await createWorkshop({ name: 'Kaki Cool', areas: ['tengah'] });
  const [motoristPage, workshopPage] = [await openApp(null), await openApp(null)];

  await test.step('both sign in', async () => {
    await signInOnScreen(workshopPage, workshop.user.email);
    await signInOnScreen(motoristPage, email);
    await motoristPage.getByRole('radio', { name: /I'm a motorist/ }).click();
    await getField(motoristPage, 'Your name').fill('Mei Lin');
    await getButton(motoristPage, 'Get started').click();
  });

  await test.step('the motorist posts a problem with a first vehicle', async () => {
    await getButton(motoristPage, 'Post a problem').click();
    await getField(motoristPage, 'Plate number').fill('scy 79 g');
    await getField(motoristPage, 'Make').fill('Honda');
    await getField(motoristPage, 'Model').fill('Vezel');
    await motoristPage.getByRole('radio', { name: 'Air-con' }).click();
    await getField(motoristPage, 'Describe the problem').fill(description);
    await getButton(motoristPage, 'Post').click();
    await expect(getText(motoristPage, 'Your request is live')).toBeVisible();
  });

  await test.step('the workshop quotes and the motorist accepts', async () => {
    await openTab(workshopPage, 'Requests');
    await getText(workshopPage, description).click();
    await getButton(workshopPage, 'Send a quote').click();
    await getField(workshopPage, 'Total price, including any GST').fill('210');
    await getButton(workshopPage, 'Send quote').click();
    await getButton(motoristPage, 'Accept Kaki Cool').click();
    await confirmSheet(motoristPage, 'Accept and book');
    await getButton(motoristPage, /Booked.*Kaki Cool/).click();
  });

  await test.step('the workshop moves the job to collected', async () => {
    await getButton(workshopPage, 'Open the job').click();
    await getButton(workshopPage, 'Start job').click();
    await expectTitle(motoristPage, 'In progress');
    await getButton(workshopPage, 'Mark ready for collection').click();
    await confirmSheet(workshopPage, 'Mark ready');
    await getButton(workshopPage, 'Mark collected').click();
    await confirmSheet(workshopPage, 'Mark collected');
  });

  await test.step('the motorist rates it and finds its record', async () => {
    await motoristPage.getByRole('radio', { name: '5 stars' }).click();
    await getButton(motoristPage, 'Send rating').click();
    await expect(workshopPage.getByRole('img', { name: '5 stars' })).toBeVisible();
    await getButton(motoristPage, /^Service history/).click();
    await expect(getButton(motoristPage, /Kaki Cool/)).toContainText('S$210');
  });
});
