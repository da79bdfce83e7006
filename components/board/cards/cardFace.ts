import { joinParts, initialsOf } from '@/models/text';
import type { TFunction } from 'i18next';

import { standingLook, type StandingLook } from '@/components/activity/standingLook';
import { colors, statusLook } from '@/constants/theme';
import type { Format } from '@/hooks/useFormat';
import type { Bar, ColumnSpan, Grouping, Part } from '@/models/board/bars';
import { ownerTags } from '@/models/board/ownerTags';
import { runsOfDays } from '@/models/plan/days';
import { peopleOf } from '@/models/plan/owners';
import { codeOf, companyOf, locationPath, memberOf } from '@/models/plan/setup';
import { remembered } from '@/models/remembered';
import type { Day, Setup } from '@/models/types';

import { type MarkLook, markLook } from './markLook';
import { BAR, CARD } from '../metrics';

/** A stretch of a bar: a promise's fill, an outline, or days on which the task is not worked. */
export interface Stretch extends ColumnSpan {
  fill: string | 'outline' | 'gap';
}

/**
 * All that a card shows. It keeps its identity while its bar is unchanged, which spares the card a redraw. Every bar is
 * measured and few are drawn, so what only drawing needs is a function.
 */
export interface CardFace extends Omit<StandingLook, 'warning'> {
  bar: Bar;
  title: string;
  /** What its lane does not say: the location, or else the company. */
  context: string;
  code: string;
  note: MarkLook | null;
  crew: number | null;
  initials: string;
  /** The company's colour, where no lane shows it. */
  stripe: { colour: string; width: number } | null;
  padX: number;
  faded: boolean;
  /** None of it is promised. */
  isOutline: boolean;
  /** It is overdue, or it waits for something. */
  warning: boolean;
  stretches(): Stretch[];
  /** All of this in words, for a screen reader. */
  spoken(): string;
}

/** A viewer owns nothing, and so makes nobody's initials longer. */
function tagsIn(setup: Setup): Map<string, string> {
  const owners = peopleOf(setup).filter(({ role }) => role !== 'viewer');
  return ownerTags(owners.map(({ userId, displayName }) => ({ id: userId, name: displayName })));
}

function stretchesOf({ parts }: Bar, fillOf: (part: Part) => string): Stretch[] {
  const stretches: Stretch[] = [];
  for (const part of parts) {
    const fill = part.card ? fillOf(part) : 'outline';
    for (const column of part.columns) {
      const before = stretches.at(-1);
      if (before?.fill === fill && before.last === column - 1) {
        before.last = column;
      } else {
        if (before && before.last < column - 1)
          stretches.push({ first: before.last + 1, last: column - 1, fill: 'gap' });
        stretches.push({ first: column, last: column, fill });
      }
    }
  }
  return stretches;
}

export type FaceOf = (bar: Bar) => CardFace;

/** The faces hold for this day only, since a promise's look depends on it. */
interface FaceScope {
  setup: Setup;
  grouping: Grouping;
  today: Day;
  isLookahead: boolean;
}

export function boardFaces({ setup, grouping, today, isLookahead }: FaceScope, t: TFunction, format: Format): FaceOf {
  const tags = tagsIn(setup);
  const sizes = isLookahead ? BAR : CARD;
  const outline = { ...statusLook.backlog, icon: 'ellipse-outline', label: t('board.card.outline') } as const;
  const lookOf = ({ card }: Part): StandingLook => (card ? standingLook(t, card, today) : outline);
  const dayName = (day: Day): string => format.day(day, isLookahead ? 'EEE d MMM' : 'EEE d');
  const crewTexts = remembered<string>();
  const paths = remembered<string>();
  const when = ({ days }: Part): string[] =>
    runsOfDays(days).map((run) => joinParts([dayName(run[0]), run.length > 1 && dayName(run[run.length - 1])], ' – '));

  function faceOf(bar: Bar): CardFace {
    const { activity, parts, lead, mark } = bar;
    const owner = memberOf(setup, (lead.card?.promise ?? activity).ownerId ?? '');
    const company = grouping === 'location' ? companyOf(setup, lead.companyId) : undefined;
    const location = paths(lead.locationId, () => locationPath(setup, lead.locationId));
    const title = activity.title.replace(/\s+/g, ' ');
    const code = codeOf(setup, activity.wbsId)?.code ?? '';
    const note = mark && markLook(mark, t);
    const crew = lead.crewSize;
    const spoken = (): string => {
      const [label, ...days] = parts.flatMap((part) => [lookOf(part).label, ...when(part)]);
      const people = crew !== null && crewTexts(String(crew), () => t('board.crew', { count: crew }));
      const place = joinParts([company?.name, location]);
      return joinParts(
        [
          title,
          label,
          note?.text !== label && (note?.waiting?.() ?? note?.text),
          ...days,
          place,
          code,
          people,
          owner?.displayName,
        ],
        ', ',
      );
    };
    const look = lookOf(lead);
    return {
      bar,
      title,
      code,
      note,
      crew,
      spoken,
      fill: look.fill,
      icon: look.icon,
      label: look.label,
      mark: note?.waiting ? colors.danger : look.mark,
      warning: Boolean(note?.waiting ?? look.warning),
      context: company?.name ?? location,
      initials: owner ? (tags.get(owner.userId) ?? initialsOf(owner.displayName)) : '',
      stripe: company ? { colour: company.colour, width: sizes.stripe } : null,
      padX: sizes.padX,
      faded: Boolean(lead.card?.movedOn),
      isOutline: parts.every(({ card }) => !card),
      stretches: () => stretchesOf(bar, (part) => lookOf(part).fill),
    };
  }

  const known = new WeakMap<Bar, CardFace>();
  return (bar) => {
    let face = known.get(bar);
    if (!face) known.set(bar, (face = faceOf(bar)));
    return face;
  };
}
