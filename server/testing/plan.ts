import { randomUUID } from 'node:crypto';
import type { Draft } from '@/models/types';
import { batchOf, createProject, ok, type Call, type TestUser } from './client';

type Caller = { call: Call };

/** Sends changes that must all be applied. */
export async function applyDrafts({ call }: Caller, projectId: string, drafts: Draft[]) {
  const { results } = await ok(call('POST', `/projects/${projectId}/changes`, batchOf(drafts)));
  const failed = results.find(({ outcome }: any) => outcome !== 'applied');
  if (failed) throw new Error(`A change was not applied: ${JSON.stringify(failed)}`);
}

/** A project with a company and a location, ready for activities. */
export async function createPlan(owner: TestUser, name = 'Riverside') {
  const { id: projectId } = await createProject(owner, { name });
  const [companyId, locationId] = [randomUUID(), randomUUID()];
  await applyDrafts(owner, projectId, [
    { kind: 'company', targetId: companyId, set: { name: `${name} Electric`, colour: '#2e78b7' } },
    { kind: 'location', targetId: locationId, set: { name: `${name} Level 1` } },
  ]);
  return {
    projectId,
    companyId,
    locationId,
    changesUrl: `/projects/${projectId}/changes`,
    newActivity: (title: string, description?: string): Draft<'activity'> => ({
      kind: 'activity',
      targetId: randomUUID(),
      week: null,
      set: { title, description, companyId, locationId },
    }),
    snapshot: ({ call }: Caller, since?: string) =>
      ok(call('GET', `/projects/${projectId}/snapshot${since ? `?since=${encodeURIComponent(since)}` : ''}`)),
  };
}

export type TestPlan = Awaited<ReturnType<typeof createPlan>>;

export const titlesIn = (snapshot: any): string[] => snapshot.activities.map(({ title }: any) => title).sort();
