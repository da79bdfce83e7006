import type { Page } from '@playwright/test';
import { reasonPicker } from './activity/steps';
import { expect, openTab, test, toast, waitUntilInstalled } from './support';
import { button, createAccount, expectIndicator } from './support/account';
import { card, lane, ppc } from './support/board';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

async function enter(page: Page, ...lines: string[]) {
  for (const line of lines) await page.keyboard.type(`${line}\n`);
}

async function miss(phone: Page, title: string, reason: string) {
  await button(phone, `Incomplete: ${title}`).click();
  await button(reasonPicker(phone), reason).click();
  await button(phone, /^Re-plan next week/)
    .first()
    .click();
  await expect(toast(phone)).toContainText('Moved');
}

test('a first week, by the screens alone: set up, invite, plan, work offline, re-plan, learn @desktop', async ({
  page,
  server,
  newDevice,
}) => {
  test.slow();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(server.url);
  await createAccount(page, 'Maria Reyes');
  await button(page, 'Choose yearly').click();
  await button(page, 'New project').click();
  await page.getByLabel('Project name').fill('Harbour School');
  await button(page, 'Create project').click();
  await page.getByRole('textbox', { name: 'New company' }).click();
  await enter(page, 'Concrete', 'Electrical');
  await page.getByRole('textbox', { name: 'New location' }).click();
  await enter(page, 'Level 1', 'Level 2');

  async function bringIn(name: string, company: string, promises: string[]) {
    await button(page, 'Invite a member').click();
    await page.getByRole('combobox', { name: 'Company' }).selectOption({ label: company });
    await button(page, 'Create invite').click();
    await expect(page.getByRole('group', { name: 'Invite code' })).toContainText(company);
    await button(page, 'Copy link').click();
    await page.keyboard.press('Escape');
    const phone = await newDevice(PHONE);
    await phone.goto(await page.evaluate(() => navigator.clipboard.readText()));
    await createAccount(phone, name);
    await phone.getByRole('button', { name: /^Join/ }).click();
    await expect(lane(phone, company)).toBeVisible();
    await button(phone, 'New activity').click();
    await expect(phone.getByRole('textbox', { name: 'Title' })).toBeFocused();
    await enter(phone, ...promises);
    await button(phone, 'Close quick add').click();
    await waitUntilInstalled(phone);
    return phone;
  }
  const juan = await bringIn('Juan Ortiz', 'Concrete', ['Form stair', 'Tie rebar', 'Pour deck']);
  const ana = await bringIn('Ana Kowal', 'Electrical', ['Pull feeders', 'Set panels']);
  await openTab(page, 'Board');
  await expect(ppc(page)).toContainText('5 open');

  for (const phone of [juan, ana]) {
    await phone.context().setOffline(true);
    await phone.reload();
    await openTab(phone, 'Commitments');
  }
  await button(juan, 'Complete: Form stair').click();
  await button(juan, 'Complete: Tie rebar').click();
  await miss(juan, 'Pour deck', 'Weather');
  await button(ana, 'Complete: Pull feeders').click();
  await miss(ana, 'Set panels', 'Materials');
  await expectIndicator(juan, /4 pending/);
  await expect(ppc(page)).toContainText('5 open');

  for (const phone of [juan, ana]) await phone.context().setOffline(false);
  await expect(ppc(page)).toContainText(/60%.*3 of 5/s);
  await card(page, 'Pour deck').click();
  await expect(page.getByRole('dialog')).toContainText(/Juan Ortiz.*Weather/s);
  await page.keyboard.press('Escape');
  await button(page, 'Next week').click();
  await expect(ppc(page)).toContainText('2 open');
  await openTab(page, 'Insights');
  await expect(page.getByTestId('reason-bar')).toHaveText([/Materials/, /Weather/]);
});
