import { describe, expect, test } from 'vitest';
import { join } from '../../testing/client';
import { diariesOnOneServer, W01 } from '../testing/diary';

const newDiary = diariesOnOneServer();

/** Two planners each merge a company without having seen the other's change. */
async function merged(merges: string[][], order: number[]) {
  const { server, project, maria, promise, activity } = await newDiary();
  await maria.does('masons', { name: 'Masons' }, { kind: 'company' });
  await promise('a', W01, 5);
  const planners = [maria.user, await join(await server.signUp('Tom'), maria.user, project.id, 'planner')];
  const changes = merges.map(([from, reassignTo]) =>
    maria.make(from, { deleted: true, reassignTo }, { kind: 'company' }),
  );
  for (const index of order) {
    await planners[index].call('POST', `/projects/${project.id}/changes`, {
      deviceId: 'desk',
      changes: [changes[index]],
    });
  }
  return { heir: (await activity('a')).companyId, companies: (await maria.look()).companies.map(({ id }) => id) };
}

describe.each([[[0, 1]], [[1, 0]]])('two merges that arrive as %j', (order) => {
  test('pass work on along their chain', async () => {
    const merges = [
      ['concrete', 'steel'],
      ['steel', 'masons'],
    ];
    expect(await merged(merges, order)).toEqual({ heir: 'masons', companies: ['masons'] });
  });

  test('pass work on although its heir had been merged already', async () => {
    const merges = [
      ['steel', 'masons'],
      ['concrete', 'steel'],
    ];
    expect(await merged(merges, order)).toEqual({ heir: 'masons', companies: ['masons'] });
  });

  test('of one company give its work to the first heir that was named', async () => {
    const merges = [
      ['concrete', 'steel'],
      ['concrete', 'masons'],
    ];
    expect((await merged(merges, order)).heir).toBe('steel');
  });

  test('never send work round in a circle', async () => {
    const { heir, companies } = await merged(
      [
        ['concrete', 'steel'],
        ['steel', 'concrete'],
      ],
      order,
    );
    expect(companies).toEqual([heir, 'masons']);
  });
});

test('a merge that is undone leaves the work with the heir of a later one, which arrived before it', async () => {
  const { maria, promise, activity } = await newDiary();
  await maria.does('masons', { name: 'Masons' }, { kind: 'company' });
  await promise('a', W01, 5);
  const mergeInto = (reassignTo: string) => maria.make('concrete', { deleted: true, reassignTo }, { kind: 'company' });
  const first = mergeInto('steel');
  const undo = maria.undo(first);
  await maria.send(mergeInto('masons'), first, undo);
  expect((await activity('a')).companyId).toBe('masons');
});
