import { pageUrl } from '../server/testing/sign-in-page';
import { expect, expectAccessible, test } from './support';

for (const [language, create, name, email] of [
  ['en', 'Create account', 'Name', 'Email'],
  ['es', 'Crear cuenta', 'Nombre', 'Correo electrónico'],
]) {
  test(`the sign-in page is styled under its own policy, and keeps markup as text (${language})`, async ({ page }) => {
    const markup = '"><img src=x onerror=alert(1)>';
    await page.goto(pageUrl({ ui_locales: language }));
    await expect(page.getByRole('button')).toHaveCSS('background-color', 'rgb(46, 120, 183)');
    await expectAccessible(page);

    await page.getByRole('link', { name: create }).click();
    await page.getByLabel(name).fill(markup);
    await page.getByRole('button', { name: create }).click();
    await expect(page.getByLabel(email)).toHaveAccessibleDescription(/@e/);
    await expect(page.getByLabel(name)).toHaveValue(markup);
    await expectAccessible(page);
  });
}
