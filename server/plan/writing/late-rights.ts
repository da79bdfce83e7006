import type { CheckContext } from '@/models/changes/checkChange';
import { marks } from '@/models/changes/steps/step';
import { companyOf } from '@/models/plan/setup';
import type { Change, Setup } from '@/models/types';
import type { StoredChange } from '../store/log';

/** The company, and each that has taken over its work in turn. */
function lineOf(setup: Setup, companyId: string): string[] {
  const to = companyOf(setup, companyId)?.reassignment?.to;
  return [companyId, ...(to ? lineOf(setup, to) : [])];
}

/** After a restore, which device comes back first is chance. So an edit is not barred by a hand-over that was sent again too. */
function wasOvertaken(change: Change, log: readonly StoredChange[], setup: Setup, own: string): boolean {
  const naming = log.flatMap((each) =>
    each.kind === 'activity' && each.set.companyId ? { ...each, companyId: each.set.companyId } : [],
  );
  const isOwn = ({ companyId }: { companyId: string }): boolean => lineOf(setup, companyId).includes(own);
  const ownUntil = Math.max(...naming.filter(isOwn).map(({ at }) => at));
  const inTheWay = naming.filter(({ at }) => at > ownUntil);
  const madeAt = Date.parse(change.at);
  return (
    Boolean(change.resent && (naming.some(isOwn) || change.creates)) &&
    inTheWay.every(({ resent, receivedAt }) => resent && madeAt < receivedAt)
  );
}

/**
 * Whose the work was, for a last-planner's change that is refused as another company's. A result is judged without a
 * merge that came after it.
 */
export function asWhenMade(change: Change, log: readonly StoredChange[], context: CheckContext): CheckContext {
  const { setup, activity, member } = context;
  const own = companyOf(setup, member?.companyId);
  if (!own) return context;
  const merge = own.reassignment;
  const isResult = change.kind === 'activity' && ((marks(change.set) && !change.set.allDone) || change.undoes);
  const isUnmerged = merge && ((merge.resent && change.resent) || (isResult && merge.at > Date.parse(change.at)));
  const companies = setup.companies.map((each) =>
    each === own && isUnmerged ? { ...own, deleted: false, reassignment: null } : each,
  );
  const wasOwn = activity && wasOvertaken(change, log, setup, own.id);
  return {
    ...context,
    setup: { ...setup, companies },
    activity: wasOwn ? { ...activity, companyId: own.id } : activity,
  };
}
