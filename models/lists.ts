export function* slicesOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export const sameItems = <Item>(
  a: readonly Item[],
  b: readonly Item[],
  same: (a: Item, b: Item) => boolean = Object.is,
): boolean => a.length === b.length && a.every((item, index) => same(item, b[index]));

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
