import { type ReactElement, useState } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { Banner, Button, Select } from '@/components/ui';
import { useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf } from '@/models/plan/setup';
import { foremenWithoutAccounts } from '@/models/plan/team';
import type { Invite } from '@/models/schemas/invites';

import { InviteSheet } from './Invites';
import { useAssignmentFields } from './useAssignmentFields';
import { useTeamEdits } from './useTeamEdits';

interface Props {
  /** The foreman without an account whom it is for, to begin with. */
  foremanId: string | null;
  onChange: () => void;
  onClose: () => void;
}

/** Asks whom the invite is for, and then shows it. */
export function NewInviteSheet({ foremanId, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const team = useTeamEdits();
  const call = useServerCall();
  const { fields, choice, edit, check } = useAssignmentFields({ role: 'lastPlanner', companyId: null });
  const [chosenId, setChosenId] = useState(foremanId);
  const [invite, setInvite] = useState<Invite | null>(null);
  if (invite) return <InviteSheet invite={invite} onChange={onChange} onClose={onClose} />;

  const foremen = foremenWithoutAccounts(setup);
  const foreman = foremen.find(({ userId }) => userId === chosenId);
  const company = companyOf(setup, foreman?.companyId);
  // An invite that was meant for a name is never made without it.
  const obstacle = foreman
    ? company?.deleted !== false && t('setup.foremen.needsCompany', { name: foreman.displayName })
    : chosenId !== null && t('setup.invite.foremanGone');

  function create(): void {
    if (obstacle || !(foreman || check())) return;
    const { role, companyId } = foreman ?? choice;
    void call.run(async (requestId) => {
      setInvite(await team.invite({ role, companyId, foremanId: chosenId }, requestId));
      onChange();
    });
  }

  return (
    <FormSheet
      dirty={edit !== null || chosenId !== foremanId}
      title={t('setup.invite.open')}
      onClose={onClose}
      footer={<Button label={t('setup.invite.create')} busy={call.busy} onPress={create} />}
    >
      {(foremen.length > 0 || chosenId !== null) && (
        <Select<string | null>
          label={t('setup.invite.whom')}
          hint={foreman && t('setup.invite.takesOver', { name: foreman.displayName, company: company?.name })}
          error={obstacle || undefined}
          value={chosenId}
          options={[
            { value: null, label: t('setup.invite.somebodyNew') },
            ...foremen.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
          ]}
          onChange={setChosenId}
        />
      )}
      {chosenId === null && fields}
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </FormSheet>
  );
}
