import { expect, test } from 'vitest';
import { join, ok } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { createPlan } from '../testing/plan';

test('a change of a member stops when what it would replace is no longer there, and can be sent again', async () => {
  const { signUp } = await serverForTest();
  const owner = await signUp();
  const { projectId, companyId } = await createPlan(owner);
  const { id } = await join(await signUp(), owner, projectId, 'planner');
  const patch = (body: object) => owner.call('PATCH', `/projects/${projectId}/members/${id}`, body);
  const demotion = { role: 'viewer', was: { role: 'planner' } };
  await ok(patch(demotion));
  await ok(patch(demotion));

  expect(await patch({ role: 'lastPlanner', companyId, was: { role: 'planner', companyId: null } })).toMatchObject({
    status: 409,
    body: { error: 'changed_meanwhile' },
  });
  expect(await ok(patch({ companyId, was: { companyId: null } }))).toMatchObject({ role: 'viewer', companyId });
});
