export interface Line {
  height: number;
}

export interface Group<Row extends Line> extends Line {
  /** `height` is that of the heading above them. */
  rows: readonly Row[];
}

/** A group's heading with those of its rows that are on one page. */
export interface Part<Row extends Line, Whole> {
  group: Whole;
  rows: Row[];
  /** It began on an earlier page. */
  continued: boolean;
}

/**
 * Deals rows onto pages that are `room` high. A heading is never the last line of a page, and is repeated above the rest
 * of its rows. Browsers are not left to do this, because WebKit repeats no table head and numbers no page.
 */
export function paginate<Row extends Line, Whole extends Group<Row>>(
  groups: readonly (Whole & Group<Row>)[],
  room: number,
): Part<Row, Whole>[][] {
  const pages: Part<Row, Whole>[][] = [[]];
  let used = 0;
  for (const group of groups) {
    let part: Part<Row, Whole> | null = null;
    for (const [index, row] of group.rows.entries()) {
      if (used > 0 && used + row.height + (part ? 0 : group.height) > room) {
        pages.push([]);
        used = 0;
        part = null;
      }
      if (!part) {
        part = { group, rows: [], continued: index > 0 };
        pages[pages.length - 1].push(part);
        used += group.height;
      }
      part.rows.push(row);
      used += row.height;
    }
  }
  return pages;
}
