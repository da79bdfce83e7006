import type { TFunction } from 'i18next';

import { type Mark, reliabilityMarks, standingLook, type StandingLook } from '@/components/activity/standingLook';
import type { Format } from '@/hooks/useFormat';
import type { Grouping } from '@/models/board/lanes';
import { ownerTags } from '@/models/board/ownerTags';
import type { BoardCard } from '@/models/board/packRows';
import { isSelectable } from '@/models/board/selection';
import type { Days } from '@/models/plan/days';
import { peopleOf } from '@/models/plan/owners';
import { codeOf, companyOf, locationPath, memberOf } from '@/models/plan/setup';
import { missReasonOf } from '@/models/ppc/promises';
import { initialsOf } from '@/models/text';
import type { Activity, Day, Setup, Week } from '@/models/types';

/** All that a card shows. It keeps its identity while its activity is unchanged, which spares the card a redraw. */
export interface CardFace extends StandingLook {
  id: string;
  title: string;
  /** What its lane does not say: the location, or else the company. */
  context: string;
  /** For a screen reader: the company and the location. */
  place: string;
  code: string;
  marks: Mark[];
  crew: number | null;
  owner: string;
  initials: string;
  /** The company's colour, where no lane shows it. */
  stripe: string | null;
  faded: boolean;
}

export const joinParts = (parts: readonly (string | false | null | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);

export const rangeOf = (format: Format, days: Days): string =>
  days.length > 0 ? format.range(days[0], days[days.length - 1]) : '';

function marksOf(card: BoardCard, { label, warning }: StandingLook, t: TFunction): Mark[] {
  const { activity, promise, movedOn, continues } = card;
  const reason = missReasonOf(promise);
  const week = activity.committedWeek?.slice(5);
  const alarms = [warning, reason && t(`common.reason.${reason.category}`)];
  const notes = [
    !isSelectable(card) && label,
    movedOn && (week ? t('board.card.movedTo', { week }) : t('board.card.movedToBacklog')),
    continues && t('board.card.continues'),
  ];
  return [
    ...alarms.flatMap((text) => (text ? [{ text, alarming: true }] : [])),
    ...reliabilityMarks(t, promise),
    ...notes.flatMap((text) => (text ? [{ text }] : [])),
  ];
}

/** A viewer owns nothing, and so makes nobody's initials longer. */
function tagsIn(setup: Setup): Map<string, string> {
  const owners = peopleOf(setup).filter(({ role }) => role !== 'viewer');
  return ownerTags(owners.map(({ userId, displayName }) => ({ id: userId, name: displayName })));
}

export type FaceOf = (card: BoardCard) => CardFace;

/** The faces hold for this week and day only, since a promise's standing depends on both. */
interface FaceScope {
  setup: Setup;
  grouping: Grouping;
  week: Week;
  today: Day;
}

export function weekFaces({ setup, grouping, today }: FaceScope, t: TFunction): FaceOf {
  const tags = tagsIn(setup);

  function faceOf(card: BoardCard): CardFace {
    const { activity, promise, movedOn } = card;
    const look = standingLook(t, card, today);
    const owner = memberOf(setup, promise.ownerId);
    const company = grouping === 'location' ? companyOf(setup, promise.companyId) : undefined;
    const location = locationPath(setup, promise.locationId);
    return {
      ...look,
      id: activity.id,
      title: activity.title.replace(/\s+/g, ' '),
      context: company?.name ?? location,
      place: joinParts([company?.name, location]),
      code: codeOf(setup, activity.wbsId)?.code ?? '',
      marks: marksOf(card, look, t),
      crew: promise.crewSize,
      owner: owner?.displayName ?? '',
      initials: owner ? (tags.get(owner.userId) ?? initialsOf(owner.displayName)) : '',
      stripe: company?.colour ?? null,
      faded: movedOn,
    };
  }

  const known = new WeakMap<Activity, { continues?: boolean; face: CardFace }>();
  return (card) => {
    const { activity, continues } = card;
    const before = known.get(activity);
    if (before && before.continues === continues) return before.face;
    const face = faceOf(card);
    known.set(activity, { continues, face });
    return face;
  };
}
