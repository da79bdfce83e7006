import type { ReactElement } from 'react';

import { CheckRow, Text, View } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import type { Missing } from '@/models/import/plan/outcome';

import { LongList } from './LongList';
import { PlainRow } from './PlainRow';
import type { RowWording } from './rowWording';
import type { Chooser } from './useChoices';

interface Props {
  missing: readonly Missing[];
  wording: RowWording;
  chooser: Chooser;
}

/** The tasks that the source no longer has to do. They stay unless they are ticked. */
export function MissingTasks({ missing, wording, chooser: { choices, include } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (missing.length === 0) return null;
  const isRemoved = (id: string): boolean => choices.removals?.has(id) ?? false;
  const removable = missing.flatMap(({ activity, mayRemove }) => (mayRemove ? activity.id : []));
  const heading = t('import.missing.heading', { count: missing.length });
  return (
    <View role="group" aria-label={heading}>
      <Text bold>{heading}</Text>
      {removable.length > 1 && (
        <CheckRow
          label={t('import.missing.removeAll', { count: removable.length })}
          checked={removable.every(isRemoved)}
          onChange={(checked) => include('removals', removable, checked)}
        />
      )}
      <LongList items={missing} keyOf={({ activity }) => activity.id}>
        {({ activity, why, mayRemove }) => {
          const { id, title } = activity;
          const detail = `${wording.task(activity)}\n${t(`import.why.${why}`)}`;
          return mayRemove ? (
            <CheckRow
              label={t('import.missing.remove', { title })}
              detail={detail}
              checked={isRemoved(id)}
              onChange={(checked) => include('removals', [id], checked)}
            />
          ) : (
            <PlainRow title={title} detail={`${detail}. ${t('import.missing.stays')}`} />
          );
        }}
      </LongList>
    </View>
  );
}
