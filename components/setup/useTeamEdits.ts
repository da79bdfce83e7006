import { StackActions, useNavigation } from '@react-navigation/native';

import { choose, confirm, showToast } from '@/components/ui';
import { canEditWorkOf } from '@/models/plan/rights';
import { memberOf } from '@/models/plan/setup';
import { handOver, openCommitmentsOf, successorsFor } from '@/models/plan/team';
import type { Activity, Invite, Member } from '@/models/types';
import * as calls from '@/services/api/calls';
import { ApiError } from '@/services/api/types';
import type { Plan } from '@/services/sync/types';

import { useAccount } from '@/hooks/useAccount';
import { useActivityActions } from '../activity/useActivityActions';
import { useOpenProject } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

/** All of these need a connection, and reject with an `ApiError` without one. */
export interface TeamEdits {
  invite(assignment: calls.Assignment): Promise<Invite>;
  assign(member: Member, assignment: calls.Assignment): Promise<void>;
  /** Asks who takes their open commitments. False when the user cancelled. With oneself, it leaves the project. */
  remove(member: Member): Promise<boolean>;
  deleteProject(): Promise<void>;
}

export function useTeamEdits(): TeamEdits {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, workspace } = useAccount();
  const { sync, userId } = useOpenProject();
  const { save } = useActivityActions();

  const plan = (): Plan => sync.state.getState().plan as Plan;
  const projectName = (): string => plan().setup.project.name;

  /** The server must know a company before it is given to anyone, and this device must know everyone's commitments. */
  async function catchUp(): Promise<void> {
    if (!(await sync.sync()) && sync.state.getState().pause === 'offline') throw new ApiError('unreachable');
  }

  async function exitProject(message: string): Promise<void> {
    await workspace.refreshList();
    navigation.dispatch(StackActions.popTo('Projects'));
    showToast({ message });
  }

  /** Only those that this user may edit; the rest stay with the former member, for a planner to give away. */
  function commitmentsToHandOver(member: Member): Activity[] {
    const { setup } = plan();
    if (!setup.project.subscribed) return [];
    return openCommitmentsOf(plan().all(), member.userId, sync.state.getState().thisWeek).filter(({ companyId }) =>
      canEditWorkOf(setup, memberOf(setup, userId), companyId),
    );
  }

  async function agreeToRemove(member: Member): Promise<boolean> {
    const name = member.displayName;
    const commitments = commitmentsToHandOver(member);
    const count = commitments.length;
    const options = successorsFor(plan().setup, commitments, member.userId).map((value) => ({
      value,
      label: value.displayName,
      detail: t(`common.role.${value.role}`),
      icon: 'person-circle-outline' as const,
    }));
    const heir = count > 0 ? await choose({ title: t('setup.team.whoTakes', { count, name }), options }) : undefined;
    if (heir === null) return false;

    const [title, message, confirmLabel] =
      member.userId === userId
        ? [t('setup.leave.title', { project: projectName() }), t('setup.leave.message'), t('setup.leave.action')]
        : [t('setup.team.removeTitle', { name }), t('setup.team.removeMessage'), t('setup.team.remove')];
    const handOverNote = heir ? `${t('setup.team.handOver', { count, heir: heir.displayName })} ` : '';
    if (!(await confirm({ title, message: handOverNote + message, confirmLabel, destructive: true }))) return false;
    // Read again: some may have been marked while the questions were open.
    return !heir || save(handOver(commitmentsToHandOver(member), heir.userId));
  }

  return {
    async invite(assignment) {
      await catchUp();
      return calls.createInvite(api, sync.id, assignment);
    },

    async assign(member, assignment) {
      await catchUp();
      await calls.updateMember(api, sync.id, member.userId, assignment);
      await Promise.all([sync.sync(), workspace.refreshList()]);
    },

    async remove(member) {
      const leaving = member.userId === userId;
      // A former member's changes are refused, so they all have to arrive first.
      const wouldStrandChanges = (): boolean => {
        const strands = leaving && sync.state.getState().queue.length > 0;
        if (strands) showToast({ message: t('setup.leave.unsent') });
        return strands;
      };
      await catchUp();
      if (wouldStrandChanges() || !(await agreeToRemove(member))) return false;
      await catchUp();
      if (wouldStrandChanges()) return false;

      await calls.removeMember(api, sync.id, member.userId);
      if (leaving) {
        await exitProject(t('setup.leave.done', { project: projectName() }));
      } else {
        await sync.sync();
        showToast({ message: t('setup.team.removed', { name: member.displayName }) });
      }
      return true;
    },

    async deleteProject() {
      // Changes still queued would otherwise wait on this device for a project that is gone.
      await catchUp();
      await calls.deleteProject(api, sync.id);
      await exitProject(t('setup.delete.done', { project: projectName() }));
    },
  };
}
