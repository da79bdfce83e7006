import {
  expect,
  expectAccessible,
  Server,
  seedProject,
  signIn,
  signUp,
  test,
  toast,
  waitUntilInstalled,
} from './support';
import { button, chooseFromMenu, createAccount, expectIndicator, shown, signInHere } from './support/account';

const EMPTY = 'No projects yet – create one or enter an invite code.';

test('Acceptance check 1: a new subscriber with no projects sees the empty state', async ({ page, planner }) => {
  await signIn(page, planner);
  await expect(shown(page, EMPTY)).toBeVisible();
  await expect(button(page, 'New project')).toBeVisible();
  await expectAccessible(page);
});

test('a new account passes the gate by choosing a plan, and opens the sample project', async ({ page }) => {
  await page.goto('/app/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await createAccount(page, 'Ana Núñez');
  await expect(shown(page, 'No payment is taken')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore subscription').click();
  await expect(toast(page)).toContainText('no active subscription');

  await button(page, 'Choose monthly').click();
  await button(page, 'Open a sample project').click();
  await expectIndicator(page, 'Synced');
  await chooseFromMenu(page, 'Projects');
  await expect(button(page, /Riverside Clinic \(sample\).*Planner.*Synced.*Snapshot/)).toBeVisible();
  await expectAccessible(page);
});

test('New project names a bad name, and keeps what was typed when there is no signal', async ({ page, planner }) => {
  await signIn(page, planner);
  await button(page, 'New project').click();
  await button(page, 'Create project').click();
  await expect(shown(page, 'Project name is required')).toBeVisible();
  await page.getByLabel('Project name').fill('x'.repeat(81));
  await expect(shown(page, 'at most 80 characters')).toBeVisible();

  await page.getByLabel('Project name').fill('  Harbour School ');
  await page.getByLabel('Week starts on').selectOption({ label: 'Sunday' });
  await page.context().setOffline(true);
  await button(page, 'Create project').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await button(page, 'Create project').click();
  await page.waitForURL(/\/setup$/);
  expect((await planner.api('GET', '/projects')).projects).toMatchObject([{ name: 'Harbour School', weekStartDay: 0 }]);
});

test('an invited foreman passes the gate with a code, however it is typed', async ({ page, server, project }) => {
  const code = await project.invite('lastPlanner', 'Concrete');
  await signIn(page, await signUp(server.url, 'Tom Novak'));
  await button(page, 'I have an invite code').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ZZZZ9999');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Invite invalid')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Invite code' }).fill(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await page.keyboard.press('Enter');
  await button(page, 'Join').click();
  await expectIndicator(page, 'Synced');
  await chooseFromMenu(page, 'Projects');
  await expect(button(page, /Riverside Clinic.*Last-planner/)).toBeVisible();
});

test('an invite link of the first release leads through a new account to the project, on a closed server @phone', async ({
  page,
}) => {
  const open = await Server.launch();
  const project = await seedProject(await signUp(open.url, 'Maria Reyes', { subscribed: true }));
  const code = await project.invite('viewer');
  try {
    await open.restartWith({ SIGN_UP: 'invite', SELF_SERVICE: 'off' });
    await page.goto(`${open.url}/app/join/${code}`);
    await expect(shown(page, 'You have been invited')).toBeVisible();
    await createAccount(page, 'Lee Soto');
    await expect(shown(page, 'Signed in as Lee Soto')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Open project').click();
    await page.waitForURL(open.url + project.path());
    await expectIndicator(page, 'Synced');
  } finally {
    await open.dispose();
  }
});

test('sign-in returns to the link that was asked for @desktop', async ({ page, planner, project }) => {
  const [id] = await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await page.goto(project.path(`activities/${id}`));
  await signInHere(page, planner);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Pour deck');
});

test('a failed sign-in shows a toast with a retry @phone', async ({ page, server }) => {
  await page.goto('/app/callback?code=stale&state=unknown');
  await expect(toast(page)).toContainText('Sign-in did not finish');
  await waitUntilInstalled(page);
  await server.stop();
  await button(page, 'Sign in').click();
  await expect(toast(page)).toContainText('The server did not answer');
  await server.start();
  await toast(page).getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
});

test('Settings change the name, the password and the language', async ({ page, planner, newDevice }) => {
  const otherDevice = await newDevice();
  await signIn(otherDevice, planner);
  await signIn(page, planner);
  await chooseFromMenu(page, 'Settings');
  await expect(shown(page, /Active until \d+ \w+ \d{4}/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('María Reyes Peña');
  await page.keyboard.press('Enter');
  await expect(button(page, /María Reyes Peña/)).toBeVisible();

  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not this one');
  await page.getByLabel('New password').fill('short');
  await button(page, 'Save password').click();
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await page.getByLabel('New password').fill('a much better password');
  await button(page, 'Save password').click();
  await expect(shown(page, 'The current password is wrong')).toBeVisible();
  await page.getByLabel('Current password').fill(planner.password);
  await button(page, 'Save password').click();
  await expect(toast(page)).toContainText('Password changed');

  await otherDevice.reload();
  await expect(shown(otherDevice, 'Your session has ended')).toBeVisible();
  await signInHere(otherDevice, { ...planner, password: 'a much better password' });
  await expect(shown(otherDevice, EMPTY)).toBeVisible();

  await page.getByRole('radio', { name: 'Español' }).click();
  await page.reload();
  await expect(shown(page, /Activa hasta el \d+ de/)).toBeVisible();
  await button(page, 'Cerrar sesión').click();
  await button(page, 'Iniciar sesión').click();
  await expect(page.getByLabel('Correo electrónico')).toBeVisible();
});

test("a stranger's project says that it is not available @phone", async ({ page, server, project }) => {
  await signIn(page, await signUp(server.url, 'Sam Stranger', { subscribed: true }), project.path());
  await expect(shown(page, 'This project is not available')).toBeVisible();
  await button(page, 'Go to Projects').click();
  await expect(shown(page, EMPTY)).toBeVisible();
});
