/** A row's company, and then the steps of its location. */
export type GroupNames = (string | null)[];

const OUTERMOST_PLACE = 1;

/**
 * Whether a column names each value once, for the rows beneath it too. That is what is left of merged cells in a CSV
 * file or a paste. Where any value is repeated on the next row, an empty cell means none.
 */
function namesGroups(values: GroupNames): boolean {
  const empty = values.filter((value) => value === null).length;
  return (
    values[0] !== null &&
    empty >= Math.max(values.length / 3, 2) &&
    values.every((value, place) => value === null || value !== values[place - 1])
  );
}

/** Fills the columns that name groups, or as the user says, and tells whether it did. Null where there is no gap. */
export function fillGroups(rows: GroupNames[], asked: boolean | undefined): boolean | null {
  const withGaps = [...(rows[0] ?? []).keys()].filter((column) =>
    rows.some((row, place) => !row[column] && rows[place - 1]?.[column]),
  );
  const grouped = withGaps.filter((column) => namesGroups(rows.map((row) => row[column])));
  const filled = asked === false ? [] : asked && grouped.length === 0 ? withGaps : grouped;
  for (const column of filled) {
    rows.forEach((row, place) => {
      const above = rows[place - 1];
      // An area does not carry on to the next floor.
      if (above && (column <= OUTERMOST_PLACE || above[column - 1] === row[column - 1])) row[column] ??= above[column];
    });
  }
  return withGaps.length > 0 ? filled.length > 0 : null;
}
