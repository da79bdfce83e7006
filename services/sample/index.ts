import { LIMITS } from '@/constants/limits';
import { slicesOf } from '@/models/lists';
import type { Instant, Project } from '@/models/types';
import type { Api } from '../api/types';
import { madeUpChanges } from './madeUpChanges';

export { madeUpChanges } from './madeUpChanges';

export interface SampleOrder {
  api: Api;
  /** A project that has just been made. */
  project: Project;
  userId: string;
  deviceId: string;
  language?: string;
}

/** Fills a project with a made-up plan, through the same route as any edit. Trying again adds nothing twice. */
export async function fillSampleProject({ api, project, userId, deviceId, language }: SampleOrder): Promise<void> {
  const now: Instant = Date.parse(project.createdAt);
  const changes = madeUpChanges({ seed: 7, project, ownerIds: [userId], now, language, showcase: true });
  for (const batch of slicesOf(changes, LIMITS.changesPerBatch)) {
    const body = { deviceId, userId, changes: batch };
    await api({ method: 'POST', path: `/projects/${project.id}/changes`, body });
  }
}
