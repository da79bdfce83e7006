import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, confirm, Icon, Row, Sheet, showToast, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf, memberOf } from '@/models/plan/setup';
import type { Invite } from '@/models/schemas/invites';
import { joinPath } from '@/services/api/addresses';
import { cancelInvite } from '@/services/api/calls';
import { hasCode } from '@/services/api/transport';
import { LINK_GOES_TO, shareLink } from '@/services/platform/shareLink';

const spoken = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

function useInviteWords(): (invite: Invite) => { seat: string; validity: string; maker: string | undefined } {
  const { t } = useTranslation();
  const format = useFormat();
  const setup = useSetup();
  return ({ role, companyId, foremanId, createdBy, expiresAt }) => ({
    seat: [memberOf(setup, foremanId)?.displayName, t(`common.role.${role}`), companyOf(setup, companyId)?.name]
      .filter(Boolean)
      .join(' · '),
    validity: t('setup.invite.validity', { until: format.instant(Date.parse(expiresAt)) }),
    maker: memberOf(setup, createdBy)?.displayName,
  });
}

export function InviteList({ invites, onChange }: { invites: Invite[]; onChange: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const wordsOf = useInviteWords();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = invites.find(({ id }) => id === openId);
  if (invites.length === 0) return null;

  return (
    <View role="group" aria-label={t('setup.invite.list')}>
      <Text variant="small" bold secondary>
        {t('setup.invite.list')}
      </Text>
      {invites.map((invite) => {
        const { seat, validity, maker } = wordsOf(invite);
        return (
          <Row
            key={invite.id}
            icon="mail-outline"
            label={seat}
            detail={`${invite.code ? spoken(invite.code) : t('setup.invite.madeBy', { name: maker })}\n${validity}`}
            trailing={<Icon name="chevron-forward-outline" color={colors.textMuted} />}
            onPress={() => setOpenId(invite.id)}
          />
        );
      })}
      {open && <InviteSheet invite={open} onChange={onChange} onClose={() => setOpenId(null)} />}
    </View>
  );
}

interface Props {
  invite: Invite;
  onChange: () => void;
  onClose: () => void;
}

/** An invite's code to read aloud, and its link, which also carries the server's address. */
export function InviteSheet({ invite, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api, server } = useAccount();
  const project = useSetup().project.name;
  const call = useServerCall();
  const { seat, validity, maker } = useInviteWords()(invite);
  const { code } = invite;

  const share = (code: string): Promise<void> =>
    shareLink(server + joinPath(code), t('setup.invite.message', { project, code: spoken(code) })).then(
      () => void (LINK_GOES_TO === 'clipboard' && showToast({ message: t('setup.invite.copied') })),
      () => showToast({ message: t('setup.invite.shareFailed') }),
    );

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: t('setup.invite.cancelTitle'),
      message: t('setup.invite.cancelMessage'),
      confirmLabel: t('setup.invite.cancel'),
      cancelLabel: t('setup.invite.keep'),
      destructive: true,
    });
    if (!agreed) return;
    const outcome = await cancelInvite(api, invite).then(
      () => 'cancelled' as const,
      (error: unknown) => (hasCode(error, 'invite_invalid') ? ('usedMeanwhile' as const) : Promise.reject(error)),
    );
    onChange();
    onClose();
    showToast({ message: t(`setup.invite.${outcome}`) });
  }

  return (
    <Sheet
      title={t('setup.invite.title')}
      onClose={onClose}
      footer={
        code && (
          <Button
            icon={LINK_GOES_TO === 'clipboard' ? 'copy-outline' : 'share-outline'}
            label={t(`setup.invite.${LINK_GOES_TO}`)}
            onPress={() => share(code)}
          />
        )
      }
    >
      <View role="group" aria-label={t('setup.invite.code')} style={styles.slip}>
        <Text bold>{seat}</Text>
        {code && (
          <Text selectable variant="title" color={colors.badgeText} style={styles.code}>
            {spoken(code)}
          </Text>
        )}
        <Text selectable variant="small" secondary>
          {code ? server + joinPath(code) : t('setup.invite.codeIsTheirs', { name: maker })}
        </Text>
        <Text variant="small" secondary>
          {validity}
        </Text>
      </View>
      {call.failure && <Banner tone="danger" message={call.failure} />}
      <Button variant="danger" label={t('setup.invite.cancel')} busy={call.busy} onPress={() => call.run(cancel)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slip: { gap: space.sm, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.badge },
  code: { letterSpacing: 3 },
});
