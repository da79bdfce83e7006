import type { CheckContext } from '@/models/changes/checkChange';
import { rulesOf } from '@/models/changes/applySetupChange';
import { marks } from '@/models/changes/steps/step';
import type { WorkingPlan } from '@/models/changes/workingPlan';
import type { Change, Instant } from '@/models/types';
import { replayStored, type StoredChange } from './log';

/**
 * Whose the work was, for a change that is refused as another company's. A result is judged without the merges that
 * came after it. A change that is sent again after a restore is judged without the later merges and hand-overs that
 * were sent again too, since which device comes back first is chance.
 */
export function asWhenMade(
  change: Change,
  log: readonly StoredChange[],
  plan: WorkingPlan,
): Pick<CheckContext, 'setup' | 'activity'> {
  const madeAt = Date.parse(change.at);
  const isResult = change.kind === 'activity' && ((marks(change.set) && !change.set.allDone) || change.undoes);
  const overtook = ({ at, resent }: { at: Instant; resent?: boolean }): boolean =>
    at > madeAt && Boolean(resent && change.resent);
  const companies = plan.setup.companies.map((company) => {
    const merge = company.reassignment;
    const isLater = merge && (overtook(merge) || (isResult && merge.at > madeAt));
    return isLater ? { ...company, deleted: false, reassignment: null } : company;
  });
  const setup = { ...plan.setup, companies };
  const earlier = change.kind === 'activity' ? log.filter((each) => !overtook(each)) : [];
  return { setup, activity: earlier.length > 0 ? replayStored(earlier, rulesOf(setup)).activity : undefined };
}
