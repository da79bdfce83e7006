import { StackActions, useNavigation } from '@react-navigation/native';

import { confirm, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useOpenProject, usePlan } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Invite } from '@/models/schemas/invites';
import type { Foreman, Member } from '@/models/types';
import * as calls from '@/services/api/calls';
import { ApiError } from '@/services/api/types';

import { useHandOverText } from './useHandOverText';

/** All of these need a connection, and reject with an `ApiError` without one. */
export interface TeamEdits {
  invite(invite: calls.NewInvite, requestId: string): Promise<Invite>;
  assign(member: Member, edit: calls.MemberEdit): Promise<void>;
  /** Asks first. */
  giveNameBack(holder: Member, foreman: Foreman): Promise<void>;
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

  async function agreeToRemove({ userId: id, displayName: name, role }: Member): Promise<boolean> {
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
    const invites = role === 'planner' && id !== userId ? t('setup.team.invitesEnd') : '';
    return confirm({ title, message: `${handOver} ${message} ${invites}`.trim(), confirmLabel, destructive: true });
  }

  return {
    async invite(invite, requestId) {
      await catchUp();
      return calls.createInvite(api, sync.id, { ...invite, requestId });
    },

    async assign(member, edit) {
      await catchUp();
      await calls.updateMember(api, sync.id, member.userId, edit);
      await Promise.all([sync.sync(), workspace.refreshList()]);
    },

    async giveNameBack(holder, { id, name }) {
      const agreed = await confirm({
        title: t('setup.foremen.giveBackTitle', { name }),
        message: t('setup.foremen.giveBackMessage', { name, holder: holder.displayName }),
        confirmLabel: t('setup.foremen.giveBack'),
      });
      if (!agreed) return;
      await calls.giveNameBack(api, holder, id);
      await sync.sync();
      showToast({ message: t('setup.foremen.givenBack', { name }) });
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
      await calls.deleteProject(api, sync.id);
      await sync.forget();
      await exitProject(t('setup.delete.done', { project }));
    },
  };
}
