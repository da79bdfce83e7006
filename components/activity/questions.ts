import type { TFunction } from 'i18next';

import { type Choice, choose, confirm, type IconName } from '@/components/ui';
import { someNames } from '@/components/waiting/wording';
import type { LeaveChoice, MoveContext, OwnerAnswer } from '@/models/moves/moveTypes';
import { defaultOwnerId, ownersFor } from '@/models/plan/owners';
import { canEditWorkOf } from '@/models/plan/rights';
import { companyOf, memberOf } from '@/models/plan/setup';
import type { Activity, Setup } from '@/models/types';
import { openConstraintsOf } from '@/models/waiting/constraints';

/** Offers only those who can mark all of the work, and for several companies each one's own foreman first. */
export function askOwner(
  t: TFunction,
  { plan: { setup }, me }: MoveContext,
  about: readonly Activity[],
  title: string,
): Promise<OwnerAnswer | null> {
  const companyIds = [...new Set(about.map(({ companyId }) => companyId))];
  const options = ownersFor(setup, companyIds[0])
    .filter((member) => companyIds.every((companyId) => canEditWorkOf(setup, member, companyId)))
    .map((member): Choice<OwnerAnswer> => ({
      value: { ownerId: member.userId },
      label: member.displayName,
      detail: [t(`common.role.${member.role}`), companyOf(setup, member.companyId)?.name].filter(Boolean).join(' · '),
      icon: 'person-circle-outline',
    }));
  const foremanIds = companyIds.map((id) => defaultOwnerId(setup, id, me.userId)).filter((id) => id !== me.userId);
  if (companyIds.length > 1 && foremanIds.length > 0) {
    const names = foremanIds.map((id) => memberOf(setup, id)?.displayName).join(', ');
    options.unshift({
      value: 'foremen',
      label: t('moves.owner.foremen'),
      detail: foremanIds.length < companyIds.length ? t('moves.owner.orYou', { names }) : names,
      icon: 'people-outline',
    });
  }
  const message =
    about.length === 1
      ? t('activity.owner.question', { title: about[0].title })
      : t('moves.owner.question', { count: about.length });
  return choose({ title, message, options });
}

const LEAVE_ICONS: Record<LeaveChoice, IconName> = {
  continue: 'arrow-forward-outline',
  missed: 'close-circle-outline',
  withdrawn: 'remove-circle-outline',
};

export function askLeave(
  t: TFunction,
  choices: LeaveChoice[],
  about: readonly Activity[],
  week: string,
): Promise<LeaveChoice | null> {
  const count = about.length;
  return choose({
    title: count === 1 ? t('activity.leave.title') : t('moves.leave.title'),
    message:
      count === 1
        ? t('activity.leave.message', { title: about[0].title, week })
        : t('moves.leave.message', { count, week }),
    options: choices.map((value) => ({
      value,
      label: t(`activity.leave.${value}`),
      detail: t(`activity.leave.${value}Detail`),
      icon: LEAVE_ICONS[value],
    })),
  });
}

/** Before a finished task is planned again, since one job would then be complete twice. */
export function askAgain(t: TFunction, about: readonly Activity[], toBacklog: boolean): Promise<boolean> {
  return confirm({
    title: t('moves.again.title'),
    message: t('moves.again.message', { count: about.length, title: about[0].title }),
    confirmLabel: t(toBacklog ? 'activity.place.moveToBacklog' : 'moves.again.confirm'),
  });
}

/** Before work is promised that waits for a constraint. */
export function askWaiting(t: TFunction, about: readonly Activity[], setup: Setup): Promise<boolean> {
  const constraints = new Set(about.flatMap((activity) => openConstraintsOf(activity, setup)));
  const names = someNames(
    t,
    [...constraints].map(({ name }) => `“${name}”`),
  );
  return confirm({
    title: t('waiting.promise.title'),
    message: t('waiting.promise.message', { count: about.length, title: about[0].title, names }),
    confirmLabel: t('waiting.promise.confirm'),
  });
}

export function askDiscard(t: TFunction): Promise<boolean> {
  return confirm({
    title: t('activity.discard.title'),
    confirmLabel: t('activity.discard.confirm'),
    cancelLabel: t('activity.discard.keep'),
    destructive: true,
  });
}
