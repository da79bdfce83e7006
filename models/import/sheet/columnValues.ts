import { LIMITS } from '../../../constants/limits';
import { crewOf, durationOf } from './amounts';
import { namesConstraint } from './constraints';
import type { DateReader } from './dates';
import type { Role } from './headings';
import { isYesOrNo, percentIn } from './progress';
import { type Cell, nameKey, textOf } from '../table';

export const shareOf = (sample: Cell[], test: (cell: Cell) => unknown): number =>
  sample.filter(test).length / Math.max(sample.length, 1);
export const distinctShare = (sample: Cell[]): number => new Set(sample.map(textOf)).size / Math.max(sample.length, 1);

const hasLetters = (cell: Cell): boolean => /\p{L}/u.test(textOf(cell));
export const looksLikeId = (cell: Cell): boolean => /^\p{L}{0,4}[ ._-]?\d\S*$/u.test(textOf(cell));
/** `01.01` or `A-100`, but not `Pour 2`. */
export const looksLikeCode = (cell: Cell): boolean => /^[A-Z]{0,4}[._-]?\d[\dA-Z._-]*$/.test(textOf(cell));
export const isWording = (cell: Cell): boolean => hasLetters(cell) && !looksLikeCode(cell);
const isWhole = (cell: Cell): boolean => /^\d+(\.0*)?$/.test(textOf(cell));

/** They change whenever a row is inserted, so they would match next week's rows to the wrong tasks. */
function areRowNumbers(sample: Cell[]): boolean {
  if (shareOf(sample, isWhole) < 0.8) return false;
  const numbers = [...new Set(sample.filter(isWhole).map(Number))].sort((a, b) => a - b);
  const unitSteps = numbers.filter((number, index) => number === numbers[index - 1] + 1).length;
  return numbers[0] < 10 || (numbers[0] < 1000 && unitSteps >= (numbers.length - 1) / 3);
}

/** `1`, `1.1`, `1.2`: each row has its own, unlike a work breakdown code. */
function areOutlineNumbers(sample: Cell[]): boolean {
  const numbers = sample.map(textOf);
  return (
    shareOf(numbers, (number) => /^\d{1,3}(\.\d{1,3})*$/.test(number as string)) > 0.9 &&
    distinctShare(numbers) > 0.9 &&
    numbers.some((number, index) => numbers[index + 1]?.startsWith(`${number}.`))
  );
}

const UNIT =
  /^(m[l23²³]?|km|kgs?|t|tn|tons?|lbs?|l|lts?|gal|u|un|und|unid|uds?|pzas?|pto|gl|glb|gbl|ea|each|nr|no|ls|[lsc]f|[sc]y|sq ?(ft|m)|hh|hrs?|mes)\.?$/i;
const LASTING_ID = /^(reference|referencia|uniqueid|idexclusivo|uid)$/;

/** Whether a column's values could be what its heading suggests. */
export function fitsFor(dates: DateReader): Record<Role, (sample: Cell[], label: string) => boolean> {
  const names = (sample: Cell[]): boolean => shareOf(sample, hasLetters) > 0.5;
  const days = (sample: Cell[]): boolean => sample.some(dates);
  const [any, never] = [(): boolean => true, (): boolean => false];
  return {
    activityId: any,
    constraint: (sample) =>
      sample.some((cell) => namesConstraint(cell) && hasLetters(cell) && !isYesOrNo(cell) && !dates(cell)),
    neededBy: days,
    raisedOn: days,
    clearedOn: days,
    kind: (sample) => names(sample) && sample.some(namesConstraint),
    clearedBy: names,
    constraintStatus: names,
    follows: any,
    title: (sample) => shareOf(sample, isWording) > 0.5 && shareOf(sample, looksLikeId) < 0.8,
    start: days,
    finish: days,
    duration: (sample) => shareOf(sample, (cell) => durationOf(cell, '', 5)) >= 0.5,
    crew: (sample) => shareOf(sample, (cell) => crewOf(cell) !== null) >= 0.5,
    outline: areOutlineNumbers,
    level: (sample) => sample.every(isWhole),
    summary: (sample) => sample.every((cell) => /^(yes|no|s[ií]|true|false|verdadero|falso|0|1)$/i.test(textOf(cell))),
    reference: (sample, label) =>
      LASTING_ID.test(nameKey(label).replaceAll('_', '')) ||
      (!areRowNumbers(sample) && (/id|ref|cod/i.test(label) || shareOf(sample, looksLikeId) > 0.5)),
    company: names,
    // Neither a column of ticks and formulas' zeros, nor an area in square metres.
    location: (sample, label) =>
      !sample.every((cell) => /^[x✓✔0]$/i.test(textOf(cell))) && !/\b(m2|m²|sf|sq)/i.test(label),
    // P6's WBS paths are mostly too long for a code, and a few of them would be of no use.
    code: (sample) => shareOf(sample, (cell) => textOf(cell).split(' ')[0].length > LIMITS.code) < 0.5,
    owner: names,
    status: names,
    done: (sample) => sample.every(isYesOrNo),
    percent: (sample) => shareOf(sample, (cell) => percentIn(cell) !== null) > 0.8,
    actualFinish: days,
    active: (sample) => sample.every((cell) => isYesOrNo(cell) || isWhole(cell)),
    unit: (sample) => shareOf(sample, (cell) => UNIT.test(textOf(cell))) >= 0.5,
    quantity: never,
    rowId: (sample) => shareOf(sample, isWhole) >= 0.8,
    sublocation: never,
    room: never,
    note: never,
    week: never,
  };
}
