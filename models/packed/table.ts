// Rows as named columns. It knows no field, so a new one needs no new form, and a row lacks nothing that it was given.
import type { Static } from '@sinclair/typebox';
import type { Column } from '../schemas/packed';
import { ColumnReader, ColumnWriter } from './columns';
import { MalformedData, wordAt } from './dictionary';

export type Row = Record<string, unknown>;
export type Columns = Record<string, Static<typeof Column>>;

/** Each column's value for each row. Undefined where the row has the usual one. */
export type Table = Map<string, unknown[]>;

const isWholeNumber = (value: unknown): value is number => Number.isSafeInteger(value) && (value as number) >= 0;
const isEmptyList = (value: unknown): boolean => Array.isArray(value) && value.length === 0;

export const isUsual = (value: unknown, usual: unknown): boolean =>
  value === usual || (isEmptyList(value) && isEmptyList(usual));

export function tableOf(rows: readonly Row[], usual?: Row): Table {
  const table: Table = new Map();
  rows.forEach((row, index) => {
    for (const name in row) {
      const value = row[name];
      if (value === undefined || (usual && isUsual(value, usual[name]))) continue;
      let values = table.get(name);
      if (!values) table.set(name, (values = new Array(rows.length).fill(undefined)));
      values[index] = value;
    }
  });
  return table;
}

/** Sorted, so that chunks number their words alike and compress better together. Undefined is 0. */
function numberWords(values: readonly unknown[]): { words: unknown[]; numbers: number[] } {
  const entryByKey = new Map<unknown, { word: unknown; number: number }>();
  const entries = values.map((word) => {
    if (word === undefined) return undefined;
    const key = typeof word === 'object' && word ? `\0${JSON.stringify(word)}` : word;
    let entry = entryByKey.get(key);
    if (!entry) entryByKey.set(key, (entry = { word, number: 0 }));
    return entry;
  });
  const sorted = [...entryByKey.keys()].sort().map((key) => entryByKey.get(key)!);
  sorted.forEach((entry, index) => (entry.number = index + 1));
  return { words: sorted.map(({ word }) => word), numbers: entries.map((entry) => entry?.number ?? 0) };
}

/** `near` names columns that mostly go with an earlier one, or with '' those that mostly repeat the row above. */
export function packTable(table: Table, blank: Row, near: Record<string, string> = {}): Columns {
  const columns: Columns = {};
  const wordNumbers = new Map<string, number[]>();
  for (const [name, values] of table) {
    const column = new ColumnWriter();
    const usual = blank[name];
    if (isWholeNumber(usual) && values.every((value) => value === undefined || isWholeNumber(value))) {
      for (const value of values) column.addNear((value ?? usual) as number);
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

/** Writes the columns' values into `rows`, which come with their usual values. */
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
