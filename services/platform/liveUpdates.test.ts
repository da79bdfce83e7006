import { expect, it, onTestFinished, vi } from 'vitest';
import { HOUR } from '@/server/clock';
import { createProject, manualClock, PASSWORD, startTestServer } from '@/server/testing/server';
import { createTestDatabase } from '@/server/testing/database';
import { renameAccount } from '../api/calls';
import { testDevice } from '../session/testing/device';
import { createLiveUpdates } from './liveUpdates';

const soon = (check: () => unknown) => vi.waitFor(check, { timeout: 40_000 });

it('watches again, with a fresh token, after the server has been away for hours', async () => {
  const clock = manualClock();
  const database = await createTestDatabase();
  let server = await startTestServer({ clock, database });
  onTestFinished(() => server.close().then(database.destroy));
  const url = await server.listen();
  const user = await server.signUp();
  const project = await createProject(user);
  const strangersProject = await createProject(await server.signUp());
  const session = await testDevice(url).open();
  await session.signIn({ email: user.email, password: PASSWORD });
  const access = session.accessFor(user.id);

  const watch = createLiveUpdates(url, access);
  const [mine, strangers] = [0, 1].map(() => ({ onChanged: vi.fn(), onListening: vi.fn() }));
  onTestFinished(watch(project.id, mine));
  onTestFinished(watch(strangersProject.id, strangers));
  await soon(() => expect(mine.onListening).toHaveBeenLastCalledWith(true));
  await soon(() => expect(strangers.onListening).toHaveBeenLastCalledWith(false));

  await server.close();
  await soon(() => expect(mine.onListening).toHaveBeenLastCalledWith(false));
  clock.time += 5 * HOUR;
  server = await startTestServer({ clock, database });
  await server.listen(Number(new URL(url).port));
  await soon(() => expect(mine.onListening).toHaveBeenLastCalledWith(true));

  await renameAccount(access.api, 'A new name');
  await soon(() => expect(mine.onChanged).toHaveBeenCalled());
  expect(strangers.onChanged).not.toHaveBeenCalled();
});
