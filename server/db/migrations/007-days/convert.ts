import { isDeepStrictEqual } from 'node:util';
import type { Converted, Patch } from '@/models/changes/converted';
import { inDays } from '@/models/packed/inDays';
import { promiseIn, type TwoDateActivity } from '@/models/packed/twoDates';
import { daysOfSpan } from '@/models/plan/days';
import { blanks } from '@/models/plan/fields';
import type { Activity, ActivitySet, Week, WeekPromise } from '@/models/types';
import { correct, moveExplainedBy, type Correction } from './corrections';
import { DETAIL_FIELDS, type Logged, type Rules } from './old-replay/change';
import { inPresentWeeks, withTrueTimes } from './old-replay/mending';
import { replay, type Replayed } from './old-replay/replay';

export interface ConvertedLog {
  changes: (Logged & { converted: Converted })[];
  title: string;
  corrections: Correction[];
}

/** The replay works these out itself. */
const DERIVED = new Set(
  'id week promises conflicts finished committedWeek plannedStart plannedFinish updatedAt updatedBy'.split(' '),
);

function altered<Row extends object>(before: Row, after: Row): Partial<Row> | undefined {
  const values = Object.entries(after).filter(
    ([field, value]) => !DERIVED.has(field) && !isDeepStrictEqual(value, before[field as keyof Row]),
  );
  return values.length > 0 ? (Object.fromEntries(values) as Partial<Row>) : undefined;
}

function patchBetween(before: Activity, after: Activity): Patch {
  const { companyId, locationId, crewSize } = after;
  // The replay adds a promise with these values, and with a first hour of its own that the patch must replace.
  const unmade: WeekPromise = { ...blanks.promise, companyId, locationId, crewSize, left: true, firmAt: NaN };
  const promises = after.promises.flatMap((promise) => {
    const values = altered(before.promises.find(({ week }) => week === promise.week) ?? unmade, promise);
    return values ? [[promise.week, values]] : [];
  });
  return { fields: altered(before, after), promises: promises.length > 0 ? Object.fromEntries(promises) : undefined };
}

/** By the id of each step's change. The history is the one that was shown, also where a figure has been corrected. */
function patchesOf(shown: Replayed, corrected: Replayed, { calendar }: Rules): Map<string, Patch> {
  const states = new Map<TwoDateActivity, Activity>();
  const patches = new Map<string, Patch>();
  for (const [id, { before, after, atWeek }] of corrected.steps) {
    if (after !== before) states.set(after, inDays(after, atWeek, calendar));
    const { week = null, edits = [] } = shown.steps.get(id)?.event ?? {};
    const patch = patchBetween(states.get(before) ?? blanks.activity, states.get(after) ?? blanks.activity);
    patches.set(id, { ...patch, event: { week, edits } });
  }
  return patches;
}

/** A value that was written again is in no patch, but must still win over a queued change that was made before. */
function withWritten(patch: Patch | undefined, { id, set }: Logged, { steps }: Replayed): Patch | undefined {
  const after = steps.get(id)?.after;
  const written = DETAIL_FIELDS.filter((field) => field in set).map((field) => [field, after?.[field]]);
  return patch && written.length > 0
    ? { ...patch, fields: { ...Object.fromEntries(written), ...patch.fields } }
    : patch;
}

/** With what today's rules need to judge the change, should a queued one come before it. */
function spelledOut({ id, week, set }: Logged, { steps }: Replayed, { calendar }: Rules): ActivitySet {
  const after = steps.get(id)?.after;
  const card = after && promiseIn(after, week);
  if (card && (set.status === 'complete' || set.status === 'incomplete')) {
    const staysMissed = set.status === 'complete' && card.cutShort;
    return { ...set, cardDays: daysOfSpan(card, calendar), ...(staysMissed && { cutShort: true }) };
  }
  if (!('plannedStart' in set)) return set;
  const knewOfComplete = !after?.doneIn && after?.promises.some(({ outcome }) => outcome === 'complete');
  return { ...set, days: daysOfSpan(set, calendar), ...(knewOfComplete && { asked: true }) };
}

/** One activity's changes, in order of arrival, each with what it did under the old rules. */
export function convertLog(logged: readonly Logged[], rules: Rules, thisWeek: Week): ConvertedLog {
  const { calendar } = rules;
  const log = inPresentWeeks(withTrueTimes(logged, calendar), calendar);
  const shown = replay(log, rules);
  const { corrected, corrections } = correct(shown, rules);
  const patches = patchesOf(shown, corrected, rules);
  const reassigned = rules.reassignments.flatMap(({ changeId }) =>
    patches.has(changeId) ? [[changeId, patches.get(changeId)]] : [],
  );
  const isUnderWay = log.some(({ set }) => (set.committedWeek ?? '') >= thisWeek);

  const changes = log.map((change, index) => {
    const conflicts = shown.activity.conflicts.filter(({ changeId }) => changeId === change.id);
    const converted: Converted = {
      ...withWritten(patches.get(change.id), change, corrected),
      ...(conflicts.length > 0 && { conflicts }),
      ...(moveExplainedBy(change, log) && { explainsMove: true }),
      ...(index === 0 && reassigned.length > 0 && { reassigned: Object.fromEntries(reassigned) }),
      ...(isUnderWay && { upgradedIn: thisWeek }),
    };
    const set = spelledOut(change, corrected, rules);
    // What did nothing is not resolved again: an Undo that lost might win today.
    const step = shown.steps.get(change.id);
    const didNothing = step ? step.after === step.before : shown.lostUndos.has(change);
    return {
      ...change,
      set,
      starts: calendar.startChanges?.length ?? 0,
      converted,
      ...(didNothing && { skipped: true }),
    };
  });
  return { changes, title: shown.activity.title, corrections };
}
