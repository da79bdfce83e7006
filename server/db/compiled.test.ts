import { expect, test } from 'vitest';
import { serverForTest } from '../testing/fixtures';
import { compiledOnce } from './compiled';

test('a compiled query takes the values of each call, and lists of any length', async () => {
  const server = await serverForTest();
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const namesOf = compiledOnce((db, ids: string[]) =>
    db.selectFrom('users').select('display_name as name').where('id', 'in', ids).orderBy('name'),
  );
  expect(await namesOf(server.db, [ana.id])).toEqual([{ name: 'Ana' }]);
  expect(await namesOf(server.db, [ben.id])).toEqual([{ name: 'Ben' }]);
  expect(await namesOf(server.db, [ben.id, ana.id])).toEqual([{ name: 'Ana' }, { name: 'Ben' }]);
});

test('a query whose parameters are not its values is refused at its first call', async () => {
  const { db } = await serverForTest();
  const swapped = compiledOnce((db, id: string, email: string) =>
    db.selectFrom('users').select('id').where('email', '=', email).where('id', '=', id),
  );
  await expect(swapped(db, 'id', 'email')).rejects.toThrow('deep-equal');
});
