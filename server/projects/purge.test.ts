import { expect, test } from 'vitest';
import { migrate } from '../start-up/migrate';
import { ok } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { applyDrafts, createPlan } from '../testing/plan';
import { deleteProject } from './projects';

test('a project whose deletion was cut off is gone at once, and purged at the next start', async () => {
  const { db, signUp } = await serverForTest();
  const owner = await signUp();
  const [gone, kept] = [await createPlan(owner), await createPlan(owner)];
  await applyDrafts(
    owner,
    gone.projectId,
    Array.from({ length: 1_200 }, (_, index) => gone.newActivity(`Task ${index}`)),
  );
  await db.transaction().execute((trx) => deleteProject(trx, gone.projectId));
  expect((await ok(owner.call('GET', '/projects'))).projects).toMatchObject([{ id: kept.projectId }]);

  await migrate(db);
  expect(await db.selectFrom('projects').select('id').execute()).toEqual([{ id: kept.projectId }]);
  expect(await db.selectFrom('changes').select('project_id').distinct().execute()).toEqual([
    { project_id: kept.projectId },
  ]);
});
