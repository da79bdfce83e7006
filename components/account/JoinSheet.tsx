import { type ReactElement, useState } from 'react';

import { Button, confirm, Sheet, TextField } from '@/components/ui';
import { CAN_CHANGE_SERVER } from '@/config/server';
import { useAccount } from '@/hooks/useAccount';
import { changeServer } from '@/hooks/useDevice';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Offer } from '@/models/schemas/invites';
import { findInviteLink, joinPath } from '@/services/api/addresses';
import { previewInvite } from '@/services/api/calls';
import { askForLink } from '@/services/platform/links';

import { OfferCard } from './OfferCard';
import { useSignOut } from './useSignOut';

/** Takes an invite code, or a whole invite link, and shows what it would do before it is spent. */
export function JoinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  const { run, busy, failure } = useServerCall();
  const [typed, setTyped] = useState('');
  const [missing, setMissing] = useState(false);
  const [found, setFound] = useState<{ code: string; offer: Offer } | null>(null);

  async function moveTo(server: string, code: string): Promise<void> {
    const agreed = await confirm({
      title: t('account.join.otherServer'),
      message: t('account.join.otherServerDetail', { server }),
      confirmLabel: t('account.join.changeServer'),
    });
    if (!agreed || !(await signOut())) return;
    askForLink(joinPath(code));
    await changeServer(server);
  }

  function submit(): void {
    const { code, server } = findInviteLink(typed) ?? { code: typed.trim(), server: null };
    setMissing(!code);
    if (!code) return;
    void run(async () => {
      if (CAN_CHANGE_SERVER && server && server !== account.server) return moveTo(server, code);
      setFound({ code, offer: await previewInvite(account.api, code) });
    });
  }

  if (found) {
    return (
      <Sheet title={t('account.join.title')} onClose={onClose}>
        <OfferCard {...found} onJoined={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('account.join.title')}
      onClose={onClose}
      footer={<Button label={t('account.join.look')} busy={busy} onPress={submit} />}
    >
      <TextField
        autoFocus
        keepFocus
        label={t('account.join.code')}
        hint={t('account.join.hint')}
        error={missing ? t('account.join.missing') : (failure ?? undefined)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
