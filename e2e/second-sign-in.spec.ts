import type { Page } from '@playwright/test';
import { expect, expectAccessible, Server, seedProject, signIn, signUp, test, type TestUser } from './support';
import { button, expectIndicator, shown } from './support/account';

async function submitAs(page: Page, { email, password }: TestUser): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
}

/** In one move, however many steps the app has added since. */
async function backToSignInPage(page: Page): Promise<void> {
  // Later, since leaving at once may end the page before it has answered.
  await page.evaluate(
    `void setTimeout(() => navigation.traverseTo(navigation.entries().findLast(({ url }) => !url?.includes('/app/')).key), 200)`,
  );
  await page.waitForURL(/\/auth\//);
}

test('after Back to the sign-in page, the second person gets their own account', async ({
  page,
  server,
  planner,
  project,
}) => {
  const tom = await signUp(server.url, 'Tom Novak', { subscribed: true });
  await signIn(page, planner);
  await button(page, new RegExp(project.name)).click();
  await expectIndicator(page, 'Synced');
  const { value: refreshToken } = (await page.context().cookies()).find(({ name }) => name === 'weekboard_refresh')!;
  await backToSignInPage(page);
  await submitAs(page, tom);
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await expect(planner.api('POST', '/auth/refresh', { refreshToken })).rejects.toThrow('401');

  await backToSignInPage(page);
  await submitAs(page, planner);
  await expect(button(page, /Riverside Clinic.*Not downloaded/)).toBeVisible();
});

test("a sign-in that cannot finish does not open the earlier person's account unasked @phone", async ({
  page,
  server,
  planner,
}) => {
  await signIn(page, planner);
  await page.goBack();
  const bookmarked = await page.context().newPage();
  await bookmarked.goto(page.url());
  await submitAs(bookmarked, await signUp(server.url, 'Tom Novak'));
  await expect(shown(bookmarked, 'still signed in as Maria Reyes')).toBeVisible();
  await expectAccessible(bookmarked);
  await button(bookmarked, 'Use another account').click();
  await expect(button(bookmarked, 'Sign in')).toBeVisible();
});

test('on a closed server, signing up with a second invite opens its project @phone', async ({ page }) => {
  const server = await Server.launch();
  try {
    const project = await seedProject(await signUp(server.url, 'Maria Reyes', { subscribed: true }));
    const code = await project.invite('viewer');
    await server.restartWith({ SIGN_UP: 'invite' });
    await page.goto(`${server.url}/app/join#ZZZZ9999`);
    await button(page, 'Sign in').click();
    await page.getByRole('link', { name: 'Create account' }).click();
    await page.getByLabel('Name').fill('Lee Soto');
    await page.getByLabel('Email').fill('lee@example.test');
    await page.getByLabel('Password').fill('a long enough password');
    await page.getByLabel('Invite code').fill(code);
    await button(page, 'Create account').click();
    await button(page, 'Open project').click();
    await expectIndicator(page, 'Synced');
  } finally {
    await server.dispose();
  }
});
