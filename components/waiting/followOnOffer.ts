import type { Tools } from '@/components/activity/actions/tools';
import type { Moved } from '@/models/moves/moveTypes';
import type { Activity } from '@/models/types';
import { followOn, type FollowOn } from '@/models/moves/followOn';
import type { Plan } from '@/services/sync/types';

import { someNames } from './wording';

const endsLater = ({ activity, after, copied }: Moved): boolean =>
  !copied && (after.days.at(-1) ?? '') > (activity.days.at(-1) ?? '');

/** What would have to follow these moves, which are part of the plan by now. */
export function followOnAfter({ sync, context, latest }: Tools, moved: readonly Moved[]): FollowOn {
  const later = moved.filter(endsLater).map(({ activity }) => latest(activity));
  return followOn(later, { ...context(), plan: sync.state.getState().plan as Plan });
}

/** Names what starts too early and cannot be moved along. Empty when there is none. */
export function stayingText({ t }: Tools, staying: readonly Activity[]): string {
  const names = someNames(
    t,
    staying.map(({ title }) => title),
  );
  return names && t('waiting.followOn.staying', { count: staying.length, names });
}
