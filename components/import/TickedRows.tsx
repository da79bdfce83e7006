import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CheckRow, Select } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { choiceKey, mayChoose, type Outcome } from '@/models/import/plan/outcome';

import { LongList } from './LongList';
import type { RowWording } from './rowWording';
import type { Chooser } from './useChoices';

interface Props {
  outcomes: readonly Outcome[];
  wording: RowWording;
  chooser: Chooser;
}

const groupsOf = ({ entry }: Outcome): string[] =>
  [entry?.company?.name, entry?.location?.name, ...(entry?.row.headings ?? [])].filter((name) => name !== undefined);

const choicesOf = ({ row, differences }: Outcome): string[] =>
  differences.filter(mayChoose).map(({ field }) => choiceKey(row, field));

/** Rows that can be unticked, one by one or by company, location or heading, and whose differences can be taken. */
export function TickedRows({ outcomes, wording, chooser: { choices, tick, include } }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setGroup] = useState('');
  const groups = useMemo(() => {
    const sizes = new Map<string, number>();
    for (const outcome of outcomes)
      for (const name of new Set(groupsOf(outcome))) sizes.set(name, (sizes.get(name) ?? 0) + 1);
    return [...sizes].filter(([name, size]) => name && size > 1 && size < outcomes.length).map(([name]) => name);
  }, [outcomes]);
  const group = groups.includes(chosen) ? chosen : '';
  const shown = group ? outcomes.filter((outcome) => groupsOf(outcome).includes(group)) : outcomes;
  const isTicked = (outcome: Outcome): boolean => choices.ticks?.get(outcome.row) ?? !outcome.unticked;
  const isTaken = (key: string): boolean => choices.takes?.has(key) ?? false;
  const takeable = shown.flatMap(choicesOf);

  return (
    <>
      {groups.length > 0 && (
        <Select
          label={t('import.group.label')}
          value={group}
          options={[
            { value: '', label: t('import.group.all') },
            ...groups.sort().map((name) => ({ value: name, label: name })),
          ]}
          onChange={setGroup}
        />
      )}
      {shown.length > 1 && (
        <CheckRow
          label={t('import.group.ticked', { ticked: shown.filter(isTicked).length, count: shown.length })}
          checked={shown.every(isTicked)}
          onChange={(checked) =>
            tick(
              shown.map(({ row }) => row),
              checked,
            )
          }
        />
      )}
      {takeable.length > 1 && (
        <CheckRow
          label={t('import.group.take', { count: takeable.length })}
          checked={takeable.every(isTaken)}
          onChange={(checked) => include('takes', takeable, checked)}
        />
      )}
      <LongList key={group} items={shown} keyOf={({ row }) => row}>
        {(outcome) => (
          <>
            <CheckRow
              label={outcome.title}
              detail={wording.outcome(outcome)}
              checked={isTicked(outcome)}
              onChange={(checked) => tick([outcome.row], checked)}
            />
            {(isTicked(outcome) ? outcome.differences.filter(mayChoose) : []).map((difference) => {
              const key = choiceKey(outcome.row, difference.field);
              return (
                <CheckRow
                  key={key}
                  {...wording.choice(difference, outcome)}
                  checked={isTaken(key)}
                  onChange={(checked) => include('takes', [key], checked)}
                  style={styles.choice}
                />
              );
            })}
          </>
        )}
      </LongList>
    </>
  );
}

const styles = StyleSheet.create({ choice: { marginLeft: 24 + space.md } });
