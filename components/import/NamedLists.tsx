import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Named } from '@/models/import/names';

const KINDS = ['company', 'location', 'workBreakdown'] as const;
const NAMES_SHOWN = 8;

/** The companies, locations and codes that the import adds, and those of the project that it uses. */
export function NamedLists({ named }: { named: readonly Named[] }): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const lines = KINDS.flatMap((kind) =>
    (['adds', 'matches'] as const).map((verb) => ({
      label: t(`import.lists.${verb}.${kind}`),
      names: named
        .filter((each) => each.kind === kind && Boolean(each.adds) === (verb === 'adds'))
        .map(({ name }) => name),
    })),
  ).filter(({ names }) => names.length > 0);
  if (lines.length === 0) return null;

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
      {!showsAll && lines.some(({ names }) => names.length > NAMES_SHOWN) && (
        <Button variant="plain" label={t('import.lists.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lists: { gap: space.sm } });
