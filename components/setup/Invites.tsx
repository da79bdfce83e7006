import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Sheet, showToast, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTeamEdits } from '@/components/setup/useTeamEdits';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf } from '@/models/plan/setup';
import type { Invite } from '@/models/types';
import { joinPath } from '@/services/api/addresses';
import { LINK_GOES_TO, shareLink } from '@/services/platform/shareLink';

import { useAssignmentFields } from './useAssignmentFields';

export function InviteSheet({
  onCreated,
  onClose,
}: {
  onCreated: (invite: Invite) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const team = useTeamEdits();
  const call = useServerCall();
  const { fields, take } = useAssignmentFields({ role: 'lastPlanner', companyId: null });

  async function create(): Promise<void> {
    const assignment = take();
    if (!assignment) return;
    onCreated(await team.invite(assignment));
    onClose();
  }

  return (
    <Sheet
      title={t('setup.invite.open')}
      onClose={onClose}
      footer={<Button label={t('setup.invite.create')} busy={call.busy} onPress={() => call.run(create)} />}
    >
      {fields}
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </Sheet>
  );
}

/** A new invite: its code to read aloud, and its link, which also carries the server's address. */
export function InviteSlip({ invite: { code, role, companyId, expiresAt } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const setup = useSetup();
  const link = useAccount().server + joinPath(code);
  const spokenCode = `${code.slice(0, 4)}-${code.slice(4)}`;

  const share = (): Promise<void> =>
    shareLink(link, t('setup.invite.message', { project: setup.project.name, code: spokenCode })).then(
      () => void (LINK_GOES_TO === 'clipboard' && showToast({ message: t('setup.invite.copied') })),
      () => showToast({ message: t('setup.invite.shareFailed') }),
    );

  return (
    <View role="group" aria-label={t('setup.invite.code')} style={styles.slip}>
      <Text variant="small" bold>
        {[t('setup.invite.code'), t(`common.role.${role}`), companyOf(setup, companyId)?.name]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text selectable variant="title" color={colors.badgeText} style={styles.code}>
        {spokenCode}
      </Text>
      <Text selectable variant="small" secondary>
        {link}
      </Text>
      <Text variant="small" secondary>
        {t('setup.invite.validity', { until: format.instant(Date.parse(expiresAt)) })}
      </Text>
      <Button
        icon={LINK_GOES_TO === 'clipboard' ? 'copy-outline' : 'share-outline'}
        label={t(`setup.invite.${LINK_GOES_TO}`)}
        onPress={share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slip: { gap: space.sm, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.badge },
  code: { letterSpacing: 3 },
});
