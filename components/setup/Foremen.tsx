import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui';
import { useProjectSync, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf, memberOf } from '@/models/plan/setup';
import { foremenWithoutAccounts } from '@/models/plan/team';

import { EditForemanSheet, NewForemanSheet } from './ForemanSheets';
import { ListCard } from './ListCard';
import { PersonRow } from './PersonRow';
import { TakenNames } from './TakenNames';

/** They are part of the plan, not of the team on the server, so all but the invite works offline. */
export function Foremen({ onInvite }: { onInvite: (foremanId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const sync = useProjectSync();
  const readOnly = useReadOnly();
  const [openId, setOpenId] = useState<string | null>(null);
  const [newId, setNewId] = useState<string | null>(null);
  const foremen = foremenWithoutAccounts(setup);
  const open = memberOf(setup, openId);

  const entries = foremen.map(({ userId, displayName, companyId }) => {
    const company = companyOf(setup, companyId);
    return {
      id: userId,
      name: displayName,
      company: company?.deleted === false ? company.name : t('setup.foremen.noCompany'),
    };
  });

  return (
    <ListCard
      title={t('setup.foremen.title')}
      hint={t('setup.foremen.hint')}
      entries={entries}
      textOf={({ name, company }) => `${name} ${company}`}
      renderRow={({ id, name, company }) => (
        <PersonRow name={name} label={name} detail={company} onPress={() => setOpenId(id)} />
      )}
    >
      <TakenNames holders={setup.members.filter(({ deleted }) => deleted)} />
      {!readOnly && (
        <Button variant="secondary" icon="add" label={t('setup.foremen.add')} onPress={() => setNewId(sync.newId())} />
      )}
      {newId && <NewForemanSheet id={newId} onClose={() => setNewId(null)} />}
      {open && (
        <EditForemanSheet
          foreman={open}
          onClose={() => setOpenId(null)}
          onInvite={() => {
            setOpenId(null);
            onInvite(open.userId);
          }}
        />
      )}
    </ListCard>
  );
}
