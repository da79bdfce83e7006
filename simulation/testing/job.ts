import * as draftTo from '@/models/changes/drafts';
import { placed, W53 } from '@/models/testing/story';
import { batchOf, ok } from '@/server/testing/client';
import { SECOND } from './timeline';
import type { Site } from './world';

/** A project with one commitment, `a`, open in the owner's office and on a second planner's phone. */
export async function startJob(site: Site, { clockError = 0 } = {}) {
  const world = await site.newWorld(1);
  const [owner, planner] = site.users;
  const batch = batchOf(
    [
      { kind: 'company', targetId: 'concrete', set: { name: 'Concrete' } },
      { kind: 'location', targetId: 'level', set: { name: 'Level 1' } },
      draftTo.create(
        'a',
        { title: 'Pour deck', companyId: 'concrete', locationId: 'level' },
        placed(W53, 3, planner.id),
      ),
    ],
    world.timeline.time,
  );
  await world.invite(planner, 'planner');
  await ok((await world.owner()).call('POST', `${world.path}/changes`, batch));
  const [office, phone] = [world.addDevice(), Object.assign(world.addDevice(), { clockError })];
  await office.signIn(owner);
  await phone.signIn(planner);
  await world.timeline.runFor(SECOND);
  return { world, office, phone };
}
