import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import type { Moved, ReasonNeed } from '@/models/moves/moveTypes';
import { isFarFrom } from '@/models/moves/relocation';
import { datesOf } from '@/models/moves/spans';
import type { Activity, Span } from '@/models/types';

import type { Tools } from './actions/tools';

/** What the user did to a batch. */
export type Verb = 'moved' | 'committed' | 'carried' | 'pushed' | 'copied' | 'toBacklog';

type Sentence = string | false | null | undefined;

export const sentences = (parts: Sentence[]): string => parts.filter(Boolean).join('. ');

export const spanText = (format: Format, span: Span): string => format.range(span.plannedStart, span.plannedFinish);

/** `Continues 11–12 Jan in the backlog` */
export const restText = (t: TFunction, format: Format, rest: Span): string =>
  t('moves.continues', { dates: spanText(format, rest) });

export const skippedText = (t: TFunction, count: number): Sentence => count > 0 && t('moves.many.skipped', { count });

/** One activity's title, or how many they are. */
export const nameOf = (t: TFunction, about: readonly Activity[]): string =>
  about.length === 1 ? about[0].title : t('moves.many.activities', { count: about.length });

function whereItWent({ t, format, text, latest }: Tools, { activity, split, copied, pushedOut }: Moved): string {
  if (pushedOut) return t('moves.done.pushedOut', { dates: spanText(format, pushedOut) });
  if (!split) return t(copied ? 'activity.done.copiedToBacklog' : 'activity.done.toBacklog');
  const dates = spanText(format, split.promised);
  if (copied) return t('activity.done.copied', { dates });
  if (!activity.committedWeek) return t('activity.done.committed', { dates });
  const { ownerId } = latest(activity);
  if (ownerId === activity.ownerId) return t('activity.done.moved', { dates });
  return t('activity.done.movedToOwner', { dates, owner: text().value('ownerId', ownerId) });
}

function oneMoved(tools: Tools, moved: Moved): Sentence[] {
  const { t, format } = tools;
  const { activity, split, copied, missed } = moved;
  const own = split && !copied && isFarFrom(activity, split.promised.plannedStart) && datesOf(activity);
  return [
    whereItWent(tools, moved),
    split?.rest && restText(t, format, split.rest),
    own && t('moves.done.farFrom', { dates: spanText(format, own) }),
    missed && t('moves.done.missed'),
    !copied && activity.doneIn && t('moves.done.alreadyDone'),
  ];
}

function manyMoved(t: TFunction, verb: Verb, moved: readonly Moved[]): Sentence[] {
  const continuing = moved.filter(({ split, pushedOut }) => split?.rest ?? pushedOut).length;
  const missed = moved.filter((each) => each.missed).length;
  const copies = moved.filter(({ copied }) => copied).length;
  return [
    copies < moved.length && t(`moves.many.${verb}`, { count: moved.length - copies }),
    copies > 0 && t('moves.many.copied', { count: copies }),
    continuing > 0 && t('moves.many.continuing', { count: continuing }),
    missed > 0 && t('moves.many.missed', { count: missed }),
  ];
}

/** For the toast, once the moves are part of the plan. */
export function movedText(tools: Tools, verb: Verb, moved: readonly Moved[], skipped: number): string {
  const said = moved.length === 1 ? oneMoved(tools, moved[0]) : manyMoved(tools.t, verb, moved);
  return sentences([...said, skippedText(tools.t, skipped)]);
}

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
