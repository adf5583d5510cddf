import {
  expectOpenedUrl,
  getButton,
  getText,
  restartOffline,
  waitUntilStored,
} from './support/actions';
import { createMotorist } from './support/api';
import { expect, test } from './support/fixtures';

test('a motorist reads an article and follows its link', async ({ openApp }) => {
  const page = await openApp(await createMotorist());
  await getButton(page, 'Articles').click();
  await page.getByRole('tab', { name: 'Q&A' }).click();
  await getButton(page, /renew my road tax/).click();

  await page.getByRole('link', { name: 'OneMotoring' }).click();

  await expectOpenedUrl(page, 'https://onemotoring.lta.gov.sg');
});

test('an article that was never opened is readable offline', async ({ openApp }) => {
  const page = await openApp(await createMotorist());
  await waitUntilStored(page, 'cache', 'How to compare repair quotes');
  await restartOffline(page);

  await getButton(page, 'Articles').click();
  await getButton(page, /How to compare repair quotes/).click();

  await expect(getText(page, 'Grades of parts')).toBeVisible();
});
