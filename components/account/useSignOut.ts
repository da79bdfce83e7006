import { confirm, hideToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import { askForLink } from '@/services/platform/links';
import type { Workspace } from '@/services/sync/contracts';

/** With one bar of signal a sync could take minutes. What it has not sent by then is kept all the same. */
const LAST_SYNC_MS = 5_000;

const unsentIn = ({ state }: Workspace): number =>
  state.getState().projects.reduce((sum, project) => sum + project.pending + project.needsAttention, 0);

/** Tries a last sync, warns of what is still unsent, and signs out. Resolves to false if the user stays. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { session, workspace } = useAccount();

  return async function signOut() {
    if (unsentIn(workspace) > 0) {
      showToast({ message: t('account.signOut.sending') });
      await Promise.race([workspace.syncAll(), new Promise((resolve) => setTimeout(resolve, LAST_SYNC_MS))]);
    }
    hideToast();
    const count = unsentIn(workspace);
    const offline = workspace.state.getState().offline;
    if (count > 0 || offline) {
      const agreed = await confirm({
        title: count > 0 ? t('account.signOut.unsent', { count }) : t('account.signOut.offline'),
        message: count > 0 ? t('account.signOut.kept', { count }) : t('account.signOut.needsSignal'),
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
