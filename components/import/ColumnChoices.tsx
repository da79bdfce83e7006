import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CheckRow, Icon, Row, Select, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Reading, SheetChoices } from '@/models/import/sheet/readSheet';
import { columnLetter, FIELDS, type ImportField, isBlank, type Table, textOf } from '@/models/import/table';

import { rangeText } from './rowWording';

interface Props {
  table: Table;
  reading: Reading;
  onChange(chosen: SheetChoices['columns']): void;
  onChangeKind(isLog: boolean): void;
}

const ROWS_SAMPLED = 50;
const EXAMPLE_LENGTH = 24;
const UNUSED_NAMED = 12;
const OF_A_CONSTRAINT = ['neededBy', 'kind', 'clearedBy', 'constraintStatus'] as const;
const OF_A_LOG: readonly ImportField[] = ['constraint', ...OF_A_CONSTRAINT, 'title', 'reference'];
const FROM_HEADINGS: readonly ImportField[] = ['company', 'location', 'sublocation', 'room', 'code'];
/** These are offered once the field that they add to has a column. */
const ADDS_TO: Partial<Record<ImportField, ImportField>> = {
  sublocation: 'location',
  room: 'sublocation',
  ...Object.fromEntries(OF_A_CONSTRAINT.map((field) => [field, 'constraint'])),
};

/** The first heading of each level. */
function headingExamples({ rows }: Reading): string[] {
  const examples: string[] = [];
  for (const { headings } of rows) examples.push(...headings.slice(examples.length));
  return examples;
}

/** One line that says which columns were taken, and one for the rest. It opens into a menu for each. */
export function ColumnChoices({ table, reading, onChange, onChangeKind }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(reading.fault === 'noTitles' || reading.fault === 'noConstraints');
  const { columns, isLog, unused } = reading;
  const { headings, grid, firstDataRow } = reading.header;
  const nameOf = (column: number): string =>
    column >= headings.length
      ? t('import.columns.headingRows', { level: column - headings.length + 1 })
      : headings[column].label || t('import.columns.unnamed', { letter: columnLetter(column) });
  const labelOf = (field: ImportField): string =>
    isLog && (field === 'title' || field === 'reference')
      ? t(`import.columns.ofLog.${field}`)
      : t(`import.field.${field}`);
  const fields = isLog
    ? OF_A_LOG
    : FIELDS.filter((field) => field in columns || !ADDS_TO[field] || ADDS_TO[field] in columns);
  const gridDays = grid?.columns.map(({ day }) => day).sort();
  const marked =
    gridDays && t('import.columns.grid', { range: rangeText(format, gridDays[0], gridDays[gridDays.length - 1]) });
  const isByGrid = columns.start === undefined && columns.finish === undefined;
  const summary = fields.flatMap((field) => {
    const column = columns[field];
    if (field === 'start' && isByGrid && marked) return marked;
    return column === undefined ? [] : `${labelOf(field)}: ${nameOf(column)}`;
  });
  const unusedNames = unused.slice(0, UNUSED_NAMED).map(nameOf).join(', ');
  const more = unused.length - UNUSED_NAMED;

  function menus(): ReactElement[] {
    const inGrid = new Set(grid?.columns.map(({ column }) => column));
    const firstWork = reading.rows[0] ? reading.rows[0].row - 1 : firstDataRow;
    const firstRows = table.rows.slice(firstWork, firstWork + ROWS_SAMPLED);
    const optionOf = (value: number, example: string): { value: number; label: string } => ({
      value,
      label: example ? `${nameOf(value)} (${example.slice(0, EXAMPLE_LENGTH)})` : nameOf(value),
    });
    const options = headings.flatMap(({ label }, value) => {
      const example = textOf(firstRows.find((cells) => !isBlank(cells[value]))?.[value]);
      return inGrid.has(value) || (!label && !example) ? [] : optionOf(value, example);
    });
    const levels = (table.isProject ? [] : headingExamples(reading)).map((example, level) =>
      optionOf(headings.length + level, example),
    );
    const none = (field: ImportField): string =>
      ((field === 'start' || field === 'finish') && marked) || t('import.columns.none');
    // A column holds one thing, so choosing it here takes it from the field that had it.
    const choose = (field: ImportField, column: number | null): void => {
      const loser = FIELDS.find((each) => columns[each] === column);
      onChange({ ...(loser && { [loser]: null }), [field]: column });
    };
    return fields.map((field) => (
      <Select<number | null>
        key={field}
        label={labelOf(field)}
        value={columns[field] ?? null}
        options={[{ value: null, label: none(field) }, ...options, ...(FROM_HEADINGS.includes(field) ? levels : [])]}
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
      {unused.length > 0 && (
        <Text variant="small" secondary style={styles.unused}>
          {t('import.columns.unused', {
            names: more > 0 ? t('import.lists.andMore', { names: unusedNames, count: more }) : unusedNames,
          })}
        </Text>
      )}
      {(isOpen || isLog) && <CheckRow label={t('import.columns.isLog')} checked={isLog} onChange={onChangeKind} />}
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
  unused: { paddingBottom: space.sm },
  menus: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingBottom: space.sm },
  menu: { flexGrow: 1, flexBasis: 260, maxWidth: '100%' },
});
