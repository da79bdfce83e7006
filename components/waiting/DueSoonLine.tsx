import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useProjectState } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { dueSoon, isLate } from '@/models/waiting/log';

import { useConstraintRows } from './useConstraintRows';
import { someNames } from './wording';

/** The huddle's one line about constraints. Nothing when none is due. */
export function DueSoonLine({ onShow, style }: { onShow(): void; style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t, setup } = useWording();
  const today = useProjectState((state) => state.today);
  const due = dueSoon(useConstraintRows(), today, setup.project);
  if (due.length === 0) return null;
  const late = due.filter((row) => isLate(row, today)).length;
  const count = [
    late > 0 && t('waiting.huddle.late', { count: late }),
    late < due.length && t('waiting.huddle.soon', { count: due.length - late }),
  ];
  const names = someNames(
    t,
    due.map(({ constraint }) => constraint.name),
  );
  return (
    <Banner
      icon="flag"
      lines={2}
      message={`${count.filter(Boolean).join(', ')}: ${names}`}
      action={{ label: t('waiting.huddle.show'), onPress: onShow }}
      style={style}
    />
  );
}
