import { addDays, addWeeks } from '../../models/plan/weeks';
import { seedProject } from './project';
import type { TestUser } from './user';

/** A small project with a card of every kind, so that each screen has something of everything to draw. */
export async function seedBusyWeek(planner: TestUser) {
  const project = await seedProject(planner, {
    companies: ['Concrete', 'Electrical', 'Mechanical and Fire Protection Contractors'],
    locations: ['Level 1', 'Level 1 › East', 'Level 1 › East › Plant room', 'Level 2'],
    codes: ['03-100', '26-050'],
  });
  const foreman = await project.addMember('Ana Kowal', 'lastPlanner', 'Electrical');
  const yesterday = addDays(project.today, -1);
  const lastWeek = addWeeks(project.thisWeek, -1);
  const [openId] = await project.addActivities([
    { title: 'Place deck rebar', status: 'committed', days: 2, code: '03-100', location: 'Level 1 › East' },
    { title: 'Strip slab forms', status: 'complete', day: yesterday, days: 2 },
    { title: 'Patch columns', day: yesterday },
    { title: 'Set panels', status: 'incomplete', company: 'Electrical', owner: foreman, code: '26-050' },
    { title: 'Pour stair', week: lastWeek },
    { title: 'Pull feeders', week: lastWeek, status: 'complete', company: 'Electrical', owner: foreman },
    { title: 'Light fixtures', company: 'Electrical', location: 'Level 2' },
  ]);
  return { project, foreman, openId };
}
