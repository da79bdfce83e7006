import { LIMITS } from '../../../constants/limits';
import { foldText } from '../../text';
import { type Cell, textOf } from '../table';

const AMOUNT = /^(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?([a-z. ]*)\??$/;

function amountOf(cell: Cell): { amount: number; unit: string } | null {
  if (typeof cell === 'number') return cell >= 0 ? { amount: cell, unit: '' } : null;
  const match = AMOUNT.exec(foldText(textOf(cell)));
  return match && { amount: Number(match[1].replace(',', '.')), unit: match[2] };
}

/** A number, also as a CSV file writes it: `120.5`, `120,5` or `1,234.50`. */
export function numberIn(cell: Cell): number | null {
  if (typeof cell === 'number') return cell;
  const text = textOf(cell).replace(/(?<=\d)[ ,.'](?=\d{3}[.,])/g, '');
  return /^-?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : null;
}

const PEOPLE = /^(|men|man|people|persons?|pers\.?|personas?|ppl|pax|workers?|guys|hombres?|trabajador(es)?|obreros?)$/;

/** A headcount: `5`, `5.0`, `5 men`. Null for anything else. */
export function crewOf(cell: Cell): number | null {
  const read = amountOf(cell);
  return read && PEOPLE.test(read.unit) && read.amount <= LIMITS.crewSize ? Math.ceil(read.amount) : null;
}

export interface Duration {
  days: number;
  /** Calendar days, as MS Project's `edays`. Otherwise working days. */
  elapsed: boolean;
}

const HOURS_A_DAY = 8;
const LONGEST_DURATION = 3_660;
const UNITS = {
  elapsed: /\b(ed|edays?|cd|calendar|corridos?|naturales|calendario|diast)\b/,
  hours: /\b(h|hrs?|hours?|horas?)\b/,
  weeks: /\b(w|wks?|weeks?|s|sems?|semanas?)\b/,
  months: /\b(mos?|mons?|months?|mes|meses|ms|mss)\b/,
  days: /\b(d|wd|days?|dias?)\b/,
};

/** `5`, `5d`, `2 wks`, `16h`, `3 días?`. A bare number is in the unit that its column's heading names, or in days. */
export function durationOf(cell: Cell, heading: string, daysAWeek: number): Duration | null {
  const read = amountOf(cell);
  if (!read) return null;
  const words = read.unit || foldText(heading).replaceAll('_', ' ');
  const unit = (Object.keys(UNITS) as (keyof typeof UNITS)[]).find((each) => UNITS[each].test(words));
  if (read.unit && !unit) return null;
  const scale = { elapsed: 1, hours: 1 / HOURS_A_DAY, weeks: daysAWeek, months: 4 * daysAWeek, days: 1 }[
    unit ?? 'days'
  ];
  const days = Math.max(Math.ceil(read.amount * scale), 1);
  return days <= LONGEST_DURATION ? { days, elapsed: unit === 'elapsed' } : null;
}
