import { type ReactElement, useState } from 'react';

import { Banner, Button, Select, Sheet } from '@/components/ui';
import { useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { memberOf } from '@/models/plan/setup';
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
  const { fields, choice, take } = useAssignmentFields({
    role: 'lastPlanner',
    companyId: memberOf(setup, foremanId)?.companyId ?? null,
  });
  const [chosenId, setChosenId] = useState(foremanId);
  const [invite, setInvite] = useState<Invite | null>(null);
  if (invite) return <InviteSheet invite={invite} onChange={onChange} onClose={onClose} />;

  const foremen = foremenWithoutAccounts(setup)
    .filter(({ role, companyId }) => role === choice.role && companyId === choice.companyId)
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));
  const foreman = foremen.find(({ value }) => value === chosenId);

  function create(): void {
    const assignment = take();
    if (!assignment) return;
    void call.run(async (requestId) => {
      setInvite(await team.invite({ ...assignment, foremanId: foreman?.value ?? null }, requestId));
      onChange();
    });
  }

  return (
    <Sheet
      title={t('setup.invite.open')}
      onClose={onClose}
      footer={<Button label={t('setup.invite.create')} busy={call.busy} onPress={create} />}
    >
      {fields}
      {foremen.length > 0 && (
        <Select<string | null>
          label={t('setup.invite.whom')}
          hint={foreman && t('setup.invite.takesOver', { name: foreman.label })}
          value={foreman?.value ?? null}
          options={[{ value: null, label: t('setup.invite.somebodyNew') }, ...foremen]}
          onChange={setChosenId}
        />
      )}
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </Sheet>
  );
}
