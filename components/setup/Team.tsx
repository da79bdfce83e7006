import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Sheet, showToast, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTeamEdits } from '@/components/setup/useTeamEdits';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf, live, memberOf } from '@/models/plan/setup';
import { initialsOf } from '@/models/text';
import type { Invite, Member } from '@/models/types';

import { EntryRow } from './EntryRow';
import { InviteSheet, InviteSlip } from './Invites';
import { useAssignmentFields } from './useAssignmentFields';

export function Team(): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const [openId, setOpenId] = useState<string | null>(null);
  const [inviting, setInviting] = useState(false);
  const [invites, setInvites] = useState<Invite[]>([]);
  const open = memberOf(setup, openId);

  function detailOf({ userId, role, companyId }: Member): string {
    const company = companyOf(setup, companyId);
    return [
      t(`common.role.${role}`),
      company?.deleted === false ? company.name : role === 'lastPlanner' && t('setup.team.noCompany'),
      userId === setup.project.ownerId && t('setup.team.owner'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card role="region" aria-label={t('setup.team.title')} title={t('setup.team.title')}>
      <View>
        {live(setup.members).map((member) => (
          <EntryRow
            key={member.userId}
            name={member.displayName}
            label={member.userId === me.userId ? t('setup.team.you', { name: member.displayName }) : member.displayName}
            detail={detailOf(member)}
            editsPlan={false}
            leading={
              <View style={styles.avatar}>
                <Text variant="caption" bold color={colors.badgeText} maxFontSizeMultiplier={1.2}>
                  {initialsOf(member.displayName)}
                </Text>
              </View>
            }
            onPress={() => setOpenId(member.userId)}
          />
        ))}
      </View>
      {!readOnly && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('setup.invite.open')}
          onPress={() => setInviting(true)}
        />
      )}
      {invites.map((invite) => (
        <InviteSlip key={invite.code} invite={invite} />
      ))}
      {inviting && (
        <InviteSheet onCreated={(invite) => setInvites([invite, ...invites])} onClose={() => setInviting(false)} />
      )}
      {open?.deleted === false && <MemberSheet member={open} onClose={() => setOpenId(null)} />}
    </Card>
  );
}

function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const team = useTeamEdits();
  const call = useServerCall();
  const isOwner = useSetup().project.ownerId === member.userId;
  const isMe = useMe().userId === member.userId;
  const { fields, take } = useAssignmentFields(member, { fixedRole: isOwner });

  async function save(): Promise<void> {
    const assignment = take();
    if (!assignment) return;
    await team.assign(member, assignment);
    onClose();
    showToast({ message: t('setup.team.saved', { name: member.displayName }) });
  }

  async function remove(): Promise<void> {
    if (await team.remove(member)) onClose();
  }

  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {!isOwner && (
            <Button
              variant="danger"
              label={t(isMe ? 'setup.leave.action' : 'setup.team.remove')}
              disabled={call.busy}
              onPress={() => call.run(remove)}
            />
          )}
          <Button label={t('common.save')} busy={call.busy} onPress={() => call.run(save)} style={styles.save} />
        </View>
      }
    >
      {isOwner && <Text secondary>{t('setup.team.ownerStays')}</Text>}
      {fields}
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.badge,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
