import type { TFunction } from 'i18next';

import { restText } from '@/components/activity/moveText';
import type { Format } from '@/hooks/useFormat';
import type { DropObstacle, Landing } from '@/models/board/landing';
import type { Moved } from '@/models/moves/moveTypes';
import { isFarFrom } from '@/models/moves/suggestions';
import { companyOf, locationPath } from '@/models/plan/setup';
import { promiseFor } from '@/models/plan/promises';
import type { Setup } from '@/models/types';

import { joinParts } from '@/models/text';

export function obstacleText(t: TFunction, obstacle: DropObstacle): string {
  switch (obstacle) {
    case 'otherCompany':
    case 'deletedLane':
    case 'counted':
    case 'partlyPromised':
      return t(`board.drop.${obstacle}`);
    default:
      return t(`moves.obstacle.${obstacle}`);
  }
}

function effectsOf(moved: Moved, setup: Setup, t: TFunction, format: Format): string {
  const { activity, after, week, promised, rest, missed } = moved;
  const [was, count] = [activity.days.length, after.days.length];
  const isNewPromise = week !== null && promiseFor(activity, week)?.left !== false;
  const effects = [
    week ? isNewPromise && t('board.drop.promises') : t('board.card.outline'),
    week && restText(t, format, rest),
    was > 0 && count !== was && t('moves.now.length', { count, was }),
    after.companyId !== activity.companyId &&
      t('moves.now.companyId', { name: companyOf(setup, after.companyId)?.name }),
    after.locationId !== activity.locationId &&
      t('moves.now.locationId', { name: locationPath(setup, after.locationId) }),
    week && isFarFrom(activity, promised[0]) && t('board.drop.far', { dates: format.days(activity.days) }),
    missed && t('moves.done.missed'),
  ];
  return joinParts(effects, '\n');
}

/** The new days or the refusal, and below that whatever else the drop does. */
export function landingText(
  { days, moved, obstacle }: Landing,
  setup: Setup,
  t: TFunction,
  format: Format,
): [string, string] {
  if (obstacle) return [obstacleText(t, obstacle), ''];
  const ends = [...new Set([days[0], days[days.length - 1]])].filter(Boolean).map((day) => format.day(day, 'EEE d'));
  const heading = joinParts([ends.join(' – '), t('board.add.days', { count: days.length })]);
  return [heading, moved ? effectsOf(moved, setup, t, format) : ''];
}
