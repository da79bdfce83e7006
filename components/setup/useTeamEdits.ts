import { StackActions, useNavigation } from '@react-navigation/native';

import { confirm, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useOpenProject, usePlan } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Invite } from '@/models/schemas/invites';
import type { Member } from '@/models/types';
import * as calls from '@/services/api/calls';
import { ApiError } from '@/services/api/types';

import { useHandOverText } from './useHandOverText';

/** All of these need a connection, and reject with an `ApiError` without one. */
export interface TeamEdits {
  invite(invite: calls.NewInvite, requestId: string): Promise<Invite>;
  assign(member: Member, assignment: calls.Assignment): Promise<void>;
  /** False when the user cancelled. With oneself, it leaves the project. */
  remove(member: Member): Promise<boolean>;
  deleteProject(): Promise<void>;
}

export function useTeamEdits(): TeamEdits {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, workspace } = useAccount();
  const { sync, userId } = useOpenProject();
  const project = usePlan((plan) => plan.setup.project.name);
  const handOverText = useHandOverText();

  /** The server must know a company or a foreman before it is given to anyone. */
  async function catchUp(): Promise<void> {
    if (!(await sync.sync()) && sync.state.getState().pause === 'offline') throw new ApiError('unreachable');
  }

  async function exitProject(message: string): Promise<void> {
    await workspace.refreshList();
    navigation.dispatch(StackActions.popTo('Projects'));
    showToast({ message });
  }

  async function agreeToRemove({ userId: id, displayName: name }: Member): Promise<boolean> {
    // A former member's changes are refused, so they all have to arrive first.
    if (id === userId && sync.state.getState().queue.length > 0) {
      showToast({ message: t('setup.leave.unsent') });
      return false;
    }
    const [title, message, confirmLabel] =
      id === userId
        ? [t('setup.leave.title', { project }), t('setup.leave.message'), t('setup.leave.action')]
        : [t('setup.team.removeTitle', { name }), t('setup.team.removeMessage'), t('setup.team.remove')];
    const handOver = handOverText(id, { deleted: true });
    return confirm({ title, message: `${handOver} ${message}`.trim(), confirmLabel, destructive: true });
  }

  return {
    async invite(invite, requestId) {
      await catchUp();
      return calls.createInvite(api, sync.id, { ...invite, requestId });
    },

    async assign(member, assignment) {
      await catchUp();
      await calls.updateMember(api, sync.id, member.userId, assignment);
      await Promise.all([sync.sync(), workspace.refreshList()]);
    },

    async remove(member) {
      await catchUp();
      // After a lost reply, the user may find that they have left already.
      if (sync.state.getState().pause !== 'removed' && !(await agreeToRemove(member))) return false;
      await calls.removeMember(api, sync.id, member.userId);
      if (member.userId === userId) {
        await exitProject(t('setup.leave.done', { project }));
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
      await exitProject(t('setup.delete.done', { project }));
    },
  };
}
