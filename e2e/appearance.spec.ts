import { expect, test } from './support/test';

test('a custom accent applies at once, and the theme is painted before the app loads', async ({
  app,
  page,
}) => {
  await app.enterAsGuest();
  await app.button('Settings').click();
  await app.button('Custom color').click();
  await page.getByLabel('Hex code').fill('#1030C0');
  await expect(app.button('Done')).toHaveCSS('background-color', 'rgb(16, 48, 192)');
  await expect(app.button('Done').getByText('Done')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.getByRole('slider', { name: 'Hue' }).click();
  await expect(page.getByLabel('Hex code')).toHaveValue(/^#10([0-9A-F]{2})\1$/);
  await app.screenshot('color-picker');
  await app.button('Done').click();

  await page.getByRole('switch', { name: 'Pure black' }).click();
  await page.getByRole('radio', { name: 'Violet' }).click();
  await app.screenshot('appearance');
  await app.button('Privacy').click();
  await app.screenshot('privacy');
  await app.back();
  await app.button('About').click();
  await expect(app.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('link', { name: /^SponsorBlock/ })).toContainText('CC BY-NC-SA 4.0');
  await app.screenshot('about');
  await app.back();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('#root')).toBeEmpty();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});
