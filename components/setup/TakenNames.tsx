import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import { namesTakenBy } from '@/models/plan/team';
import type { Member } from '@/models/types';

import { useTeamEdits } from './useTeamEdits';

/** The foremen's names that these people have taken over, each with a way to give it back. */
export function TakenNames({ holders }: { holders: Member[] }): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const team = useTeamEdits();
  const call = useServerCall();
  return (
    <>
      {holders.flatMap((holder) =>
        namesTakenBy(setup, holder).map((foreman) => (
          <Banner
            key={foreman.id}
            tone="info"
            icon="person-outline"
            message={t(holder.deleted ? 'setup.foremen.takenByFormer' : 'setup.foremen.takenBy', {
              holder: holder.displayName,
              name: foreman.name,
            })}
            action={{
              label: t('setup.foremen.giveBack'),
              onPress: () => call.run(() => team.giveNameBack(holder, foreman)),
            }}
          />
        )),
      )}
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </>
  );
}
