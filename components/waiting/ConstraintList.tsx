import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, EmptyState, Select, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useBoardChoices } from '@/hooks/board/useBoardChoices';
import { useProjectState } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { compareText } from '@/models/lists';
import { filterSize } from '@/models/plan/filters';
import type { ConstraintRow } from '@/models/waiting/constraints';
import { clearerOf, clearersOf, isLate } from '@/models/waiting/log';

import { ConstraintCard } from './ConstraintCard';
import { ConstraintSheet } from './ConstraintSheet';
import { useConstraintRows } from './useConstraintRows';

interface Props {
  /** The screen's own choices, above the list. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

const latestClearedFirst = (a: ConstraintRow, b: ConstraintRow): number =>
  compareText(b.constraint.clearedOn ?? '~', a.constraint.clearedOn ?? '~');

/** The Constraints view: the open ones, and on request those that have been cleared. */
export function ConstraintList({ children, style }: Props): ReactElement {
  const { t, setup } = useWording();
  const today = useProjectState((state) => state.today);
  const { filter } = useBoardChoices();
  const all = useConstraintRows();
  const [openId, setOpenId] = useState<string | null>(null);
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const [showsCleared, setShowsCleared] = useState(false);
  // A card that is cleared or reopened stays in its list, or the next one would slide under the finger.
  const [wasCleared, setWasCleared] = useState<Record<string, boolean>>({});

  const clearers = clearersOf(all, setup);
  const key = clearers.find((each) => each.key === chosenKey)?.key ?? null;
  const rows = all.filter(({ constraint }) => !key || clearerOf(constraint, setup)?.key === key);
  const open = rows.filter(({ constraint }) => !constraint.cleared);
  const listed = rows.filter(({ constraint: { id, cleared } }) => (wasCleared[id] ?? cleared) === showsCleared);
  const late = open.filter((row) => isLate(row, today)).length;
  const isNarrowed = key !== null || filterSize(filter) > 0;

  function turn(): void {
    setWasCleared({});
    setShowsCleared(!showsCleared);
  }

  return (
    <>
      <FlatList
        data={showsCleared ? listed.sort(latestClearedFirst) : listed}
        keyExtractor={({ constraint }) => constraint.id}
        renderItem={({ item }) => (
          <ConstraintCard
            row={item}
            onOpen={setOpenId}
            onMark={(id) => setWasCleared((before) => ({ ...before, [id]: showsCleared }))}
          />
        )}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={style}
        ListHeaderComponent={
          <View style={styles.top}>
            {children}
            {clearers.length > 0 && (
              <Select
                hideLabel
                label={t('activity.field.responsible')}
                value={key}
                options={[
                  { value: null, label: t('waiting.list.anybody') },
                  ...clearers.map((each) => ({ value: each.key, label: t('waiting.list.whose', { name: each.name }) })),
                ]}
                onChange={setChosenKey}
                style={styles.who}
              />
            )}
            {all.length > 0 && (
              <View style={styles.line}>
                <Text testID="constraint-count" bold style={styles.count}>
                  {showsCleared
                    ? t('waiting.list.cleared', { count: rows.length - open.length })
                    : t('waiting.list.open', { count: open.length })}
                  {!showsCleared && late > 0 && ` · ${t('waiting.list.late', { count: late })}`}
                </Text>
                <Button
                  variant="plain"
                  label={t(showsCleared ? 'waiting.list.showOpen' : 'waiting.list.showCleared')}
                  onPress={turn}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            title={t(`waiting.list.empty.${isNarrowed ? 'filtered' : showsCleared ? 'cleared' : 'open'}`)}
            message={t('waiting.list.empty.help')}
          />
        }
      />
      <ConstraintSheet id={openId} onClose={() => setOpenId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  who: { flexBasis: 280, flexGrow: 1 },
  line: { flexBasis: 280, flexGrow: 2, flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
