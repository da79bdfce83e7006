import type { TFunction } from 'i18next';

import { choose, confirm, type IconName } from '@/components/ui';
import { type LeaveChoice } from '@/models/moves/leaving';
import { ownerCandidates } from '@/models/moves/relocation';
import { companyOf } from '@/models/plan/setup';
import type { Setup } from '@/models/types';

export function askOwner(t: TFunction, setup: Setup, title: string, companyId: string): Promise<string | null> {
  return choose({
    title: t('activity.problem.owner_required'),
    message: t('activity.owner.question', { title }),
    options: ownerCandidates(setup, companyId).map((member) => ({
      value: member.userId,
      label: member.displayName,
      detail: [t(`common.role.${member.role}`), companyOf(setup, member.companyId)?.name].filter(Boolean).join(' · '),
      icon: 'person-circle-outline',
    })),
  });
}

const LEAVE_ICONS: Record<LeaveChoice, IconName> = {
  continue: 'copy-outline',
  missed: 'close-circle-outline',
  withdrawn: 'remove-circle-outline',
};

export function askLeave(
  t: TFunction,
  choices: LeaveChoice[],
  promised: { title: string; week: string },
): Promise<LeaveChoice | null> {
  return choose({
    title: t('activity.leave.title'),
    message: t('activity.leave.message', promised),
    options: choices.map((value) => ({
      value,
      label: t(`activity.leave.${value}`),
      detail: t(`activity.leave.${value}Detail`),
      icon: LEAVE_ICONS[value],
    })),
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
