import { slicesOf } from '@/models/lists';

/** Short enough for the statement cache, long enough that a batch is a few round trips to PostgreSQL. */
export const ROWS_PER_INSERT = 100;
export const IDS_PER_QUERY = 500;

export async function selectInSlices<Key, Row>(
  keys: Iterable<Key>,
  select: (slice: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  const pages: Row[][] = [];
  for (const slice of slicesOf([...new Set(keys)], IDS_PER_QUERY)) pages.push(await select(slice));
  return pages.flat();
}
