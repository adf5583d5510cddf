import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './actions';
import { getSignInCode } from './api';

/** Returns the eight digits of a random mobile number. */
export function createMobileNumber(): string {
  return String(randomInt(80_000_000, 100_000_000));
}

/** Fills the open contact screen, waits for the code screen and returns the code that was sent. */
export async function sendCode(page: Page, contact: string): Promise<string> {
  await getField(page, /^(E-mail address|Mobile number)$/).fill(contact);
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  return getSignInCode(contact);
}

export function enterCode(page: Page, code: string) {
  return getField(page, '6-digit code').fill(code);
}

/** Returns six digits that differ from `code`. */
export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
