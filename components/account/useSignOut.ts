import { confirm, hideToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import { askForLink } from '@/services/platform/links';
import type { Workspace } from '@/services/sync/contracts';

/** With one bar of signal a sync could take minutes. What it has not sent by then is kept all the same. */
const LAST_SYNC_MS = 5_000;
/** With nothing to send, the only question is whether signing in again would work. */
const ASKING_MS = 2_000;

const endsWithin = (ms: number, task: Promise<unknown>): Promise<boolean> =>
  Promise.race([task.then(() => true), new Promise<boolean>((resolve) => setTimeout(resolve, ms, false))]);

const countIn = ({ state }: Workspace, what: 'pending' | 'needsAttention'): number =>
  state.getState().projects.reduce((sum, project) => sum + project[what], 0);

/** Tries a last sync, warns of what is still unsent, and signs out. Resolves to false if the user stays. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { session, workspace } = useAccount();

  return async function signOut() {
    await workspace.readQueues();
    const sending = countIn(workspace, 'pending') > 0;
    if (sending) showToast({ message: t('account.signOut.sending') });
    const answered = await (sending
      ? endsWithin(LAST_SYNC_MS, workspace.syncAll())
      : endsWithin(ASKING_MS, workspace.refreshList()));
    hideToast();
    const pending = countIn(workspace, 'pending');
    const refused = countIn(workspace, 'needsAttention');
    const count = pending + refused;
    const offline = workspace.state.getState().offline || !answered;
    if (count > 0 || offline) {
      const agreed = await confirm({
        title: count > 0 ? t('account.signOut.unsent', { count }) : t('account.signOut.offline'),
        message: [
          pending > 0 && t('account.signOut.kept', { count: pending }),
          refused > 0 && t('sync.queue.refusedAtSignOut', { count: refused }),
          offline && t('account.signOut.needsSignal'),
        ]
          .filter(Boolean)
          .join('\n\n'),
        confirmLabel: t('account.signOut.anyway'),
        cancelLabel: t('account.signOut.stay'),
      });
      if (!agreed) return false;
    }

    // The next user must not land on this one's page.
    askForLink('/app/');
    try {
      await session.signOut();
    } catch {
      showToast({ message: t('account.signOut.failed'), action: { label: t('common.retry'), onPress: signOut } });
      return false;
    }
    await workspace.forgetSnapshots();
    return true;
  };
}
