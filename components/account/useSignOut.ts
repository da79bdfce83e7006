import { confirm, hideToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import { askForLink } from '@/services/platform/links';
import type { Workspace } from '@/services/sync/contracts';

/** With one bar of signal a sync could take minutes. What it has not sent by then is kept all the same. */
const LAST_SYNC_MS = 5_000;

const countIn = ({ state }: Workspace, what: 'pending' | 'needsAttention'): number =>
  state.getState().projects.reduce((sum, project) => sum + project[what], 0);

/** Tries a last sync, warns of what is still unsent, and signs out. Resolves to false if the user stays. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { session, workspace } = useAccount();

  return async function signOut() {
    if (countIn(workspace, 'pending') > 0) {
      showToast({ message: t('account.signOut.sending') });
      await Promise.race([workspace.syncAll(), new Promise((resolve) => setTimeout(resolve, LAST_SYNC_MS))]);
    }
    hideToast();
    const pending = countIn(workspace, 'pending');
    const refused = countIn(workspace, 'needsAttention');
    const count = pending + refused;
    const offline = workspace.state.getState().offline;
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
