import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { BelowTheFold, Button, Card, Sheet, Text, View } from '@/components/ui';
import { SearchList } from '@/components/ui/fields/SearchList';
import { useTranslation } from '@/hooks/useTranslation';

/** A longer list would bury the cards under it. */
const MOST_IN_CARD = 30;
const FIRST_OF_MANY = 10;
const FILL_A_PHONE = 14;

interface Props<Entry> {
  title: string;
  /** Says what belongs here, while the list is empty. */
  hint: string;
  entries: readonly Entry[];
  /** What a search looks through. */
  textOf(entry: Entry): string;
  /** With `apart`, the rows around it are not its neighbours in the list. */
  renderRow(entry: Entry, apart: boolean): ReactElement;
  children: ReactNode;
}

/** A setup list. Of a long one it shows the start and what has just been added; a sheet has all, to be searched. */
export function ListCard<Entry extends { id: string }>(props: Props<Entry>): ReactElement {
  const { title, hint, entries, textOf, renderRow, children } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [idsAtFirst] = useState(() => new Set(entries.map(({ id }) => id)));
  const long = entries.length > MOST_IN_CARD;
  // A list that grows long while it is being typed keeps the rows that it shows.
  const first = entries.slice(0, long && idsAtFirst.size > MOST_IN_CARD ? FIRST_OF_MANY : MOST_IN_CARD);
  const added = entries.slice(first.length).filter(({ id }) => !idsAtFirst.has(id));
  const rows = (some: readonly Entry[], apart: boolean): ReactElement[] =>
    some.map((entry) => <Fragment key={entry.id}>{renderRow(entry, apart)}</Fragment>);

  return (
    <Card role="region" aria-label={title} title={title}>
      {entries.length === 0 ? (
        <Text variant="small" secondary>
          {hint}
        </Text>
      ) : (
        !open && (
          <View>
            {rows(first.slice(0, FILL_A_PHONE), false)}
            <BelowTheFold>
              {[...rows(first.slice(FILL_A_PHONE), false), ...rows(added.slice(-FIRST_OF_MANY), true)]}
            </BelowTheFold>
          </View>
        )
      )}
      {long && (
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('search.all', { count: entries.length })}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet large visible={open} scroll={false} title={title} onClose={() => setOpen(false)}>
        <SearchList
          items={entries}
          keyOf={({ id }) => id}
          textOf={textOf}
          renderRow={(entry, { searching }) => renderRow(entry, searching)}
        />
      </Sheet>
      {children}
    </Card>
  );
}
