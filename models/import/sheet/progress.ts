import { foldText } from '../../text';
import type { Day } from '../../types';
import type { Columns } from './columns';
import type { DateReader } from './dates';
import type { SheetRow } from '../rows';
import type { Line } from './sheetLines';
import { type Cell, onceEach, textOf, valueOf } from '../table';

const FINISHED =
  /^((tk_)?completed?|done|finished|closed|cleared|resolved|released|removed|100 ?%( completed?)?|(complet|completad|terminad|finalizad|concluid|ejecutad|realizad|hech|cerrad|cumplid|liberad|levantad|resuelt)[oa])$/;
const CANCELLED = /^(cancell?ed|deleted|void(ed)?|dropped|descoped|not required|(cancel|anul|elimin|descart)ad[oa])$/;
const YES = /^(y|yes|s|si|x|true|verdadero|[✓✔☑✅])$/;
const NO = /^(n|no|false|falso)$/;

export const isYes = (cell: Cell): boolean => YES.test(foldText(textOf(cell)));
export const isYesOrNo = (cell: Cell): boolean => isYes(cell) || NO.test(foldText(textOf(cell)));

/** What a status says, without the number or tick before it and the date or remark after it: `5 Completada`, `Done 1/8`. */
export function endingIn(cell: Cell): SheetRow['ended'] {
  const word = foldText(textOf(cell))
    .replace(/^(?:[^a-z\d]+|\d\W+(?=[a-z]))/, '')
    .replace(/(?<=[a-z])(?: ?[-–(,:.!]| w\/| (?:on|el|by|per|por) | \d).*$/, '');
  return FINISHED.test(word) ? 'finished' : CANCELLED.test(word) ? 'cancelled' : null;
}

/** `40`, `0.4` or `40 %`, as written. */
export function percentIn(cell: Cell): number | null {
  const [, number] = /^(\d+(?:[.,]\d+)?) ?%?$/.exec(textOf(cell)) ?? [];
  return number === undefined ? null : Number(number.replace(',', '.'));
}

/** P6 writes `11-Jan-27 A` for a date that has happened. */
const ACTUAL = /\d A$/;

/** A row's status decides; without one its tick, then its percentage, and last whether it has an actual finish. */
export function progressReader(
  lines: Line[],
  columns: Columns,
  dates: DateReader,
  today: Day,
): (cells: readonly Cell[]) => SheetRow['ended'] {
  const { status = -1, done = -1, percent = -1, actualFinish = -1, finish = -1, active = -1 } = columns;
  const [endings, ticks, percents] = [onceEach(endingIn), onceEach(isYes), onceEach(percentIn)];
  const hasWords = ![done, percent, actualFinish, active].includes(status);
  // A workbook holds 100% as 1.
  const isFraction = (cell: Cell): boolean => !textOf(cell).endsWith('%') && (percents(cell) ?? 0) <= 1;
  const whole = percent >= 0 && lines.every(({ cells }) => isFraction(cells[percent])) ? 1 : 100;
  return (cells) => {
    if (/^(no|false|falso|0)$/i.test(textOf(cells[active]))) return 'cancelled';
    if (hasWords && valueOf(cells[status]) !== '')
      return endings(cells[status]) ?? (ticks(cells[done]) ? 'finished' : null);
    if (valueOf(cells[done]) !== '') return ticks(cells[done]) ? 'finished' : null;
    const share = percents(cells[percent]);
    if (share !== null) return share >= whole ? 'finished' : null;
    // Some sheets keep a forecast under that heading.
    const hasPassed = Object.values(dates(cells[actualFinish]) ?? {}).some((day) => day !== null && day <= today);
    return hasPassed || ACTUAL.test(textOf(cells[finish])) ? 'finished' : null;
  };
}
