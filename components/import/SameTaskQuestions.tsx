import type { ReactElement } from 'react';

import { CheckRow, Segmented, Text, View } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import type { Question } from '@/models/import/plan/outcome';

import { LongList } from './LongList';
import { PlainRow } from './PlainRow';
import type { RowWording } from './rowWording';
import type { Chooser } from './useChoices';

interface Props {
  questions: readonly Question[];
  wording: RowWording;
  chooser: Chooser;
}

/** The rows that could be a task of the plan, or new work. Each is new unless the user says otherwise. */
export function SameTaskQuestions({ questions, wording, chooser: { choices, include } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  const isSame = (key: string): boolean => choices.sameTasks?.has(key) ?? false;
  const keys = questions.map(({ key }) => key);
  return (
    <View role="group" aria-label={t('import.same.question')}>
      <Text bold>{t('import.same.question')}</Text>
      {keys.length > 1 && (
        <CheckRow
          label={t('import.same.all', { count: keys.length })}
          checked={keys.every(isSame)}
          onChange={(checked) => include('sameTasks', keys, checked)}
        />
      )}
      <LongList items={questions} keyOf={({ key }) => key}>
        {({ entry, activity, key }) => (
          <>
            <PlainRow
              title={entry.title}
              detail={[
                `${t('import.row', { row: entry.row.row })} · ${wording.entry(entry)}`,
                t('import.same.inPlan', { title: activity.title, facts: wording.task(activity) }),
              ].join('\n')}
            />
            <Segmented
              label={`${t('import.row', { row: entry.row.row })}: ${entry.title}`}
              value={isSame(key) ? 'same' : 'new'}
              options={(['same', 'new'] as const).map((value) => ({ value, label: t(`import.same.${value}`) }))}
              onChange={(answer) => include('sameTasks', [key], answer === 'same')}
            />
          </>
        )}
      </LongList>
    </View>
  );
}
