import { randomUUID } from 'node:crypto';

import { capture, captureWhenShown } from './capture';
import { getButton, getSheet, getText } from '../support/actions';
import { createMotorist, createWorkshop } from '../support/api';
import { expect, test } from '../support/fixtures';

test('S.O.S.', async ({ openApp }) => {
  const page = await openApp(null, '/sos');
  await captureWhenShown(page, 'Had an accident?', 'sos');

  await getButton(page, /^My insurer/).click();
  await expect(getText(page, 'None of these')).toBeInViewport();
  await capture(page, 'sos-insurer-sheet');
  await getButton(getSheet(page), 'MSIG').click();
  await expect(getSheet(page)).toBeHidden();

  await getText(page, 'Not on an expressway?').click();
  await expect(getText(page, /use only your insurer/)).toBeInViewport({ ratio: 1 });
  await capture(page, 'sos-towing-sheet');
  await getButton(page, 'Close').click();
  await expect(getSheet(page)).toBeHidden();

  await page.context().setOffline(true);
  await getText(page, /^Valet$/).evaluate((element) => element.scrollIntoView());
  await capture(page, 'sos-groups');

  await getText(page, 'Had an accident?').click();
  await captureWhenShown(page, 'Is anyone hurt?', 'sos-accident-steps');
});

test('Nearby', async ({ openApp }) => {
  const name = 'Sin Ming Continental & Hybrid Motor Engineering 新民汽车 Pte Ltd';
  await createWorkshop({ name, lat: 1.357, lng: 103.838 });
  const page = await openApp(await createMotorist(), '/nearby', { permissions: [] });
  await captureWhenShown(page, 'Pick a location on the map', 'nearby-picker');

  await getButton(page, 'Use my location').click();
  await captureWhenShown(page, "Couldn't get your location", 'nearby-picker-denied');

  await getButton(page, 'Choose an area').click();
  await getButton(getSheet(page), /^Bishan/).click();
  await expect(getSheet(page)).toBeHidden();
  await capture(page, 'nearby-carparks');

  await page.getByRole('tab', { name: 'Repair' }).click();
  await getButton(page, `Show ${name} on the map`).first().click();
  await capture(page, 'nearby-repair-selected');

  await page.context().setOffline(true);
  await getButton(page, 'Change location').click();
  await page.getByLabel('Map for picking a location').click({ position: { x: 40, y: 40 } });
  await captureWhenShown(page, /Couldn't load/, 'nearby-repair-offline');
});

test('Articles', async ({ openApp }) => {
  const page = await openApp(await createMotorist(), '/articles');
  await captureWhenShown(page, 'How to compare repair quotes', 'articles-advice');

  await page.getByRole('tab', { name: 'News' }).click();
  await captureWhenShown(page, /1777/, 'articles-news');

  await page.getByRole('tab', { name: 'Car advice' }).click();
  await getButton(page, /^Broken down/).click();
  await captureWhenShown(page, 'Call for help', 'article');
  await getText(page, /^Call for help$/).evaluate((element) => element.scrollIntoView());
  await capture(page, 'article-body');

  await page.goto(`/articles/${randomUUID()}`);
  await captureWhenShown(page, 'No longer available', 'article-withdrawn');
});
