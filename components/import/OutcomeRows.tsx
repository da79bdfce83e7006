import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space, tones } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImportPlan } from '@/models/import/planImport';
import type { Reading } from '@/models/import/readSheet';
import type { Setup } from '@/models/types';

import { type Note, type RowText, rowWording } from './rowWording';

interface Props {
  reading: Reading;
  outcome: ImportPlan | null;
  setup: Setup;
  /** Stands between the counts and the rows that are shown first. */
  children: ReactNode;
}

const TONES = { new: 'success', changed: 'warning', same: 'neutral', leftOut: 'neutral' } as const;
type Count = keyof typeof TONES;
const COUNTS = Object.keys(TONES) as Count[];

/** The user can mend these in the sheet, so they are listed first. */
const FAULTS: readonly Note['why'][] = [
  'noTitle',
  'noConstraint',
  'cutOff',
  'badDate',
  'badDuration',
  'finishBeforeStart',
];
const isFault = ({ why }: Note): boolean => FAULTS.includes(why);
const urgencyOf = (note: Note): number => (isFault(note) ? 0 : note.why === 'later' ? 2 : 1);

const FIRST_ROWS = 8;
const MORE_ROWS = 100;

/** How many rows are new, changed, the same and left out. Each count opens its rows. */
export function OutcomeRows({ reading, outcome, setup, children }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = rowWording(t, useFormat(), setup);
  const { leftOut, remarks } = useMemo(() => {
    const inOrder = (notes: Note[]): Note[] => notes.sort((a, b) => urgencyOf(a) - urgencyOf(b) || a.row - b.row);
    return {
      leftOut: inOrder([...reading.skipped, ...(outcome?.leftOut ?? [])]),
      remarks: inOrder([...reading.badValues, ...(outcome?.remarks ?? [])]),
    };
  }, [reading, outcome]);
  const listOf = <Item,>(items: readonly Item[] = [], word: (item: Item) => RowText) => ({
    length: items.length,
    first: (count: number): RowText[] => items.slice(0, count).map(word),
  });
  const lists = {
    new: listOf(outcome?.added, wording.entry),
    changed: listOf(outcome?.changed, wording.update),
    same: listOf(outcome?.same, wording.entry),
    leftOut: listOf(leftOut, wording.note),
    remarks: listOf(remarks, wording.note),
  };
  const [asked, setAsked] = useState<{ kind?: keyof typeof lists; rows: number }>({ rows: FIRST_ROWS });
  const firstKind = COUNTS.find((each) => lists[each].length > 0) ?? 'new';
  const kind = asked.kind ?? firstKind;
  const open = (chosen: keyof typeof lists): void => setAsked({ kind: chosen, rows: FIRST_ROWS });
  const faults = leftOut.filter(isFault).length;
  const hidden = lists[kind].length - asked.rows;
  const notice = (list: 'leftOut' | 'remarks', message: string): ReactElement => (
    <Banner
      message={message}
      action={kind === list ? undefined : { label: t('import.show'), onPress: () => open(list) }}
    />
  );

  return (
    <>
      <View role="radiogroup" aria-label={t('import.rows')} style={styles.counts}>
        {COUNTS.map((each) => {
          const { length } = lists[each];
          const { fill, mark } = tones[length > 0 ? TONES[each] : 'neutral'];
          return (
            <Touchable
              key={each}
              role="radio"
              aria-checked={kind === each}
              aria-label={`${t(`import.count.${each}`)}: ${length}`}
              onPress={() => open(each)}
              style={[
                styles.count,
                { backgroundColor: length > 0 ? fill : colors.page },
                kind === each && styles.chosen,
              ]}
            >
              <Text bold color={mark} style={styles.figure}>
                {t('import.number', { count: length })}
              </Text>
              <Text variant="caption" style={styles.caption}>
                {t(`import.count.${each}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {faults > 0 && notice('leftOut', t('import.faults', { count: faults }))}
      {remarks.length > 0 && notice('remarks', t('import.remarks', { count: remarks.length }))}
      {kind === firstKind && children}
      {lists[kind].length === 0 ? (
        <Text secondary>{t('import.noneOfKind')}</Text>
      ) : (
        <View role="list">
          {lists[kind].first(asked.rows).map(({ row, title, detail }) => (
            <View key={`${row} ${detail}`} role="listitem" style={styles.row}>
              <Text variant="caption" secondary style={styles.number}>
                {t('import.row', { row })}
              </Text>
              <View style={styles.words}>
                <Text numberOfLines={3}>{title}</Text>
                <Text variant="small" secondary>
                  {detail}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
      {hidden > 0 && (
        <Button
          variant="plain"
          label={t('import.more', { count: hidden })}
          onPress={() => setAsked({ kind, rows: asked.rows + MORE_ROWS })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.sm },
  count: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.sm,
  },
  chosen: { borderColor: colors.primary },
  figure: { fontSize: 20, lineHeight: 26 },
  caption: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  number: { minWidth: 52, paddingTop: space.xs },
  words: { flex: 1 },
});
