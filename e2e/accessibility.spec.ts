import type { Page } from '@playwright/test';
import en from '../locales/en';
import es from '../locales/es';
import { expect, expectAccessible, openTab, seedProject, signIn, signUp, test, toast } from './support';
import { seedBusyWeek } from './support/busyWeek';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const shows = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Controls that a gloved thumb would miss. */
const smallTargets = (page: Page) =>
  page
    .locator(
      'button, a, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .map((control) => ({ box: control.getBoundingClientRect(), name: control.ariaLabel ?? control.textContent }))
        .filter(({ box }) => Math.min(box.width, box.height) < 43.5)
        .map(({ box, name }) => `${name}: ${box.width} × ${box.height}`),
    );

/** `PICTURES=<folder>` also saves a picture of each screen, for looking through. */
async function check(page: Page, screen: string) {
  const { project, titlePath } = test.info();
  await test.step(screen, async () => {
    if (process.env.PICTURES)
      await page.screenshot({ path: `${process.env.PICTURES}/${project.name}-${titlePath[1]}-${screen}.png` });
    await expectAccessible(page);
    expect.soft(await smallTargets(page), `small targets on ${screen}`).toEqual([]);
  });
}

async function checkSheet(page: Page, screen: string) {
  const sheets = page.locator('[aria-modal]');
  await expect(page.getByRole('dialog')).toBeVisible();
  await check(page, screen);
  const open = await sheets.count();
  await page.keyboard.press('Escape');
  await expect(sheets).toHaveCount(open - 1);
}

for (const [locale, words] of Object.entries({ en, es })) {
  const { account, activity, board, commitments, common, insights, setup, sync } = words;

  // Spanish is the longer language, and the phone the narrower screen.
  test.describe(locale, { tag: locale === 'es' ? '@phone' : [] }, () => {
    test.use({ locale });

    test('sign-in, the gate, Projects and Settings pass axe', async ({ page, server, project }) => {
      await page.goto('/');
      await shows(page, account.signIn.tagline);
      await expect(page.locator('html')).toHaveAttribute('lang', locale);
      await check(page, 'sign-in');

      await signIn(page, await signUp(server.url, 'Tom Ng'));
      await shows(page, account.gate.choose.monthly);
      await check(page, 'gate');
      await press(page, account.gate.choose.monthly);
      await shows(page, account.projects.empty);
      await check(page, 'projects-empty');
      await press(page, account.projects.new);
      await checkSheet(page, 'new-project');

      await page.goto(`/app/join/${await project.invite('viewer')}`);
      await shows(page, account.join.invited);
      await check(page, 'join');
      await press(page, account.join.action);
      await shows(page, board.empty.weekForReader);
      await press(page, account.menu);
      await checkSheet(page, 'menu');

      await page.goto('/app/projects');
      await shows(page, project.name);
      await check(page, 'projects');
      await page.goto('/app/settings');
      await shows(page, account.settings.language);
      await check(page, 'settings');
    });

    test('the tabs of an empty project pass axe', async ({ page, planner }) => {
      const project = await seedProject(planner, { companies: [], locations: [], codes: [] });
      await signIn(page, planner, project.path('board'));
      for (const [tab, text] of [
        ['Board', board.empty.noCompanies],
        ['Commitments', commitments.empty.mine],
        ['Insights', insights.empty],
        ['Setup', setup.companies.hint],
      ]) {
        await openTab(page, common.tabs[tab]);
        await shows(page, text);
        await check(page, `${tab}-empty`);
      }
    });

    test('the tabs and sheets of a busy week pass axe', async ({ page, planner }) => {
      const { project, openId } = await seedBusyWeek(planner);
      await signIn(page, planner, project.path(`activities/${openId}`));
      await press(page, activity.action.incomplete);
      await checkSheet(page, 'reason-picker');
      await press(page, activity.action.move);
      await checkSheet(page, 'move');
      await checkSheet(page, 'activity');

      await check(page, 'Board');
      await press(page, board.filter.title);
      await checkSheet(page, 'filter');
      for (const [tab, text] of [
        ['Commitments', 'Pour stair'],
        ['Insights', insights.byWeek],
        ['Offline', sync.snapshot.title],
        ['Setup', setup.locations.title],
      ]) {
        await openTab(page, common.tabs[tab]);
        await shows(page, text);
        await check(page, tab);
      }

      await openTab(page, common.tabs.Commitments);
      await openTab(page, commitments.view.huddle);
      await check(page, 'huddle');
      await openTab(page, common.tabs.Setup);

      const edit = (name: string) => press(page, setup.edit.replace('{{name}}', name));
      await edit('Concrete');
      await checkSheet(page, 'company');
      await edit('Level 1');
      await press(page, common.delete);
      await expect(toast(page)).toBeVisible();
      await checkSheet(page, 'location');
      await edit('Ana Kowal');
      await checkSheet(page, 'member');
      await press(page, setup.invite.open);
      await page.getByRole('combobox', { name: activity.field.companyId }).selectOption({ label: 'Concrete' });
      await press(page, setup.invite.create);
      await page.getByRole('button', { name: setup.invite.clipboard }).scrollIntoViewIfNeeded();
      await check(page, 'invite');
    });
  });
}
