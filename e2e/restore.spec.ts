import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, seedProject, Server, signIn, signUp, test } from './support';

test('a device refills a restored server with the edits made since the backup @desktop', async ({ page }) => {
  const server = await Server.launch();
  const backup = join(server.dataDir, 'backup.db');
  const weekboard = (...args: string[]) =>
    execFileSync(process.execPath, [join(__dirname, '../dist/server/weekboard.js'), ...args], {
      env: { DATA_DIR: server.dataDir },
    });

  try {
    const planner = await signUp(server.url, 'Maria Reyes', { subscribed: true });
    const project = await seedProject(planner, { companies: ['Concrete'] });
    const companies = async () =>
      (await planner.api('GET', `/projects/${project.id}/snapshot`)).companies.map(({ name }) => name);
    weekboard('backup', backup);

    await signIn(page, planner, project.path('setup'));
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

    // The backup is older than this browser's session too.
    await page.goto(server.url + project.path('setup'));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByLabel('Email').fill(planner.email);
    await page.getByLabel('Password').fill(planner.password);
    await page.keyboard.press('Enter');
    await expect.poll(companies).toEqual(['Concrete', 'Roofing']);
  } finally {
    await server.dispose();
  }
});
