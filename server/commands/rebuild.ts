import { reportRebuild } from '../start-up/migrate';
import { rebuildMarked } from '../plan/store/rebuild';
import type { Settings } from '../settings';
import { requireDatabase, withDatabase } from './database';

export function rebuildCommand(settings: Settings): Promise<void> {
  requireDatabase(settings);
  return withDatabase(settings, async (db) => {
    await db.updateTable('projects').set({ needs_rebuild: 1 }).execute();
    const count = await rebuildMarked(db, Date.now(), reportRebuild);
    console.log(
      `Rebuilt ${count} ${count === 1 ? 'project' : 'projects'}. Devices take the result at their next sync.`,
    );
  });
}
