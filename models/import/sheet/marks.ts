import { LIMITS } from '../../../constants/limits';
import type { WorkCalendar } from '../../plan/workingDays';
import { foldText } from '../../text';
import { crewOf, numberIn } from './amounts';
import { barsIn } from './bars';
import type { Grid, GridColumn } from './grid';
import { type Cell, isBlank, onceEach, type Table, textOf, valueOf } from '../table';

export interface Marks {
  columns: GridColumn[];
  weekly: boolean;
  /** The largest headcount. */
  crew: number | null;
}

export interface GridSources {
  table: Table;
  /** With merged cells spread. */
  rows: readonly (readonly Cell[])[];
  grid: Grid;
  /** The rows beneath the grid's heading. */
  indexes: number[];
  titleAt: number;
  /** The sheet has a column of units or quantities. */
  isMeasured: boolean;
  calendar: WorkCalendar;
}

const LONGEST_MARK = 8;
const DAY_OFF =
  /holiday|feriado|festivo|descanso|inhabil|weekend|x-?mas|christmas|navidad|new year|ano nuevo|easter|thanksgiving|\bmlk\b|^(hol|fer|fest)\.?$|^(no work|no labor\w*|(day )?off|closed|cerrado|libre|asueto|vacation|sun(day)?|sat(urday)?|domingo|sabado)$/;

/** An X, a letter, a headcount or a quantity. A zero, a dash or a remark is none. */
function isMark(cell: Cell): boolean {
  const number = numberIn(cell);
  if (number !== null) return number > 0;
  const text = valueOf(cell);
  return text !== '' && text.length <= LONGEST_MARK && !/^(false|falso|0 ?%)$/i.test(text);
}

/** The columns that are labelled as a day off, each with the cells that are its label and no mark. */
function labelsIn({ rows, grid, indexes, titleAt }: GridSources): Map<number, Set<Cell>> {
  const titled = indexes.filter((index) => !isBlank(rows[index][titleAt]));
  const folded = onceEach((cell: Cell) => foldText(textOf(cell)));
  const filled = grid.columns.map(({ column }) =>
    indexes.map((index) => rows[index][column]).filter((cell) => !isBlank(cell)),
  );
  const texts = filled.map((cells) => [...new Set(cells.map(folded))]);
  const fillsColumn = (place: number): boolean =>
    texts[place].length === 1 && filled[place].length >= Math.max(titled.length, 2);
  const elsewhere = new Set(texts.filter((_, place) => !fillsColumn(place)).flat());
  const hasPlainMarks = texts.some((each) => each.some((text) => /^(x|[\d.,]+)$/.test(text)));

  const labels = new Map<number, Set<Cell>>();
  grid.columns.forEach(({ column }, place) => {
    const [first] = texts[place];
    // A name that we do not know, in every row of one day and on no other day.
    const isName = fillsColumn(place) && hasPlainMarks && !elsewhere.has(first) && /^([hf]|\D{2,})$/.test(first);
    const isLetter = (text: string): boolean => /^[a-wyz]$/.test(text);
    const isSpeltDown = texts[place].length > 3 && DAY_OFF.test(filled[place].map(folded).filter(isLetter).join(''));
    const label = new Set(
      texts[place].filter((text) => isName || DAY_OFF.test(text) || (isSpeltDown && isLetter(text))),
    );
    if (label.size > 0) labels.set(column, new Set(filled[place].filter((cell) => label.has(folded(cell)))));
  });
  return labels;
}

/** People come whole, and in small numbers. */
function areQuantities(numbers: number[]): boolean {
  const odd = numbers.filter((number) => !Number.isInteger(number) || number > LIMITS.crewSize);
  return odd.length > numbers.length / 5;
}

/** The marked days of each row that has any, by its index. */
export function marksIn(sources: GridSources): Map<number, Marks> {
  const { rows, grid, indexes, isMeasured } = sources;
  const labels = labelsIn(sources);
  const [marks, crews, numbers] = [onceEach(isMark), onceEach(crewOf), onceEach(numberIn)];
  const written = new Map<number, GridColumn[]>();
  for (const index of indexes) {
    const columns = grid.columns.filter(
      ({ column }) => marks(rows[index][column]) && !labels.get(column)?.has(rows[index][column]),
    );
    if (columns.length > 0) written.set(index, columns);
  }
  const cellsOf = (index: number): Cell[] => written.get(index)?.map(({ column }) => rows[index][column]) ?? [];
  const countsPeople =
    !isMeasured && !areQuantities(indexes.flatMap((index) => cellsOf(index).flatMap((cell) => numbers(cell) ?? [])));

  const found = new Map<number, Marks>();
  for (const [index, columns] of [...written, ...barsIn(sources, written, new Set(labels.keys()))]) {
    const crew = countsPeople ? Math.max(0, ...cellsOf(index).map((cell) => crews(cell) ?? 0)) : 0;
    found.set(index, { columns, weekly: grid.weekly, crew: crew || null });
  }
  return found;
}
