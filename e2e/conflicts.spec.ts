import { expect, expectAccessible, test } from './support';
import { button, card, expectIndicator, openSynced, rename, shown, signInHere, WORK } from './support/account';

test.beforeEach(({ project }) => project.addActivities(WORK));

for (const order of ['earlier', 'later']) {
  test(`Acceptance check 8: the later title wins when the ${order} edit syncs first`, async ({
    page: earlier,
    planner,
    project,
    newDevice,
  }) => {
    const later = await newDevice();
    await openSynced(earlier, await project.addMember('Tom Novak', 'lastPlanner', 'Concrete'), project);
    await openSynced(later, planner, project);
    for (const page of [earlier, later]) await page.context().setOffline(true);
    await rename(earlier, 'Pour deck', 'Pour east deck');
    await rename(later, 'Pour deck', 'Pour west deck');

    for (const page of order === 'earlier' ? [earlier, later] : [later, earlier]) {
      await page.context().setOffline(false);
      await expectIndicator(page, 'Synced');
    }
    for (const page of [earlier, later]) await expect(card(page, 'Pour west deck')).toBeVisible();
    await expect(shown(earlier, 'Updated by another team member')).toBeVisible();
    await expect(shown(later, 'Updated by another team member')).toHaveCount(0);

    await card(later, 'Pour west deck').click();
    await expect(later.getByRole('dialog').getByText(/Title:.*→ Pour east deck/)).toBeVisible();
    await expect(later.getByRole('dialog').getByText(/Title:.*→ Pour west deck/)).toBeVisible();

    await button(earlier, 'Review').click();
    await expect(earlier.getByTestId('conflict-mine')).toContainText('Pour east deck');
    await expect(earlier.getByTestId('conflict-current')).toContainText('Pour west deck');
    await expectAccessible(earlier);
    await button(earlier, 'Put mine back').click();
    await expect(shown(earlier, 'Updated by another team member')).toHaveCount(0);
    await expect.poll(() => project.activity('Pour east deck')).toBeDefined();
  });
}

test('another device shows an edit live, without disturbing an open form @desktop', async ({
  page,
  planner,
  project,
  newDevice,
}) => {
  const other = await newDevice();
  await openSynced(other, planner, project);
  const watching = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => String(payload).endsWith('[true]')));
  await page.goto(project.path());
  await signInHere(page, planner);
  await watching;
  await card(page, 'Pour deck').click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Pump booked for 7');

  await rename(other, 'Pour deck', 'Pour east deck');
  await expect(page.getByText(/→ Pour east deck/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Pump booked for 7');
  await button(page, 'Save').click();
  await expect.poll(async () => (await project.activity('Pour east deck')).description).toBe('Pump booked for 7');
});

test('a notice that arrives during a drag does not move the board @desktop', async ({ page, project }) => {
  await openSynced(page, await project.addMember('Tom Novak', 'lastPlanner', 'Concrete'), project);
  await rename(page, 'Pour deck', 'Pour east deck');
  await expectIndicator(page, 'Synced');
  const laneTop = async () => (await page.getByText('Electrical', { exact: true }).boundingBox())!.y;
  const before = await laneTop();

  await card(page, 'Strip forms').hover();
  await page.mouse.down();
  await expect(page.getByText('Strip forms')).toHaveCount(2);
  const { id } = await project.activity('Pour east deck');
  await project.send([{ kind: 'activity', targetId: id, week: project.thisWeek, set: { title: 'Pour west deck' } }]);
  await expect(page.getByText('Updated by another team member')).toBeAttached();
  expect(await laneTop()).toBe(before);

  await page.mouse.up();
  await expect.poll(laneTop).toBeGreaterThan(before);
});
