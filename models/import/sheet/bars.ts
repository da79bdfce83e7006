import { weekdayOf } from '../../plan/weeks';
import { isWorkingDay } from '../../plan/workingDays';
import type { GridColumn } from './grid';
import type { GridSources } from './marks';
import { isBlank } from '../table';

/** One row's colour in each column of the grid. */
type Painted = (string | undefined)[];

const FEWEST_SHADED_ROWS = 3;
const SATURDAY = 6;

/** Each titled row that has colour in the grid, without the stripe or band that runs on from its title. */
function paintedRows({ table, rows, grid, indexes, titleAt }: GridSources): Map<number, Painted> {
  const painted = new Map<number, Painted>();
  for (const index of indexes) {
    const fills = table.fills?.get(index);
    if (!fills || isBlank(rows[index][titleAt])) continue;
    const colours = grid.columns.map(({ column }) => fills.get(column));
    const band = colours.filter(Boolean).length >= 0.9 * colours.length ? fills.get(titleAt) : undefined;
    const own = colours.map((colour) => (colour === band ? undefined : colour));
    if (own.some(Boolean)) painted.set(index, own);
  }
  return painted;
}

/** Whether this colour, in the grid's column at this place, shades the day rather than the row. */
function shadingTest(
  { table, rows, grid, indexes, titleAt, calendar }: GridSources,
  painted: Painted[],
  hasMarks: boolean,
): (colour: string, place: number) => boolean {
  const counts = new Map<string, number[]>();
  for (const colours of painted) {
    colours.forEach((colour, place) => {
      if (!colour) return;
      if (!counts.has(colour)) counts.set(colour, Array<number>(colours.length).fill(0));
      (counts.get(colour) as number[])[place]++;
    });
  }
  const isWeekend = grid.columns.map(
    ({ day }) => !grid.weekly && (!isWorkingDay(day, calendar) || weekdayOf(day) % SATURDAY === 0),
  );
  // A heading row may have the weekend's shade and nothing else.
  const onWeekdays = painted.filter((colours) => colours.some((colour, place) => colour && !isWeekend[place]));
  const isFull = grid.columns.map(
    (_, place) => onWeekdays.filter((colours) => colours[place]).length >= 0.8 * onWeekdays.length,
  );
  const untitled = [grid.row, ...indexes.filter((index) => isBlank(rows[index][titleAt]))];

  const shades = new Set<string>();
  const placesOf = new Map<string, number[]>();
  for (const [colour, inColumns] of counts) {
    const places = inColumns.flatMap((count, place) => (count > 0 && !isWeekend[place] ? place : []));
    if (places.length > 0) placesOf.set(colour, places);
  }
  for (const [colour, places] of placesOf) {
    const inColumns = counts.get(colour) as number[];
    if (!places.every((place) => isFull[place])) continue;
    // Shading goes on into the heading or the spare rows, where no bar does.
    const goesOn = untitled.some((index) => {
      const has = grid.columns.map(({ column }) => table.fills?.get(index)?.get(column) === colour);
      return places.every((place) => has[place]) && !has.every(Boolean);
    });
    const cells = places.reduce((sum, place) => sum + inColumns[place], 0);
    const liesBehind =
      (hasMarks || placesOf.size > 1) &&
      onWeekdays.length >= FEWEST_SHADED_ROWS &&
      cells >= 0.7 * places.length * onWeekdays.length;
    if (goesOn || liesBehind) shades.add(colour);
  }
  return (colour, place) => {
    const inColumns = counts.get(colour) as number[];
    const shadesWeekend =
      inColumns[place] > painted.length / 2 || (isFull[place] && inColumns[place] >= painted.length / 2);
    return shades.has(colour) || (isWeekend[place] && shadesWeekend);
  };
}

/**
 * The rows whose bar is a fill, with their days. `written` are the rows' marks. Where a sheet writes its marks, colour
 * says something else about them, so it is read only in the rows that have none.
 */
export function barsIn(
  sources: GridSources,
  written: ReadonlyMap<number, GridColumn[]>,
  daysOff: ReadonlySet<number>,
): Map<number, GridColumn[]> {
  const { grid, calendar } = sources;
  const painted = paintedRows(sources);
  const isShading = shadingTest(sources, [...painted.values()], written.size > 0);
  const isWorked = grid.columns.map(({ day }) => grid.weekly || isWorkingDay(day, calendar));
  const labelsBars = [...written.values()].filter((marks) => marks.length === 1).length > written.size / 2;
  const bars = new Map<number, GridColumn[]>();
  for (const [index, colours] of painted) {
    const inBar = colours.map(
      (colour, place) => colour !== undefined && !daysOff.has(grid.columns[place].column) && !isShading(colour, place),
    );
    // A bar is drawn through a weekend, which it does not make worked.
    const isCrossed = (place: number): boolean =>
      !isWorked[place] && inBar[isWorked.lastIndexOf(true, place)] && inBar[isWorked.indexOf(true, place)];
    const marks = written.get(index) ?? [];
    // One mark on a bar, such as the crew in its first cell, is the bar's label.
    const labelled = marks.length === 1 ? grid.columns.indexOf(marks[0]) : -1;
    if (marks.length > 0 && !(labelsBars && inBar[labelled])) continue;
    const columns = grid.columns.filter(
      (_, place) =>
        place === labelled ||
        (inBar[place] && !isCrossed(place) && (labelled < 0 || colours[place] === colours[labelled])),
    );
    if (columns.length > 0) bars.set(index, columns);
  }
  return bars;
}
