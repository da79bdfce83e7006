import { randomUUID } from 'node:crypto';
import { addWeeks } from '../../models/plan/weeks';
import { button, field, onServer, reasonPicker, row, sheet } from '../activity/steps';
import { expect, expectAccessible, openTab, signIn, test, toast } from '../support';
import { openTray, tray } from '../support/board';
import { addConstraint, constraintsOnServer, dayOf, daysOnServer, link, planned } from './steps';

test('a constraint is raised, edited, cleared and undone, and keeps its history', async ({ page, project }) => {
  const [id, otherId] = await project.addActivities([planned(project, 'Duct', [8, 9]), planned(project, 'Pipe', [10])]);
  await signIn(page, project.owner, project.path(`activities/${id}`));
  await button(page, 'Waits for').click();
  const adding = sheet(page, 'Waits for');
  await button(adding, 'Materials').click();
  await expect(adding.getByRole('alert')).toContainText('Type what is missing');
  await field(adding, 'What is missing?').fill(' RFI 042 ');
  await expectAccessible(page);
  await button(adding, 'Information/design').click();
  await expect(toast(page)).toContainText('Duct waits for RFI 042');
  await button(toast(page), 'Undo').click();
  await expect(page.getByRole('group', { name: 'Waits for' })).toBeHidden();
  await expect.poll(constraintsOnServer(project)).toEqual([]);

  await button(page, 'Waits for').click();
  await field(adding, 'What is missing?').fill('RFI 042');
  await button(adding, 'Information/design').click();
  await button(page, /^RFI 042/).click();
  const form = sheet(page, 'Constraint');
  await field(form, 'Their name').fill('Architect');
  await field(form, 'Needed by').fill(dayOf(project, 1));
  await expectAccessible(page);
  await button(form, 'Save').click();
  await expect(button(page, /^RFI 042/)).toContainText(/Information\/design · Architect.*Was needed by/);

  // The same line, typed again, is the same constraint.
  await page.goto(project.path(`activities/${otherId}`));
  await button(page, 'Waits for').click();
  await field(adding, 'What is missing?').fill('rfi  042');
  await button(adding, 'Other').click();
  await button(sheet(page, 'Pipe'), 'Close').click();

  await openTab(page, 'Commitments');
  await openTab(page, 'Daily huddle');
  await expect(page.getByText('1 constraint late: RFI 042')).toBeVisible();
  await button(page, 'Show').click();
  await expect(page.getByTestId('constraint')).toContainText([/2 activities wait.*Duct.*Pipe/]);
  await expect(page.getByTestId('constraint-count')).toHaveText('1 open · 1 late');
  await expectAccessible(page);
  await button(page, 'Clear: RFI 042').click();
  await expect.poll(constraintsOnServer(project)).toMatchObject([{ cleared: true, clearedOn: project.today }]);
  await button(toast(page), 'Undo').click();
  await button(page, 'Clear: RFI 042').click();
  await button(page, 'Reopen: RFI 042').click();
  await expect(page.getByTestId('constraint-count')).toHaveText('1 open · 1 late');
  await button(page, /^RFI 042/).click();
  await expect(form.getByTestId('history')).toContainText(
    /Reopened it.*Cleared it.*Undid.*Architect.*Created “RFI 042”/,
  );
});

test('a foreman clears only what his company raised or must clear, and offline links all stay', async ({
  page,
  project,
}) => {
  const foreman = await project.addMember('Amir Haddad', 'lastPlanner', 'Electrical');
  const [id] = await project.addActivities([planned(project, 'Rough-in', [8], { company: 'Electrical' })]);
  await addConstraint(project, { name: 'Switchgear', companyId: project.companies.Electrical });
  await signIn(page, foreman, project.path(`activities/${id}`));
  await button(page, 'Waits for').click();
  await page.context().setOffline(true);
  await addConstraint(project, { name: 'Permit', responsible: 'City' }, [id]);
  await field(page, 'What is missing?').fill('Lift');
  await button(page, 'Equipment').click();
  await button(sheet(page, 'Rough-in'), 'Close').click();
  await page.context().setOffline(false);
  await expect.poll(async () => (await project.activity('Rough-in')).waitsFor).toHaveLength(2);

  await openTab(page, 'Commitments');
  await openTab(page, 'Constraints');
  await expect(page.getByTestId('constraint')).toHaveCount(3);
  await expect(button(page, /^Clear: /)).toHaveCount(2);
  await expect(button(page, 'Clear: Permit')).toBeHidden();
  await field(page, 'Who must clear it').selectOption({ label: 'For Electrical to clear' });
  await expect(page.getByTestId('constraint')).toContainText(['Switchgear']);
  await button(page, 'Clear: Switchgear').click();
  await expect.poll(constraintsOnServer(project)).toMatchObject([{ name: 'Switchgear', cleared: true }, {}, {}]);
});

test('Commit all leaves out what waits, and promising it singly asks once', async ({ page, project }) => {
  const [id] = await project.addActivities([planned(project, 'Duct', [8]), planned(project, 'Pipe', [8])]);
  await addConstraint(project, { name: 'RFI 042' }, [id]);
  const week = addWeeks(project.thisWeek, 1);
  await signIn(page, project.owner, project.path(`board?week=${week}`));
  await openTray(page);
  await button(tray(page), /^Commit all/).click();
  await expect(toast(page)).toContainText('1 left out: it waits for a constraint');
  await expect.poll(onServer(project, 'Pipe')).toMatchObject({ status: 'committed' });
  expect(await project.activity('Duct')).toMatchObject({ status: 'backlog' });

  await page.goto(project.path(`activities/${id}?week=${week}`));
  await button(sheet(page, 'Duct'), 'Commit').click();
  await expect(sheet(page, 'This work is not ready')).toContainText('RFI 042');
  await button(page, 'Commit anyway').click();
  await expect.poll(onServer(project, 'Duct')).toMatchObject({ status: 'committed' });
});

test('days that were held up last week are left over, and move with their task', async ({ page, project }) => {
  const [targetId, constraintId] = [randomUUID(), randomUUID()];
  const at = `${dayOf(project, -10)}T12:00:00Z`;
  const place = { companyId: project.companies.Concrete, locationId: project.locations['Level 1'] };
  const days = [-4, -3, 0].map((count) => dayOf(project, count));
  await project.send([
    { at, kind: 'constraint', targetId: constraintId, set: { name: 'Permit' } },
    { at, kind: 'activity', targetId, week: null, set: { title: 'Lift', ...place, days, attach: [constraintId] } },
  ]);
  await signIn(page, project.owner, project.path());
  await openTray(page);
  await button(tray(page), /^Carry all/).click();
  await expect(toast(page)).toHaveText(/^1 left out: it waits for a constraint/);
  await openTab(page, 'Commitments');
  await openTab(page, 'Constraints');
  await button(page, 'Move its activities: Permit').click();
  await button(page, '1 week later').click();
  await expect
    .poll(onServer(project, 'Lift'))
    .toMatchObject({ days: [3, 4, 7].map((count) => dayOf(project, count)), promises: [] });
});

test('an edit of a constraint that loses to a colleague’s is told, and can be put back', async ({ page, project }) => {
  const targetId = await addConstraint(project, { name: 'Permit' });
  const colleague = await project.addMember('Ines Duarte', 'planner');
  await signIn(page, colleague, project.path('commitments'));
  await openTab(page, 'Constraints');
  await button(page, /^Permit/).click();
  await page.context().setOffline(true);
  await field(page, 'Their name').fill('City');
  await button(page, 'Save').click();
  await openTab(page, 'Offline');
  await expect(page.getByText('Who must clear it: City')).toBeVisible();
  await project.send([{ kind: 'constraint', targetId, set: { responsible: 'County' } }]);
  await page.context().setOffline(false);
  await button(page, 'Review').click();
  await button(page, 'Put mine back').click();
  await expect.poll(constraintsOnServer(project)).toMatchObject([{ responsible: 'City' }]);
});

test('a hand-off warns, refuses a circle, and moves what follows with one Undo', async ({ page, project }) => {
  const [frame, board, tape, paint] = await project.addActivities([
    planned(project, 'Frame', [7, 8]),
    planned(project, 'Board', [9]),
    planned(project, 'Tape', [10]),
    { title: 'Paint', day: dayOf(project, 11) },
  ]);
  await link(project, [tape], board);
  await link(project, [paint], tape);
  await signIn(page, project.owner, project.path(`activities/${board}`));
  await button(page, 'Waits for').click();
  await button(sheet(page, 'Waits for'), /^Frame/).click();
  await button(page.getByRole('group', { name: 'Waits for' }), /^Frame/).click();
  await expect(page).toHaveURL(new RegExp(frame));

  const detail = sheet(page, 'Frame');
  await button(detail, 'Waits for').click();
  await field(page, 'What is missing?').fill('tape');
  await button(sheet(page, 'Waits for'), /^Tape/).click();
  await expect(toast(page)).toContainText('Frame → Tape → Board → Frame');
  await button(sheet(page, 'Waits for'), 'Close').click();
  await button(page, 'Discard').click();

  const framed = await daysOnServer(project, 'Frame')();
  await field(detail, 'Planned finish').fill(dayOf(project, 11));
  await button(detail, 'Save').click();
  await button(toast(page), 'Move what follows too').click();
  await expect(toast(page)).toContainText('Paint now starts too early');
  await expect.poll(daysOnServer(project, 'Tape')).toEqual([dayOf(project, 15)]);
  await button(toast(page), 'Undo').click();
  await expect.poll(daysOnServer(project, 'Tape')).toEqual([dayOf(project, 10)]);
  await expect.poll(daysOnServer(project, 'Frame')).toEqual(framed);
  await field(detail, 'Planned finish').fill(dayOf(project, 11));
  await button(detail, 'Save').click();
  await expect.poll(daysOnServer(project, 'Frame')).not.toEqual(framed);
  await page.goto(project.path(`activities/${board}`));
  await expect(page.getByRole('group', { name: 'Waits for' })).toContainText('Ends after this starts');
});

test('root causes keep their names, and Insights ranks them', async ({ page, project }) => {
  const titles = ['Duct', 'Pipe', 'Board'];
  const ids = await project.addActivities(titles.map((title) => ({ title, status: 'committed' })));
  const constraintId = await addConstraint(project, { name: 'RFI 042' }, ids.slice(0, 2));
  await signIn(page, project.owner, project.path('commitments'));
  for (const title of ['Duct', 'Pipe']) {
    await button(page, `Incomplete: ${title}`).click();
    await button(reasonPicker(page), /^RFI 042/).click();
    await expect(row(page, title)).toContainText('Information/design · RFI 042');
  }
  await button(page, 'Incomplete: Board').click();
  await button(page, 'Another company was late…').click();
  await button(page, 'Electrical').click();
  await expect(row(page, 'Board')).toContainText('Prerequisite work · Electrical');

  await openTab(page, 'Insights');
  await expect(button(page.getByRole('region', { name: 'Companies that held' }), 'Electrical (1)')).toBeVisible();
  await button(page.getByRole('region', { name: 'Constraints that caused misses' }), 'RFI 042 (2)').click();
  await expect(sheet(page, 'RFI 042 (2)').getByTestId('commitment')).toHaveCount(2);

  // A note keeps the name, and another category drops it.
  await page.goto(project.path(`activities/${ids[0]}`));
  const reason = async () => (await project.activity('Duct')).promises[0].reason;
  await button(page, 'Edit note').click();
  await field(page, 'Note (optional)').fill('No answer');
  await button(reasonPicker(page), 'Save').click();
  await expect.poll(reason).toEqual({ category: 'informationDesign', constraintId, note: 'No answer' });
  await field(page, 'Reason').selectOption('weather');
  await expect.poll(reason).toEqual({ category: 'weather', note: 'No answer' });
});

test('Setup closes a day, pushes its work for one reason, and reopens it', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour', day: dayOf(project, 3), days: 2 }, planned(project, 'Strip', [3])]);
  await signIn(page, project.owner, project.path('setup'));
  const card = page.getByRole('region', { name: 'Days off' });
  const daysOff = async () => (await project.snapshot()).project.daysOff ?? [];
  await field(card, 'Day off').fill(dayOf(project, -3));
  await button(card, 'No work').click();
  await expect(card.getByRole('alert')).toContainText('week has ended');

  async function closeAndPush() {
    await field(card, 'Day off').fill(dayOf(project, 3));
    await button(card, 'No work').click();
    await expect(page.getByRole('dialog')).toContainText(/2 activities.*1 commitment counts as missed/);
    await button(page, 'Yes, and push the work').click();
    await button(page, 'Weather').click();
    await expect.poll(daysOff).toEqual([dayOf(project, 3)]);
    await expect.poll(daysOnServer(project, 'Pour')).toEqual([dayOf(project, 4), dayOf(project, 7)]);
  }
  await closeAndPush();
  await button(toast(page), 'Undo').click();
  await expect.poll(daysOff).toEqual([]);
  await expect.poll(daysOnServer(project, 'Strip')).toEqual([dayOf(project, 3)]);

  await closeAndPush();
  await button(card, /^Reopen/).click();
  await expect.poll(daysOff).toEqual([]);
  expect(await project.activity('Strip')).toMatchObject({ days: [dayOf(project, 4)] });
});
