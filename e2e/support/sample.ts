import { randomUUID } from 'node:crypto';
import { madeUpChanges } from '../../services/sample/madeUpChanges';
import { signUp, type TestUser } from './user';

const FOREMEN = ['Juan Ortiz', 'Ana Kim', 'Tom Novak', 'Lena Silva', 'Dev Patel', 'Sam Haddad'];

interface Sample {
  planner: TestUser;
  path: string;
}

/** The sample project, with a last-planner for each trade. */
export async function makeSample(serverUrl: string, now = Date.now()): Promise<Sample> {
  const planner = await signUp(serverUrl, 'Maria Reyes', { subscribed: true });
  const settings = { name: 'Riverside Clinic (sample)', weekStartDay: 1, timeZone: 'UTC' };
  const project = await planner.api('POST', '/projects', settings);
  const route = `/projects/${project.id}`;
  const ownerIds: string[] = [];
  for (const name of FOREMEN) {
    const foreman = await signUp(serverUrl, name);
    const { code } = await planner.api('POST', `${route}/invites`, { role: 'viewer' });
    await foreman.api('POST', '/invites/redeem', { code });
    ownerIds.push(foreman.id);
  }
  const changes = madeUpChanges({ seed: 7, project, ownerIds, now, showcase: true });
  const deviceId = randomUUID();
  const send = (some: typeof changes): Promise<unknown> =>
    planner.api('POST', `${route}/changes`, { deviceId, changes: some });
  // A promise stays with its owner only if he can mark it, so the foremen get their companies first.
  const companies = changes.filter(({ kind }) => kind === 'company');
  await send(companies);
  for (const [index, userId] of ownerIds.entries()) {
    await planner.api('PATCH', `${route}/members/${userId}`, {
      role: 'lastPlanner',
      companyId: companies[index].targetId,
    });
  }
  await send(changes.filter(({ kind }) => kind !== 'company'));
  return { planner, path: `/app${route}/board` };
}
