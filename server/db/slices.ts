import { sql, type AliasedRawBuilder } from 'kysely';
import { joined, slicesOf } from '@/models/lists';

/** Short enough for the statement cache, long enough that a batch is a few round trips to PostgreSQL. */
export const ROWS_PER_INSERT = 100;
export const IDS_PER_QUERY = 500;

export async function selectInSlices<Key, Row>(
  keys: Iterable<Key>,
  select: (slice: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  const pages: Row[][] = [];
  for (const slice of slicesOf([...new Set(keys)], IDS_PER_QUERY)) pages.push(await select(slice));
  return joined(pages);
}

/** Selects a column of JSON from all rows as one text, which is fetched and parsed in far less time than row by row. */
export const joinedJson = (column: string): AliasedRawBuilder<string | null, 'json'> =>
  sql<string | null>`string_agg(${sql.ref(column)}, ',')`.as('json');

export const parseJoined = <Value>([{ json }]: { json: string | null }[]): Value[] => JSON.parse(`[${json ?? ''}]`);
