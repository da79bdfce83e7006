import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, seedProject, Server, signUp, test } from './support';
import { button, card, openSynced, shown } from './support/account';
import { savedBy } from './support/savedFile';

test('a device refills a restored server, and keeps a project that it has forgotten @desktop', async ({
  page,
  request,
}) => {
  const server = await Server.launch();
  const backup = join(server.dataDir, 'backup.db');
  const weekboard = (...args: string[]) =>
    execFileSync(process.execPath, [join(__dirname, '../dist/server/weekboard.js'), ...args], {
      env: { DATA_DIR: server.dataDir },
    });

  try {
    const planner = await signUp(server.url, 'Maria Reyes', { subscribed: true });
    const project = await seedProject(planner, { companies: ['Concrete'] });
    // A restore ends every session, so each look signs in afresh.
    async function companies() {
      const data = { email: planner.email, password: planner.password };
      const { accessToken } = await (await request.post(`${server.url}/auth/sign-in`, { data })).json();
      const headers = { authorization: `Bearer ${accessToken}` };
      const snapshot = await request.get(`${server.url}/projects/${project.id}/snapshot`, { headers });
      return (await snapshot.json()).companies.map(({ name }) => name);
    }
    weekboard('backup', backup);

    const newer = await seedProject(planner, { companies: ['Glazing'] });
    await openSynced(page, planner, newer);
    await page.goto(server.url + project.path('setup'));
    await page.getByRole('textbox', { name: 'New company' }).fill('Roofing');
    await page.keyboard.press('Enter');
    await expect.poll(companies).toEqual(['Concrete', 'Roofing']);
    // Only an edit that has left the queue shows that the device keeps accepted ones.
    await expect(page.getByRole('button', { name: /Synced/ })).toBeVisible();
    await page.goto('about:blank');

    await server.stop();
    weekboard('restore', backup, '--replace');
    await server.start();
    expect(await companies()).toEqual(['Concrete']);

    await page.goto(server.url + project.path('setup'));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByLabel('Email').fill(planner.email);
    await page.getByLabel('Password').fill(planner.password);
    await page.keyboard.press('Enter');
    await expect.poll(companies).toEqual(['Concrete', 'Roofing']);

    await page.goto(`${server.url}/app/projects`);
    await card(page, /Not on server/).click();
    await expect(shown(page, 'Glazing').first()).toBeVisible();
    await button(page, 'Save it').click();
    expect(await savedBy(page, 'Save the plan to a file')).toMatchObject({ companies: [{ name: 'Glazing' }] });
    await button(page, 'Remove from this device').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remove from this device' }).click();
    await expect(shown(page, 'This project is not available')).toBeVisible();
  } finally {
    await server.dispose();
  }
});
