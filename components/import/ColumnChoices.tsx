import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Select, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Reading, SheetChoices } from '@/models/import/readSheet';
import { columnLetter, FIELDS, type ImportField, isBlank, type Table, textOf } from '@/models/import/table';

import { rangeText } from './rowWording';

interface Props {
  table: Table;
  reading: Reading;
  onChange(chosen: SheetChoices['columns']): void;
}

const ROWS_SAMPLED = 50;

/** One line that says which columns were taken. It opens into a menu for each. */
export function ColumnChoices({ table, reading, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(reading.fault === 'noTitles');
  const { columns } = reading;
  const { headings, grid, firstDataRow } = reading.header;
  const nameOf = (column: number): string =>
    headings[column].label || t('import.columns.unnamed', { letter: columnLetter(column) });
  const gridDays = grid?.columns.map(({ day }) => day).sort();
  const marked =
    gridDays && t('import.columns.grid', { range: rangeText(format, gridDays[0], gridDays[gridDays.length - 1]) });
  const isByGrid = columns.start === undefined && columns.finish === undefined;
  const summary = FIELDS.flatMap((field) => {
    const column = columns[field];
    if (field === 'start' && isByGrid && marked) return marked;
    return column === undefined ? [] : `${t(`import.field.${field}`)}: ${nameOf(column)}`;
  });

  function menus(): ReactElement[] {
    const inGrid = new Set(grid?.columns.map(({ column }) => column));
    const firstRows = table.rows.slice(firstDataRow, firstDataRow + ROWS_SAMPLED);
    const options = headings.flatMap(({ label }, value) => {
      const example = textOf(firstRows.find((cells) => !isBlank(cells[value]))?.[value]).slice(0, 24);
      if (inGrid.has(value) || (!label && !example)) return [];
      return { value, label: example ? `${nameOf(value)} (${example})` : nameOf(value) };
    });
    const none = (field: ImportField): string =>
      ((field === 'start' || field === 'finish') && marked) || t('import.columns.none');
    // A column holds one thing, so choosing it here takes it from the field that had it.
    const choose = (field: ImportField, column: number | null): void => {
      const loser = FIELDS.find((each) => columns[each] === column);
      onChange({ ...(loser && { [loser]: null }), [field]: column });
    };
    return FIELDS.map((field) => (
      <Select<number | null>
        key={field}
        label={t(`import.field.${field}`)}
        value={columns[field] ?? null}
        options={[{ value: null, label: none(field) }, ...options]}
        onChange={(column) => choose(field, column)}
        style={styles.menu}
      />
    ));
  }

  return (
    <View style={styles.box}>
      <Row
        label={t('import.columns.title')}
        detail={isOpen ? undefined : summary.join(' · ')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        trailing={
          isOpen ? (
            <Icon name="chevron-up" />
          ) : (
            <Text variant="small" bold color={colors.primaryText}>
              {t('import.columns.change')}
            </Text>
          )
        }
      />
      {isOpen && <View style={styles.menus}>{menus()}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
  },
  menus: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingBottom: space.sm },
  menu: { flexGrow: 1, flexBasis: 260, maxWidth: '100%' },
});
