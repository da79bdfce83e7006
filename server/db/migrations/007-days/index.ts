// A task becomes one record with a list of days. Its old changes, replayed under the new rules, would give other
// figures, so each is stored with what it did under the old ones.
import { sql, type Kysely } from 'kysely';
import { groupBy, slicesOf } from '@/models/lists';
import { weekAt } from '@/models/plan/weeks';
import type { Reassignment, Week } from '@/models/types';
import { IDS_PER_QUERY, ROWS_PER_INSERT } from '../../slices';
import { convertLog, type ConvertedLog } from './convert';
import type { Correction } from './corrections';
import type { Logged, Rules } from './old-replay/change';

interface Tables {
  projects: { id: string; name: string; week_start_day: number; time_zone: string; extras: string };
  setup_rows: { project_id: string; kind: string; state: string };
  activities: { project_id: string; id: string };
  changes: { project_id: string; seq: number; id: string; tag: string; target_id: string; body: string };
}

const CORRECTED: Record<Correction['kind'], string> = {
  completeThenPushed: 'now counts as complete. A push that crossed with its Complete had made it a miss.',
  countedTwice: 'now shows as already done. It had counted as complete in an earlier week too.',
};

function report(project: string, { title, corrections }: ConvertedLog): void {
  // As JSON, because names are users' text and must not steer the operator's terminal.
  for (const { kind, week } of corrections)
    console.error(`Corrected ${JSON.stringify(project)}, ${week}: ${JSON.stringify(title)} ${CORRECTED[kind]}`);
}

async function readRules(db: Kysely<Tables>, project: Tables['projects']): Promise<Rules> {
  const companies = await db
    .selectFrom('setup_rows')
    .select('state')
    .where('project_id', '=', project.id)
    .where('kind', '=', 'company')
    .execute();
  const { workingDays, startChanges } = JSON.parse(project.extras);
  return {
    calendar: { weekStartDay: project.week_start_day, timeZone: project.time_zone, workingDays, startChanges },
    reassignments: companies.flatMap(({ state }): Reassignment[] => JSON.parse(state).reassignment ?? []),
  };
}

async function convertActivities(
  db: Kysely<Tables>,
  project: Tables['projects'],
  ids: string[],
  rules: Rules,
  thisWeek: Week,
): Promise<void> {
  const rows = await db
    .selectFrom('changes')
    .select(['project_id', 'seq', 'id', 'tag', 'target_id', 'body'])
    .where('project_id', '=', project.id)
    .where('target_id', 'in', ids)
    .execute();
  rows.sort((a, b) => a.seq - b.seq);
  for (const own of groupBy(rows, (row) => row.target_id).values()) {
    const log = own.map(({ body }): Logged => JSON.parse(body));
    const converted = convertLog(log, rules, thisWeek);
    own.forEach((row, index) => (row.body = JSON.stringify(converted.changes[index])));
    report(project.name, converted);
  }
  // Every row is there already. This updates many in one statement, on both databases.
  for (const slice of slicesOf(rows, ROWS_PER_INSERT)) {
    await db
      .insertInto('changes')
      .values(slice)
      .onConflict((conflict) =>
        conflict.columns(['project_id', 'seq']).doUpdateSet(({ ref }) => ({ body: ref('excluded.body') })),
      )
      .execute();
  }
}

export async function up(db: Kysely<Tables>): Promise<void> {
  const projects = await db.selectFrom('projects').selectAll().execute();
  for (const project of projects) {
    const rules = await readRules(db, project);
    const thisWeek = weekAt(Date.now(), rules.calendar);
    const activities = await db.selectFrom('activities').select('id').where('project_id', '=', project.id).execute();
    const ids = activities.map(({ id }) => id);
    if (ids.length > 0) console.error(`Converting ${JSON.stringify(project.name)}: ${ids.length} activities`);
    for (const page of slicesOf(ids, IDS_PER_QUERY)) await convertActivities(db, project, page, rules, thisWeek);
  }
  await sql`update projects set needs_rebuild = 1`.execute(db);
}
