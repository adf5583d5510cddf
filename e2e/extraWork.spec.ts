import { getButton, getField, getSheet, getText, pickPhoto } from './support/actions';
import { expect, test } from './support/fixtures';
import { arrangeJob, confirmSheet } from './support/jobs';

test('only approved extra work can be charged', async ({ openApp }) => {
  const { motorist, workshop, job, path } = await arrangeJob('in_progress');
  const [motoristPage, workshopPage] = await Promise.all([
    openApp(motorist, path),
    openApp(workshop, path),
  ]);

  await getButton(workshopPage, /^Propose extra work/).click();
  await getField(workshopPage, "The work, and why it's needed").fill('Replace brake fluid');
  await getField(workshopPage, 'Extra price, including any GST').fill('80');
  await getButton(workshopPage, 'Add photo').click();
  await pickPhoto(workshopPage);
  await expect(getButton(workshopPage, 'Remove photo 1')).toBeVisible();
  await getButton(workshopPage, 'Send for approval').click();
  await expect(getButton(motoristPage, 'View photo 1')).toBeVisible();
  await getButton(motoristPage, 'Approve').click();
  await confirmSheet(motoristPage, 'Approve');
  await expect(getButton(motoristPage, 'Approve')).toBeHidden();

  await workshop.post(`${path}/change-orders`, { description: 'New wipers', priceCents: 12_000 });
  await getButton(motoristPage, 'Decline').click();
  await confirmSheet(motoristPage, 'Decline');
  for (const page of [motoristPage, workshopPage]) {
    await expect(page.getByRole('group', { name: 'Price' })).toContainText(
      /Accepted quoteS\$250.*Approved\+ S\$80.*Declined, not chargedS\$120Agreed totalS\$330/,
    );
  }

  await workshop.moveJob(job.id, 'ready');
  await getButton(workshopPage, 'Mark collected').click();
  const finalPrice = getField(workshopPage, 'Final price, including any GST');
  await expect(finalPrice).toHaveValue('330');
  await finalPrice.fill('330.01');
  await getButton(getSheet(workshopPage), 'Mark collected').click();
  await expect(getText(workshopPage, 'more than the agreed total of S$330')).toBeVisible();
  await finalPrice.fill('330');
  await confirmSheet(workshopPage, 'Mark collected');
  expect(await motorist.get(path)).toMatchObject({
    finalPriceCents: 33_000,
    workDone: 'Brakes; Replace brake fluid',
  });
});

test('the workshop withdraws extra work', async ({ openApp }) => {
  const { workshop, path } = await arrangeJob();
  await workshop.post(`${path}/change-orders`, { description: 'New wipers', priceCents: 12_000 });
  const page = await openApp(workshop, path);

  await getButton(page, 'Withdraw').click();
  await confirmSheet(page, 'Withdraw');

  await expect(page.getByRole('group', { name: 'Price' })).toContainText(
    'Withdrawn, not chargedS$120Agreed totalS$250',
  );
});
