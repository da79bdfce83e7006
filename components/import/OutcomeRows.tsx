import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space, tones } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImportPlan, Outcome } from '@/models/import/plan/outcome';
import type { Reading } from '@/models/import/sheet/readSheet';

import { LongList } from './LongList';
import { PlainRow } from './PlainRow';
import type { Note, RowWording } from './rowWording';
import { TickedRows } from './TickedRows';
import type { Chooser } from './useChoices';

interface Props {
  reading: Reading;
  outcome: ImportPlan | null;
  wording: RowWording;
  chooser: Chooser;
  /** Stands between the counts and the rows that are shown first. */
  children: ReactNode;
}

const TONES = {
  new: 'success',
  changed: 'warning',
  differing: 'neutral',
  same: 'neutral',
  leftOut: 'neutral',
} as const;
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
  'tooLong',
];
const isFault = ({ why }: Note): boolean => FAULTS.includes(why);
const urgencyOf = (note: Note): number => (isFault(note) ? 0 : note.why === 'later' ? 2 : 1);

const isContested = ({ differences }: Outcome): boolean => differences.some(({ cause }) => cause === 'both');
const NONE: Outcome[] = [];

/** How many rows are new, changed, different, the same and left out. Each count opens its rows. */
export function OutcomeRows({ reading, outcome, wording, chooser, children }: Props): ReactElement {
  const { t } = useTranslation();
  const lists = useMemo(() => {
    const inOrder = (notes: Note[]): Note[] => notes.sort((a, b) => urgencyOf(a) - urgencyOf(b) || a.row - b.row);
    const { added = NONE, changed = NONE, differing = NONE, same = NONE } = outcome ?? {};
    return {
      new: added,
      changed,
      differing,
      same,
      contested: [...changed, ...differing].filter(isContested),
      hidden: [...added, ...changed, ...differing].filter(({ unticked }) => unticked),
      leftOut: inOrder([...reading.skipped, ...(outcome?.leftOut ?? [])]),
      remarks: inOrder([...reading.badValues, ...(outcome?.remarks ?? [])]),
    };
  }, [reading, outcome]);
  const [asked, open] = useState<keyof typeof lists>();
  const firstKind = COUNTS.find((each) => lists[each].length > 0) ?? 'new';
  const kind = asked ?? firstKind;
  const faults = lists.leftOut.filter(isFault).length;
  const ended = lists.leftOut.filter(({ why }) => why === 'finished' || why === 'cancelled').length;
  const notice = (list: keyof typeof lists, message: string): ReactElement => (
    <Banner
      message={message}
      action={kind === list ? undefined : { label: t('import.show'), onPress: () => open(list) }}
    />
  );

  return (
    <>
      <View role="radiogroup" aria-label={t('import.rows')} style={styles.counts}>
        {COUNTS.filter((each) => each !== 'differing' || lists.differing.length > 0).map((each) => {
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
      {ended > 0 && notice('leftOut', t('import.ended', { count: ended }))}
      {(['contested', 'hidden', 'remarks'] as const).map((list) => (
        <Fragment key={list}>
          {lists[list].length > 0 && notice(list, t(`import.${list}`, { count: lists[list].length }))}
        </Fragment>
      ))}
      {kind === firstKind && children}
      {lists[kind].length === 0 ? (
        <Text secondary>{t('import.noneOfKind')}</Text>
      ) : kind === 'leftOut' || kind === 'remarks' ? (
        <LongList key={kind} items={lists[kind]} keyOf={({ row, why, value }) => `${row} ${why} ${value}`}>
          {(note) => <PlainRow title={note.title} detail={wording.note(note)} />}
        </LongList>
      ) : kind === 'same' ? (
        <LongList key={kind} items={lists.same} keyOf={({ row }) => row}>
          {(same) => <PlainRow title={same.title} detail={wording.outcome(same)} />}
        </LongList>
      ) : (
        <TickedRows key={kind} outcomes={lists[kind]} wording={wording} chooser={chooser} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.xs },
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
});
