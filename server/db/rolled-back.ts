import { connect, sqliteCodeOf } from './sqlite';

/** Each question is put to the database that was replaced (`main`) and the one that took its place (`restored`). */
const differentUsers = (column: string): string => `
  select was.email from main.users was join restored.users now using (id)
  where was.${column} is not now.${column}`;

const differentMembers = (condition: string): string => `
  select users.email || ' in ' || projects.name from main.memberships was
  left join restored.memberships now using (project_id, user_id)
  join restored.projects projects on projects.id = was.project_id
  join main.users users on users.id = was.user_id
  where ${condition}`;

/** Only columns of the first release, since either database may be that old. */
const QUESTIONS: Record<string, string> = {
  'Accounts that are gone': 'select email from main.users where id not in (select id from restored.users)',
  'Removed accounts that are back':
    'select email from restored.users where (id, email) not in (select id, email from main.users)',
  'Accounts that have their earlier password again': differentUsers('password_hash'),
  'Subscriptions that have their earlier end again': differentUsers('subscribed_until'),
  'Projects that are gone': 'select name from main.projects where id not in (select id from restored.projects)',
  'Deleted projects that are back': 'select name from restored.projects where id not in (select id from main.projects)',
  'Members who need a new invite': differentMembers('was.deleted = 0 and now.deleted is not 0'),
  'Removed members who are back': differentMembers('was.deleted = 1 and now.deleted = 0'),
  'Members who have their earlier role or company again': differentMembers(
    'was.deleted = 0 and now.deleted = 0 and (was.role != now.role or was.company_id is not now.company_id)',
  ),
  'Changes that devices will send again': `
    select (was.seq - now.seq) || ' in ' || was.name from main.projects was join restored.projects now using (id)
    where was.seq > now.seq`,
};

export interface RolledBack {
  heading: string;
  items: string[];
}

/** What a restore has undone. Undefined when the replaced database is too damaged to say. */
export function findRolledBack(replacedFile: string, restoredFile: string): RolledBack[] | undefined {
  const replaced = connect(replacedFile, { readOnly: true });
  try {
    replaced.prepare('attach ? as restored').run(restoredFile);
    return Object.entries(QUESTIONS)
      .map(([heading, query]) => ({ heading, items: replaced.prepare(query).pluck().all().sort() }))
      .filter(({ items }) => items.length > 0);
  } catch (error) {
    if (!sqliteCodeOf(error)) throw error;
  } finally {
    replaced.close();
  }
}
