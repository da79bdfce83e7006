import { addWeeks } from '../../models/plan/weeks';
import { button, field, reasonPicker, sheet } from '../activity/steps';
import { expect, openTab, signIn, test, toast } from '../support';
import { card } from '../support/board';
import { tapsFor } from '../support/taps';
import { addConstraint, constraintsOnServer, dayOf, daysOnServer, link, planned } from './steps';

const outline = (page, title: string) => page.getByTestId('outline').and(page.getByLabel(new RegExp(`^${title},`)));

for (const offline of [false, true]) {
  /** Counts the job's taps once the board is there, and gives the signal back afterwards. */
  async function count(page, job: () => Promise<unknown>) {
    await page.getByTestId('day-2').waitFor();
    await page.context().setOffline(offline);
    const taps = await tapsFor(page, job);
    await page.context().setOffline(false);
    return taps;
  }

  test.describe(offline ? 'with no signal' : 'with signal', () => {
    test('a new constraint goes on a task in three taps', async ({ page, project }) => {
      await project.addActivities([planned(project, 'Duct', [2, 3])]);
      await signIn(page, project.owner, project.path());
      const taps = await count(page, async () => {
        await outline(page, 'Duct').click();
        await button(page, 'Waits for').click();
        await expect(field(page, 'What is missing?')).toBeFocused();
        await page.keyboard.type('RFI 042: sleeve at grid C4');
        await button(page, 'Information/design').click();
        await expect(toast(page)).toContainText('Duct waits for RFI 042');
      });
      expect(taps).toBe(3);
      await button(sheet(page, 'Duct'), 'Close').click();
      await expect(outline(page, 'Duct')).toContainText('⚑ RFI 042');
      await expect.poll(constraintsOnServer(project)).toMatchObject([{ category: 'informationDesign' }]);
    });

    test('the 14 tasks behind a constraint move a week later in four taps', async ({ page, project }) => {
      const starts = [2, 3, 4, 7, 8, 9, 10, 11, 14, 15, 16, 17, 18, 21];
      const ids = await project.addActivities(starts.map((start) => planned(project, `Task ${start}`, [start])));
      await addConstraint(project, { name: 'RFI 042' }, ids);
      await signIn(page, project.owner, project.path());
      const taps = await count(page, async () => {
        await openTab(page, 'Commitments');
        await openTab(page, 'Constraints');
        await button(page, 'Move its activities: RFI 042').click();
        await button(page, '1 week later').click();
        await expect(toast(page)).toContainText('Moved 14 activities');
      });
      expect(taps).toBe(4);
      await expect
        .poll(async () => (await project.snapshot()).activities.map(({ days, status }) => `${days} ${status}`).sort())
        .toEqual(starts.map((start) => `${dayOf(project, start + 7)} backlog`));
    });

    test('a day is closed and its work pushed in four taps, with its reason', async ({ page, project }) => {
      await project.addActivities([{ title: 'Pour', day: project.today, days: 3 }, planned(project, 'Strip', [2, 3])]);
      await signIn(page, project.owner, project.path());
      const taps = await count(page, async () => {
        await page.getByTestId('day-2').click();
        await button(page, 'No work').click();
        await button(page, 'Yes, and push the work').click();
        await button(page, 'Weather').click();
        await expect(toast(page)).toContainText(/No work on .*Pushed 2 activities.*1 of them counts as missed/);
      });
      expect(taps).toBe(4);
      await expect(page.getByTestId('day-2')).toContainText('Off');
      await expect.poll(daysOnServer(project, 'Strip')).toEqual([dayOf(project, 3), dayOf(project, 4)]);
      expect((await project.snapshot()).project.daysOff).toEqual([project.today]);
    });

    test('a foreman records a miss against its constraint in two taps', async ({ page, project }) => {
      const owner = await project.addMember('Amir Haddad', 'lastPlanner', 'Concrete');
      const ids = await project.addActivities([{ title: 'Pour', status: 'committed', owner }]);
      const companyId = project.companies.Electrical;
      const constraintId = await addConstraint(project, { name: 'Sleeves', category: 'materials', companyId }, ids);
      await signIn(page, owner, project.path());
      await expect(card(page, 'Pour')).toContainText('Sleeves');
      await openTab(page, 'Commitments');
      await button(page, 'Incomplete: Pour').waitFor();
      await page.context().setOffline(offline);
      const taps = await tapsFor(page, async () => {
        await button(page, 'Incomplete: Pour').click();
        await button(reasonPicker(page), /^Sleeves/).click();
        await expect(toast(page)).toContainText('Incomplete: Materials');
      });
      await page.context().setOffline(false);
      expect(taps).toBe(2);
      await expect
        .poll(async () => (await project.activity('Pour')).promises[0].reason)
        .toMatchObject({ category: 'materials', constraintId, companyId });
    });
  });
}

test('Select makes many tasks wait, and their cards show one mark each', async ({ page, project }) => {
  const [frame, , board] = await project.addActivities([
    planned(project, 'Frame', [7, 8, 9]),
    planned(project, 'Pipe', [7]),
    planned(project, 'Board', [8], { company: 'Electrical' }),
  ]);
  await link(project, [board], frame);
  await signIn(page, project.owner, project.path(`board?week=${addWeeks(project.thisWeek, 1)}`));
  await expect(outline(page, 'Board')).toContainText('Before Frame ends');
  await page.getByTestId('day-0').click();
  await button(page.getByRole('toolbar'), 'Waits for').click();
  await field(page, 'What is missing?').fill('Permit');
  await button(page, 'Inspection').click();
  await expect(toast(page)).toContainText('2 activities wait for Permit');
  await expect(button(page, 'Stop selecting')).toBeHidden();
  await expect(outline(page, 'Pipe')).toHaveAccessibleName(/Waits for Permit/);
  await button(toast(page), 'Undo').click();
  await expect(outline(page, 'Pipe')).not.toContainText('Permit');
});
