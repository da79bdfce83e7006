import type { ReactElement } from 'react';

import { Row, showToast } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useMe, useSetup } from '@/hooks/useProject';
import { wordFailure } from '@/hooks/useServerCall';
import { useTeamEdits } from '@/components/setup/useTeamEdits';
import { useTranslation } from '@/hooks/useTranslation';

/** A line for a menu. `onStart` may close that menu: the questions that follow do not depend on it. */
export function LeaveProject({ onStart }: { onStart?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const team = useTeamEdits();
  const me = useMe();
  if (useSetup().project.ownerId === me.userId || me.deleted) return null;

  function leave(): void {
    onStart?.();
    team
      .remove(me)
      .catch((error: unknown) =>
        showToast({ message: wordFailure(t, error), action: { label: t('common.retry'), onPress: leave } }),
      );
  }

  return <Row icon="exit-outline" color={colors.danger} label={t('setup.leave.action')} onPress={leave} />;
}
