import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Segmented, Select } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { LENGTHS } from '@/models/board/choices';
import type { Entry } from '@/models/board/quickAdd';
import { editableCompanies } from '@/models/plan/rights';
import { locationPath, locationTree } from '@/models/plan/setup';
import type { Day } from '@/models/types';

interface Props {
  entry: Entry;
  days: readonly Day[];
  onChange(values: Partial<Entry>): void;
}

/** Quick add's company, day, location and length. */
export function EntryFields({ entry, days, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useIsWide();
  const setup = useSetup();
  const me = useMe();
  const length = {
    label: t('board.add.length'),
    value: entry.days,
    onChange: (value: number) => onChange({ days: value }),
    options: LENGTHS.map((count) => ({
      value: count,
      label: t(wide ? 'board.add.daysShort' : 'board.add.days', { count }),
    })),
  };
  return (
    <>
      <Select
        hideLabel
        label={t('board.add.company')}
        value={entry.companyId}
        options={editableCompanies(setup, me).map(({ id, name }) => ({ value: id, label: name }))}
        onChange={(companyId) => onChange({ companyId })}
        style={styles.broad}
      />
      <Select
        hideLabel
        label={t('board.add.day')}
        value={entry.column}
        options={[
          ...days.map((day, column) => ({ value: column, label: format.day(day, 'EEE d') })),
          { value: null, label: t('board.backlog.title') },
        ]}
        onChange={(column) => onChange({ column })}
        style={styles.slim}
      />
      <Select
        hideLabel
        label={t('board.add.location')}
        value={entry.locationId}
        options={locationTree(setup).map(({ id }) => ({ value: id, label: locationPath(setup, id) }))}
        onChange={(locationId) => onChange({ locationId })}
        style={styles.broad}
      />
      {entry.column !== null &&
        (wide ? (
          <Segmented {...length} style={styles.lengths} />
        ) : (
          <Select hideLabel {...length} style={styles.slim} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  broad: { flexGrow: 1, flexBasis: 170 },
  slim: { flexGrow: 1, flexBasis: 104 },
  lengths: { width: 340 },
});
