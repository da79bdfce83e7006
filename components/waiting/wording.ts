import type { TFunction } from 'i18next';

import { joinParts } from '@/models/text';
import type { Wording } from '@/hooks/useWording';
import { companyOf, constraintOf, locationPath } from '@/models/plan/setup';
import type { Activity, Constraint, Day, Reason, Setup } from '@/models/types';
import type { ConstraintRow } from '@/models/waiting/constraints';
import { clearerOf, isLate } from '@/models/waiting/log';

const NAMES_SHOWN = 3;

/** The first few, and how many more there are. */
export function someNames(t: TFunction, all: readonly string[]): string {
  const names = all.slice(0, NAMES_SHOWN).join(', ');
  return all.length > NAMES_SHOWN ? t('waiting.andMore', { names, count: all.length - NAMES_SHOWN }) : names;
}

/** `Information/design · Architect` */
export const kindAndClearer = ({ t, setup }: Wording, constraint: Constraint): string =>
  joinParts([t(`common.reason.${constraint.category}`), clearerOf(constraint, setup)?.name]);

/** `Needed by Wed 27 Jan`, `Was needed by…` or `Cleared…` */
export function dueText({ t, format }: Wording, row: ConstraintRow, today: Day): string {
  const { clearedOn } = row.constraint;
  if (clearedOn) return t('waiting.due.cleared', { day: format.day(clearedOn) });
  if (!row.neededBy) return t('waiting.due.none');
  return t(isLate(row, today) ? 'waiting.due.late' : 'waiting.due.by', { day: format.day(row.neededBy) });
}

/** `Concrete · Level 2 · 18–22 Jan` */
export const taskDetail = ({ format, setup }: Wording, { companyId, locationId, days }: Activity): string =>
  joinParts([
    companyOf(setup, companyId)?.name,
    locationPath(setup, locationId),
    days.length > 0 && format.range(days[0], days[days.length - 1]),
  ]);

/** `Materials · Switchgear delivery · Volt Electric` */
export const reasonText = (
  t: TFunction,
  setup: Setup,
  { category, constraintId, companyId }: Omit<Reason, 'note'>,
): string =>
  joinParts([
    t(`common.reason.${category}`),
    constraintOf(setup, constraintId)?.name,
    companyOf(setup, companyId)?.name,
  ]);
