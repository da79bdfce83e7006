// Rows as named columns. It knows no field, so a new one needs no new form, and a row lacks nothing that it was given.
import type { Static } from '@sinclair/typebox';
import type { Column } from '../schemas/packed';
import { ColumnReader, ColumnWriter } from './columns';
import { MalformedData, wordAt } from './dictionary';

export type Row = Record<string, unknown>;
export type Columns = Record<string, Static<typeof Column>>;

const isWholeNumber = (value: unknown): value is number => Number.isSafeInteger(value) && (value as number) >= 0;
const isEmptyList = (value: unknown): boolean => Array.isArray(value) && value.length === 0;

/** Sorted, so that chunks number their words alike and compress better together. Undefined is 0. */
function numberWords(values: readonly unknown[]): { words: unknown[]; numbers: number[] } {
  const keys = values.map((value) => (typeof value === 'object' && value ? `\0${JSON.stringify(value)}` : value));
  const wordByKey = new Map<unknown, unknown>();
  keys.forEach((key, row) => key !== undefined && wordByKey.set(key, values[row]));
  const sorted = [...wordByKey.keys()].sort();
  const numberByKey = new Map(sorted.map((key, index) => [key, index + 1]));
  return { words: sorted.map((key) => wordByKey.get(key)), numbers: keys.map((key) => numberByKey.get(key) ?? 0) };
}

/**
 * Only what differs from each row's `expected` values is written. `near` names columns that mostly go with an earlier
 * one, or with '' those that mostly repeat the row above.
 */
export function packTable(rows: readonly Row[], expected: (row: number) => Row, near: Record<string, string>): Columns {
  const valuesByName = new Map<string, unknown[]>();
  rows.forEach((row, index) => {
    const usual = expected(index);
    for (const name in row) {
      const value = row[name];
      if (value === usual[name] || (isEmptyList(value) && isEmptyList(usual[name]))) continue;
      if (!valuesByName.has(name)) valuesByName.set(name, new Array(rows.length).fill(undefined));
      valuesByName.get(name)![index] = value;
    }
  });

  const columns: Columns = {};
  const wordNumbers = new Map<string, number[]>();
  for (const [name, values] of valuesByName) {
    const column = new ColumnWriter();
    if (rows.every((row) => isWholeNumber(row[name])) && isWholeNumber(expected(0)[name])) {
      for (const row of rows) column.addNear(row[name] as number);
      columns[name] = { numbers: column.text };
      continue;
    }
    const { words, numbers } = numberWords(values);
    const keys = wordNumbers.get(near[name]);
    const isNear = keys !== undefined || near[name] === '';
    numbers.forEach((number, row) => (isNear ? column.addNear(number, keys?.[row]) : column.add(number)));
    columns[name] = { words, numbers: column.text, ...(isNear && { near: near[name] }) };
    wordNumbers.set(name, numbers);
  }
  return columns;
}

/** Writes the columns' values into `rows`, which come with their expected values. */
export function unpackTable(columns: Columns, rows: readonly Row[]): void {
  const wordNumbers = new Map<string | undefined, number[]>();
  for (const [name, { words, numbers: text, near }] of Object.entries(columns)) {
    const column = new ColumnReader(text);
    const keys = wordNumbers.get(near);
    if (near && !keys) throw new MalformedData('A column follows one that is missing');
    const numbers = rows.map((row, index) => {
      const number = words && near === undefined ? column.next() : column.nextNear(keys?.[index]);
      if (!words) row[name] = number;
      else if (number > 0) row[name] = wordAt(words, number);
      return number;
    });
    if (!column.isAtEnd) throw new MalformedData('Columns differ in length');
    if (words) wordNumbers.set(name, numbers);
  }
}
