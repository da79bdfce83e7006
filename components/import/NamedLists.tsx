import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, CheckRow, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImportPlan } from '@/models/import/plan/outcome';

import type { Chooser } from './useChoices';

const KINDS = ['company', 'location', 'workBreakdown'] as const;
const LOSSES = ['droppedLags', 'otherLinks', 'droppedLinks'] as const;
const NAMES_SHOWN = 8;

/** What the import adds beside tasks, and the companies, locations and codes of the project that it uses. */
export function NamedLists({ outcome, chooser }: { outcome: ImportPlan; chooser: Chooser }): ReactElement | null {
  const { named, constraints, foremen, handOffs } = outcome;
  const losses = LOSSES.filter((kind) => outcome[kind] > 0);
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const ofSetup = KINDS.flatMap((kind) =>
    (['adds', 'matches'] as const).map((verb) => ({
      label: t(`import.lists.${verb}.${kind}`),
      names: named
        .filter((each) => each.kind === kind && Boolean(each.adds) === (verb === 'adds'))
        .map(({ name }) => name),
    })),
  );
  const lines = [...ofSetup, { label: t('import.lists.adds.constraint'), names: constraints }].filter(
    ({ names }) => names.length > 0,
  );
  if (lines.length + foremen.length + handOffs + losses.length === 0) return null;

  const listed = (names: string[]): string =>
    showsAll || names.length <= NAMES_SHOWN
      ? names.join(' · ')
      : t('import.lists.andMore', {
          names: names.slice(0, NAMES_SHOWN).join(' · '),
          count: names.length - NAMES_SHOWN,
        });
  return (
    <View style={styles.lists}>
      {lines.map(({ label, names }) => (
        <View key={label}>
          <Text variant="small" bold>{`${label} (${names.length})`}</Text>
          <Text variant="small" secondary>
            {listed(names)}
          </Text>
        </View>
      ))}
      {handOffs > 0 && <Text variant="small" bold>{`${t('import.lists.adds.handOff')} (${handOffs})`}</Text>}
      {losses.map((kind) => (
        <Text key={kind} variant="small">
          {t(`import.${kind}`, { count: outcome[kind] })}
        </Text>
      ))}
      {foremen.length > 0 && (
        <CheckRow
          label={t('import.foremen', { count: foremen.length })}
          detail={listed(foremen)}
          checked={chooser.choices.addsForemen !== false}
          onChange={(addsForemen) => chooser.choose({ addsForemen })}
        />
      )}
      {!showsAll && [...lines, { names: foremen }].some(({ names }) => names.length > NAMES_SHOWN) && (
        <Button variant="plain" label={t('import.lists.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lists: { gap: space.sm } });
