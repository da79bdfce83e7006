import type { ColumnBuilderCallback } from 'kysely';

export const key: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

export const required: ColumnBuilderCallback = (column) => column.notNull();

export const startsAs =
  (value: string | number): ColumnBuilderCallback =>
  (column) =>
    column.notNull().defaultTo(value);

/** The row is deleted with the row that it names. */
export const belongsTo =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');
