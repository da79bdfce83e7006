import { firstDayOf, weekOf } from '../../models/plan/weeks';
import { addWorkingDays } from '../../models/plan/workingDays';
import { type ActivitySeed, seedProject, type TestProject } from './project';
import type { TestUser } from './user';

const JOBS: Record<string, string[]> = {
  Concrete: ['Form deck', 'Pour deck', 'Strip forms', 'Patch columns'],
  Framing: ['Lay out walls', 'Frame corridor walls', 'Frame soffits'],
  Electrical: ['Wall rough-in', 'Pull feeders', 'Set panels', 'Inspection'],
  Plumbing: ['Set sleeves', 'Hang waste lines', 'Pressure test'],
  Mechanical: ['Hang main duct', 'Set VAV boxes', 'Fit diffusers'],
  Drywall: ['Hang board', 'Tape and finish'],
  Painting: ['Prime', 'First coat', 'Final coat'],
  Glazing: ['Set frames', 'Glaze storefront'],
  Flooring: ['Level floor', 'Bathroom tile', 'Lay carpet'],
};
const PLACES = [1, 2, 3, 4].flatMap((level) => ['East', 'West'].map((side) => `Level ${level} › ${side}`));
const LENGTHS = [3, 2, 4, 3, 1, 4, 2, 3];

/** A made-up job of nine trades, each with two crews that follow on through six weeks. This week's work is promised. */
export async function seedSixWeeks(owner: TestUser, count = 150): Promise<TestProject> {
  const companies = Object.keys(JOBS);
  const locations = [...[1, 2, 3, 4].map((level) => `Level ${level}`), ...PLACES];
  const project = await seedProject(owner, { companies, locations });
  const first = firstDayOf(project.thisWeek, project);
  const perCrew = Math.ceil(count / (2 * companies.length));
  const tasks = Array.from({ length: count }, (_, index) => {
    const [crew, turn] = [index % (2 * companies.length), Math.floor(index / (2 * companies.length))];
    const company = companies[crew % companies.length];
    const start = Math.floor((turn * 29) / perCrew) + (crew % 2);
    const length = Math.min(LENGTHS[(index + turn) % LENGTHS.length], 30 - start);
    const days = Array.from({ length }, (_, day) => addWorkingDays(first, start + day, project));
    const title = JOBS[company][(turn + crew) % JOBS[company].length];
    const set = { days, crewSize: 2 + (index % 5) };
    return { title, company, location: PLACES[(index * 3 + turn) % PLACES.length], owner, set } satisfies ActivitySeed;
  });
  const ids = await project.addActivities(tasks);
  const isThisWeek = (index: number) => weekOf(tasks[index].set.days[0], project) === project.thisWeek;
  const promise = { status: 'committed', committedWeek: project.thisWeek } as const;
  await project.send(
    ids
      .filter((_, index) => isThisWeek(index))
      .map((targetId) => ({ kind: 'activity', targetId, week: null, set: promise })),
  );
  return project;
}
