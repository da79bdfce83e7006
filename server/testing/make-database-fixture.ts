// Writes a small made-up database in today's format: npx tsx server/testing/make-database-fixture.ts FILE
// Add one to server/db/fixtures at each release that migrates. Never rewrite a released one.
import { sql } from 'kysely';
import type { Draft } from '@/models/types';
import { MINUTE } from '../clock';
import { batchOf, createProject, join, manualClock, ok, startTestServer, type TestUser } from './server';

async function make(file: string) {
  const clock = manualClock(Date.parse('2027-01-06T12:00:00Z'));
  const server = await startTestServer({ clock });
  const maria = await server.signUp('María', 'maria@example.com');
  const { id: projectId } = await createProject(maria, { timeZone: 'Europe/Madrid' });
  const send = (author: TestUser, drafts: Draft[]) =>
    ok(author.call('POST', `/projects/${projectId}/changes`, batchOf(drafts, (clock.time += MINUTE))));

  await send(maria, [
    { kind: 'company', targetId: 'sparks', set: { name: 'Sparks', colour: '#2e78b7' } },
    { kind: 'location', targetId: 'level', set: { name: 'Level 1' } },
    { kind: 'workBreakdown', targetId: 'code', set: { code: '26', title: 'Electrical' } },
  ]);
  const fran = await join(await server.signUp('Fran', 'fran@example.com'), maria, projectId, 'lastPlanner', 'sparks');
  const [kind, week] = ['activity', '2027-W01'] as const;
  const place = { companyId: 'sparks', locationId: 'level', wbsId: 'code' };
  const promise = (committedWeek: string, day: string) =>
    ({ status: 'committed', committedWeek, plannedStart: day, plannedFinish: day, ownerId: fran.id }) as const;

  for (const title of ['Conduit', 'Cable', 'Sockets', 'Panels']) {
    await send(fran, [{ kind, targetId: title, week: null, set: { title, ...place, ...promise(week, '2027-01-06') } }]);
    if (title !== 'Panels') await send(fran, [{ kind, targetId: title, week, set: { status: 'complete' } }]);
  }
  const reason = { category: 'materials', note: 'Not delivered' } as const;
  await send(fran, [{ kind, targetId: 'Panels', week, set: { status: 'incomplete' }, reason }]);
  await send(fran, [{ kind, targetId: 'Panels', week, set: promise('2027-W02', '2027-01-12') }]);

  await sql`vacuum into ${file}`.execute(server.db);
  await server.close();
}

make(process.argv[2]);
