import { foldText } from '../../text';
import type { Columns } from './columns';
import { looksLikeId } from './columnValues';
import { indentsOf, LEAST_INDENT } from './outline';
import type { Line } from './sheetLines';
import { type Cell, isBlank, textOf, valueOf } from '../table';

/** Rows that hold no work of their own. */
export type Scaffolding = 'heading' | 'summary' | 'total' | 'footnote';

const TOTAL_WORD = '(?:(?:grand|sub|gran)[ -]?)?total(?:s|es)?|sum|suma';
const ONLY_TOTAL = new RegExp(`^(?:${TOTAL_WORD})(?: general| crew| manpower| personal)?:?$`, 'i');
const WITH_TOTAL = new RegExp(`^(?:${TOTAL_WORD})\\b|\\btotal(?:s|es)?:?$`, 'i');
const YES = /^(yes|si|true|verdadero|1)$/;
const SAYS_TOTAL = /\((?:sub-? ?)?total\)$/i;
const CHAPTER = /^[^\p{L}\d]*(?:cap[ií]tulo|chapter) \d/iu;

/** Whether the sheet says that the line at this place has others beneath it. Null for a sheet without an outline. */
function parentTest(lines: Line[], columns: Columns): ((place: number) => boolean) | null {
  const { summary, level, outline, company = -1 } = columns;
  if (summary !== undefined) return (place) => YES.test(foldText(textOf(lines[place].cells[summary])));
  if (level !== undefined) return (place) => Number(lines[place + 1]?.cells[level]) > Number(lines[place].cells[level]);
  if (outline !== undefined) {
    const numbers = lines.map(({ cells }) => textOf(cells[outline]));
    return (place) => numbers[place] === '0' || Boolean(numbers[place + 1]?.startsWith(`${numbers[place]}.`));
  }
  const indents = indentsOf(lines, columns);
  if (!indents) return null;
  return (place) => indents[place + 1] - indents[place] >= LEAST_INDENT && isBlank(lines[place].cells[company]);
}

/** For each line, what it is if it is not work. */
export function scaffoldingOf(lines: Line[], columns: Columns, banners: ReadonlySet<number>): (Scaffolding | null)[] {
  const { company, location, sublocation, reference, owner, unit, activityId } = columns;
  const particulars = [company, location, sublocation, reference, owner, unit, activityId].filter(
    (column) => column !== undefined,
  );
  // A formula that looks up a heading's unit shows 0.
  const isStated = (cell: Cell, column: number): boolean =>
    valueOf(cell) !== '' && (column !== unit || textOf(cell) !== '0');
  const isParticular = lines.map(({ cells }) => particulars.some((column) => isStated(cells[column], column)));
  const isBare = (place: number): boolean => !isParticular[place] && !lines[place].isDated;
  // Beneath the table, after an empty row, stand its legend and signatures.
  const lastParticular = isParticular.lastIndexOf(true);
  const end = lines.findIndex(
    ({ index }, place) => place > lastParticular && lastParticular >= 0 && index > lines[place - 1].index + 1,
  );
  const body = end < 0 || lines.slice(end).some(({ isDated }) => isDated) ? lines : lines.slice(0, end);
  const most = (test: (line: Line, place: number) => boolean): boolean => body.filter(test).length >= body.length / 2;
  const mostAreParticular = most((_, place) => isParticular[place]);
  const mostAreDated = most(({ isDated }) => isDated);
  const isCapitals = ({ title }: Line): boolean => title === title.toUpperCase();
  const capitalsStandOut = !most(isCapitals);
  const isParent = parentTest(lines, columns);

  const lacksUnit = (place: number): boolean => unit !== undefined && mostAreParticular && !isParticular[place];
  /** A heading in a grid may add up the quantities beneath it, or draw a bar over them. */
  function sumsUp(line: Line, place: number): boolean {
    if (!line.marks || isParticular[place] || !mostAreParticular || !isParticular[place + 1]) return false;
    const beneath = new Set(lines[place + 1].marks?.columns);
    const spansNext =
      beneath.size > 0 && line.marks.columns.filter((each) => beneath.has(each)).length === beneath.size;
    return lacksUnit(place) || (spansNext && capitalsStandOut && isCapitals(line));
  }

  function isHeading(line: Line, place: number): boolean {
    if (!isBare(place) || columns.activityId !== undefined) return false;
    const isSetOff = banners.has(line.index) || (capitalsStandOut && isCapitals(line)) || line.title.endsWith(':');
    if (!mostAreParticular && !mostAreDated) return line.title.endsWith(':') && place < lines.length - 1;
    if (isSetOff || (lacksUnit(place) && place < lines.length - 1)) return true;
    if (isParent || place === lines.length - 1 || isBare(place + 1)) return false;
    // Among tasks that have nothing but dates, one without them is more likely undated than a heading,
    // unless the sheet begins with such a row.
    return mostAreParticular || isBare(0) || lines[place - 1].index < line.index - 1;
  }

  return lines.map((line, place) => {
    const { title, cells } = line;
    if (title === '') {
      const [first, ...others] = cells.map(textOf).filter(Boolean);
      if (WITH_TOTAL.test(first)) return 'total';
      // P6 writes a heading in the column of the ids.
      const id = textOf(cells[columns.reference ?? -1]);
      return others.length === 0 || (id !== '' && !looksLikeId(id)) ? 'heading' : null;
    }
    if (isParent?.(place)) return line.isDated ? 'summary' : 'heading';
    if (activityId === undefined && CHAPTER.test(title)) return line.isDated ? 'summary' : 'heading';
    if (activityId === undefined && SAYS_TOTAL.test(title)) return 'total';
    // "Total station survey" is work.
    const couldBeTotal =
      !isParticular[place] && (mostAreParticular || (mostAreDated && isBlank(cells[columns.start ?? -1])));
    if (couldBeTotal ? WITH_TOTAL.test(title) : ONLY_TOTAL.test(title) && columns.activityId === undefined)
      return 'total';
    if (place >= body.length && mostAreParticular) return 'footnote';
    if (sumsUp(line, place)) return 'summary';
    return isHeading(line, place) ? 'heading' : null;
  });
}
