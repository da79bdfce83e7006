import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import { sameItems } from '@/models/lists';
import type { Answers, Moved, ReasonNeed } from '@/models/moves/moveTypes';
import { isFarFrom } from '@/models/moves/suggestions';
import type { Days } from '@/models/plan/days';
import { type Commitment, promiseFor } from '@/models/plan/promises';
import type { Activity } from '@/models/types';

import type { Tools } from './actions/tools';

/** What the user did to a batch. */
export type Verb = 'moved' | 'committed' | 'carried' | 'pushed' | 'copied' | 'toBacklog';

type Sentence = string | false | null | undefined;

export const sentences = (parts: Sentence[]): string => parts.filter(Boolean).join('. ');

/** `Continues 11–12 Jan`, or nothing for no days. */
export const restText = (t: TFunction, format: Format, rest: Days): string =>
  rest.length > 0 ? t('moves.continues', { dates: format.days(rest) }) : '';

/** For a promise whose days have since been planned for another time. */
export const replannedText = (t: TFunction, { movedOn, activity, promise }: Commitment): string =>
  movedOn && activity.days.some((day) => !promise.days.includes(day)) ? t('commitments.replanned') : '';

export const skippedText = (t: TFunction, count: number): Sentence => count > 0 && t('moves.many.skipped', { count });

/** One activity's title, or how many they are. */
export const nameOf = (t: TFunction, about: readonly Activity[]): string =>
  about.length === 1 ? about[0].title : t('moves.many.activities', { count: about.length });

function whereItWent({ t, format }: Tools, moved: Moved, { leave }: Answers): Sentence[] {
  const { activity, after, week, promised, rest, copied } = moved;
  const [dates, goesOn] = [format.days(promised), restText(t, format, rest)];
  const hasSameDays = sameItems(activity.days, after.days);
  if (copied) return week ? [t('activity.done.copied', { dates }), goesOn] : [t('activity.done.copiedToBacklog')];
  if (leave === 'continue') return [t('moves.done.stays'), restText(t, format, [...promised, ...rest])];
  if (week) {
    const wasPromised = promiseFor(activity, week)?.left === false;
    if (wasPromised && hasSameDays) return [];
    const isCommitted = hasSameDays || activity.status === 'backlog';
    return [t(isCommitted ? 'activity.done.committed' : 'activity.done.moved', { dates }), goesOn];
  }
  const isBacklogged = after.status === 'backlog' && activity.status !== 'backlog';
  if (hasSameDays || rest.length === 0) return [isBacklogged && t('activity.done.toBacklog')];
  return [t(isBacklogged ? 'moves.done.pushedOut' : 'moves.done.planned', { dates: format.days(rest) })];
}

function whatElseChanged({ t, text }: Tools, { activity, after, copied }: Moved): Sentence[] {
  const now = (field: 'companyId' | 'locationId' | 'ownerId'): Sentence =>
    activity[field] &&
    after[field] !== activity[field] &&
    t(`moves.now.${field}`, { name: text().value(field, after[field]) });
  const [was, count] = [activity.days.length, after.days.length];
  const hasNewLength = !copied && was > 0 && count > 0 && count !== was;
  return [hasNewLength && t('moves.now.length', { count, was }), now('companyId'), now('locationId'), now('ownerId')];
}

function oneMoved(tools: Tools, moved: Moved, answers: Answers): Sentence[] {
  const { t, format } = tools;
  const { activity, promised, copied, missed } = moved;
  const isFar = !copied && promised.length > 0 && isFarFrom(activity, promised[0]);
  return [
    ...whereItWent(tools, moved, answers),
    ...whatElseChanged(tools, moved),
    isFar && t('moves.done.farFrom', { dates: format.days(activity.days) }),
    missed && t('moves.done.missed'),
  ];
}

function manyMoved(t: TFunction, verb: Verb, moved: readonly Moved[], { leave }: Answers): Sentence[] {
  const continuing = verb === 'toBacklog' ? 0 : moved.filter(({ rest }) => rest.length > 0).length;
  const missed = moved.filter((each) => each.missed).length;
  const copies = moved.filter(({ copied }) => copied).length;
  const staying = leave === 'continue' ? moved.filter(({ after }) => after.status !== 'backlog').length : 0;
  // Of the cards to copy, a task that goes on next week is promised instead, and a miss is carried.
  const hasSameDays = ({ activity, after, copied }: Moved): boolean => !copied && sameItems(activity.days, after.days);
  const promised = verb === 'copied' ? moved.filter(hasSameDays).length : 0;
  const others = moved.length - copies - staying - promised;
  return [
    promised > 0 && t('moves.many.committed', { count: promised }),
    others > 0 && t(`moves.many.${verb === 'copied' ? 'carried' : verb}`, { count: others }),
    copies > 0 && t('moves.many.copied', { count: copies }),
    staying > 0 && t('moves.many.staying', { count: staying }),
    staying === 0 && continuing > 0 && t('moves.many.continuing', { count: continuing }),
    missed > 0 && t('moves.many.missed', { count: missed }),
  ];
}

/** What the moves did, for the toast. */
export const movedText = (tools: Tools, verb: Verb, moved: readonly Moved[], answers: Answers): string =>
  sentences(moved.length === 1 ? oneMoved(tools, moved[0], answers) : manyMoved(tools.t, verb, moved, answers)) ||
  tools.t('activity.done.saved');

/** For the reason picker. Someone who has just chosen "Missed" need not be told that it is a miss. */
export function reasonWords(
  t: TFunction,
  { need, misses, about }: { need: ReasonNeed; misses: number; about: readonly Activity[] },
  choseMissed: boolean,
): { title: string; heading?: string } {
  const name = nameOf(t, about);
  if (choseMissed) return { title: name };
  if (need === 'unmarked') return { title: `${name} · ${t('moves.reason.unmarked', { count: about.length })}` };
  const missed = about.length === 1 ? t('moves.reason.cutShort') : t('moves.reason.someCutShort', { count: misses });
  return {
    heading: t('moves.reason.heading', { count: about.length }),
    title: `${name} · ${need === 'miss' ? missed : t('moves.reason.slips', { count: about.length })}`,
  };
}
