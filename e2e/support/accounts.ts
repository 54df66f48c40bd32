import { expect, type Page } from '@playwright/test';
import type { App } from './app';

export const ADA = { email: 'ada@example.com', password: 'correct horse' };

export const field = (page: Page, name: 'Email' | 'Password') =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Opens the form and fills it in with the keyboard alone. */
export async function submitForm(app: App, form: 'Register' | 'Sign in', credentials = ADA) {
  const { page } = app;
  await app.button(form).click();
  await expect(field(page, 'Email')).toBeFocused();
  await page.keyboard.insertText(credentials.email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.insertText(credentials.password);
  await page.keyboard.press('Enter');
}

/** Presses a row of Settings, then the key in the dialog that it opens. */
export async function confirm(app: App, row: string, answer = row) {
  await app.button(row).click();
  await app.page.getByRole('dialog').getByRole('button', { name: answer }).click();
}
