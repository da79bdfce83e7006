import type { TFunction } from 'i18next';

import { standingLook } from '@/components/activity/standingLook';
import type { IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Grouping } from '@/models/board/lanes';
import { lineCount } from '@/models/board/textFit';
import type { Commitment } from '@/models/ppc/promises';
import { codeOf, companyOf, locationPath, memberOf } from '@/models/plan/setup';
import { initialsOf } from '@/models/text';
import type { Activity, Day, Setup, Week } from '@/models/types';

import { CARD, DETAIL, TITLE, widthOf } from './metrics';

interface Look {
  fill: string;
  mark: string;
  icon: IconName | null;
}

/** All that a card shows. It keeps its identity while its activity is unchanged, which spares the card a redraw. */
export interface CardFace extends Look {
  id: string;
  title: string;
  status: string;
  place: string;
  code: string;
  /** The reason for a miss, or where the work has gone. */
  note: string;
  owner: string;
  initials: string;
  /** The company's colour, where no lane shows it. */
  stripe: string | null;
  faded: boolean;
}

function baseFace(activity: Activity, ownerId: string | null, setup: Setup) {
  const owner = memberOf(setup, ownerId)?.displayName ?? '';
  return {
    id: activity.id,
    title: activity.title.replace(/\s+/g, ' '),
    place: locationPath(setup, activity.locationId),
    code: codeOf(setup, activity.wbsId)?.code ?? '',
    owner,
    initials: initialsOf(owner),
  };
}

export const joinParts = (parts: readonly (string | false | null | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);

function noteOf({ activity, promise, standing, movedOn }: Commitment, t: TFunction): string {
  const { committedWeek } = activity;
  return joinParts([
    promise.reason && t(`common.reason.${promise.reason.category}`),
    standing === 'withdrawn' && t('board.card.withdrawn'),
    movedOn &&
      (committedWeek ? t('board.card.movedTo', { week: committedWeek.slice(5) }) : t('board.card.movedToBacklog')),
  ]);
}

export type FaceOf = (commitment: Commitment) => CardFace;

function onceEach<Item>(
  activityOf: (item: Item) => Activity,
  make: (item: Item) => CardFace,
): (item: Item) => CardFace {
  const known = new WeakMap<Activity, CardFace>();
  return (item) => {
    const face = known.get(activityOf(item)) ?? make(item);
    known.set(activityOf(item), face);
    return face;
  };
}

/** The faces hold for this week and day only, since a promise's standing depends on both. */
interface FaceScope {
  setup: Setup;
  grouping: Grouping;
  week: Week;
  today: Day;
}

export function weekFaces({ setup, grouping, today }: FaceScope, t: TFunction): FaceOf {
  return onceEach(
    ({ activity }: Commitment) => activity,
    (commitment) => {
      const { activity, promise, movedOn } = commitment;
      const { label, warning, ...look } = standingLook(t, commitment, today);
      const base = baseFace(activity, promise.ownerId, setup);
      const company = grouping === 'location' ? companyOf(setup, promise.companyId) : undefined;
      return {
        ...base,
        ...look,
        status: label,
        place: joinParts([company?.name, base.place]),
        note: joinParts([warning, noteOf(commitment, t)]),
        stripe: company?.colour ?? null,
        faded: movedOn,
      };
    },
  );
}

function backlogFace(activity: Activity, setup: Setup, status: string): CardFace {
  const base = baseFace(activity, activity.ownerId, setup);
  const company = companyOf(setup, activity.companyId);
  return {
    ...base,
    fill: colors.surface,
    mark: colors.textSecondary,
    icon: null,
    status,
    code: joinParts([base.code, company?.name]),
    note: '',
    stripe: company?.colour ?? null,
    faded: false,
  };
}

export const backlogFaces = (setup: Setup, t: TFunction): ((activity: Activity) => CardFace) =>
  onceEach(
    (activity) => activity,
    (activity: Activity) => backlogFace(activity, setup, t('common.status.backlog')),
  );

/** How many lines each text gets. A note with none shares the last line with the code. */
export interface CardFit {
  title: number;
  place: number;
  note: number;
  code: number;
  height: number;
}

const fits = new WeakMap<CardFace, { width: number; fontScale: number; fit: CardFit }>();

export function fitOf(face: CardFace, width: number, fontScale: number): CardFit {
  const known = fits.get(face);
  if (known?.width === width && known.fontScale === fontScale) return known.fit;
  const border = face.faded || !face.icon ? 1 : 0;
  const inner = (width - 2 * CARD.padX - (face.stripe ? CARD.stripe : 0) - 2 * border) / fontScale;
  const footer = inner - CARD.pending - (face.initials ? CARD.initials : 0);
  const shares = !face.note || widthOf.note(`${face.code}  ${face.note}`) <= footer;
  const title = lineCount(face.title, widthOf.title, inner - (face.icon ? CARD.icon : 0));
  const place = lineCount(face.place, widthOf.detail, inner);
  const note = shares ? 0 : lineCount(face.note, widthOf.note, inner);
  const code = lineCount(face.code, widthOf.detail, footer);
  const text = title * TITLE.lineHeight + (place + note + code - 1) * DETAIL.lineHeight + CARD.footer;
  const fit = { title, place, note, code, height: Math.ceil(text * fontScale) + 2 * (CARD.padY + border) };
  fits.set(face, { width, fontScale, fit });
  return fit;
}
