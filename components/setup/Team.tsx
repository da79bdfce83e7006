import { type ReactElement, useState } from 'react';

import { Button, Card, Text, View } from '@/components/ui';
import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf, live, memberOf } from '@/models/plan/setup';
import type { Member } from '@/models/types';

import { Foremen } from './Foremen';
import { InviteList } from './Invites';
import { MemberSheet } from './MemberSheet';
import { NewInviteSheet } from './NewInviteSheet';
import { PersonRow } from './PersonRow';
import { useRoster } from './useRoster';

export function Team(): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const roster = useRoster();
  const [openId, setOpenId] = useState<string | null>(null);
  const [inviting, setInviting] = useState<{ foremanId: string | null } | null>(null);
  const open = memberOf(setup, openId);
  const emails = roster.answer?.emails;

  function detailOf({ userId, role, companyId }: Member): string {
    const company = companyOf(setup, companyId);
    const seat = [
      t(`common.role.${role}`),
      company?.deleted === false ? company.name : role === 'lastPlanner' && t('setup.team.noCompany'),
      userId === setup.project.ownerId && t('setup.team.owner'),
    ];
    return [seat.filter(Boolean).join(' · '), emails?.get(userId)].filter(Boolean).join('\n');
  }

  return (
    <>
      <Card role="region" aria-label={t('setup.team.title')} title={t('setup.team.title')}>
        <View>
          {live(setup.members).map((member) => (
            <PersonRow
              key={member.userId}
              name={member.displayName}
              label={
                member.userId === me.userId ? t('setup.team.you', { name: member.displayName }) : member.displayName
              }
              detail={detailOf(member)}
              editsPlan={false}
              onPress={() => setOpenId(member.userId)}
            />
          ))}
        </View>
        {roster.answer && <InviteList invites={roster.answer.invites} onChange={roster.reload} />}
        {!roster.answer && roster.failure && (
          <Text variant="small" secondary>
            {t('setup.team.rosterNeedsSignal')}
          </Text>
        )}
        {!readOnly && (
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('setup.invite.open')}
            onPress={() => setInviting({ foremanId: null })}
          />
        )}
      </Card>
      <Foremen onInvite={(foremanId) => setInviting({ foremanId })} />
      {inviting && <NewInviteSheet {...inviting} onChange={roster.reload} onClose={() => setInviting(null)} />}
      {open && <MemberSheet member={open} email={emails?.get(open.userId)} onClose={() => setOpenId(null)} />}
    </>
  );
}
