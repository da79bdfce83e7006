import { createContext, memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, CheckRow, Sheet, Text, View } from '@/components/ui';
import { SearchList } from '@/components/ui/fields/SearchList';
import { radius, space } from '@/constants/theme';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { inLaneOrder } from '@/models/plan/laneOrder';
import { type Filter, filterSize, NO_FILTER } from '@/models/plan/filters';
import { live, locationChain, locationPath, locationTree } from '@/models/plan/setup';
import type { Setup } from '@/models/types';

import { joinParts } from '@/models/text';

interface Props {
  filter: Filter;
  /** Each choice applies at once. */
  onChange(filter: Filter): void;
  onClose(): void;
  children?: ReactNode;
}

interface FilterOption {
  list: keyof Filter;
  id: string;
  label: string;
  colour?: string;
  /** A location's name with those of its parents. */
  path?: string;
  /** Outermost first. */
  parentIds?: string[];
}

const HEADINGS = { companyIds: 'companies', locationIds: 'locations', wbsIds: 'codes' } as const;

const entriesOf = (setup: Setup): FilterOption[] => [
  ...inLaneOrder(live(setup.companies)).map(({ id, name, colour }): FilterOption => ({
    list: 'companyIds',
    id,
    label: name,
    colour,
  })),
  ...locationTree(setup).map(({ id, name, parentId }): FilterOption => {
    return {
      list: 'locationIds',
      id,
      label: name,
      path: locationPath(setup, id),
      parentIds: locationChain(setup, parentId).map((each) => each.id),
    };
  }),
  ...live(setup.workBreakdowns).map(({ id, code, title }): FilterOption => ({
    list: 'wbsIds',
    id,
    label: joinParts([code, title]),
  })),
];

export function FilterSheet({ filter, onChange, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const toggle = useLatestCallback(({ list, id }: FilterOption, checked: boolean) =>
    onChange({ ...filter, [list]: checked ? [...filter[list], id] : filter[list].filter((each) => each !== id) }),
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('board.filter.clear')}
        onPress={() => filterSize(filter) > 0 && onChange(NO_FILTER)}
        style={styles.button}
      />
      <Button label={t('common.done')} onPress={onClose} style={styles.button} />
    </View>
  );
  return (
    <Sheet
      title={t('board.filter.title')}
      onClose={onClose}
      footer={
        <>
          {children}
          {footer}
        </>
      }
      scroll={false}
    >
      <ChosenFilter value={filter}>
        <EntryList onToggle={toggle} />
      </ChosenFilter>
    </Sheet>
  );
}

type Toggle = (entry: FilterOption, checked: boolean) => void;

/** The rows read the filter from here, so that a tap redraws those that change and not the whole list. */
const ChosenFilter = createContext(NO_FILTER);

const EntryList = memo(function EntryList({ onToggle }: { onToggle: Toggle }): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const entries = useMemo(() => entriesOf(setup), [setup]);
  if (entries.length === 0) return <Text secondary>{t('board.filter.nothing')}</Text>;
  return (
    <SearchList
      items={entries}
      keyOf={({ id }) => id}
      textOf={({ path, label }) => path ?? label}
      renderRow={(item, { before, searching }) => (
        <ChosenFilter.Consumer>
          {(filter) => (
            <EntryRow
              entry={item}
              apart={searching}
              heading={before?.list === item.list ? null : t(`board.filter.${HEADINGS[item.list]}`)}
              checked={filter[item.list].includes(item.id)}
              included={item.parentIds?.some((id) => filter.locationIds.includes(id)) ?? false}
              onToggle={onToggle}
            />
          )}
        </ChosenFilter.Consumer>
      )}
    />
  );
});

interface RowProps {
  entry: FilterOption;
  /** Its parents may not be above it, so it names them. */
  apart: boolean;
  heading: string | null;
  checked: boolean;
  /** One of its parents is chosen, which takes it in. */
  included: boolean;
  onToggle: Toggle;
}

const EntryRow = memo(function EntryRow({
  entry,
  apart,
  heading,
  checked,
  included,
  onToggle,
}: RowProps): ReactElement {
  return (
    <>
      {heading && (
        <Text role="heading" variant="small" bold secondary style={styles.heading}>
          {heading}
        </Text>
      )}
      <CheckRow
        label={(apart && entry.path) || entry.label}
        checked={checked || included}
        disabled={included}
        onChange={(next) => onToggle(entry, next)}
        leading={entry.colour && <View style={[styles.dot, { backgroundColor: entry.colour }]} />}
        style={{ paddingLeft: apart ? 0 : space.xl * (entry.parentIds?.length ?? 0) }}
      />
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.xs },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
