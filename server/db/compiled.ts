import assert from 'node:assert/strict';
import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './tables';

/** A compiled query holds on to its first values. */
const LENGTHS_KEPT = 8;

/** A list gives a parameter for each item, and a list of rows one for each cell. */
function parametersOf(values: unknown[]): unknown[] {
  const parameters: unknown[] = [];
  for (const value of values.flat()) {
    if (typeof value === 'object' && value !== null) parameters.push(...Object.values(value));
    else parameters.push(value);
  }
  return parameters;
}

/**
 * For a query that runs with every edit: building its SQL takes longer than running it, so that is done once for each
 * length of its list, if it has one. The query's parameters must be exactly `values`, in their order.
 */
export function compiledOnce<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
): (db: Db, ...values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<DialectAdapter, Map<number, CompiledQuery<Row>>>();
  return async (db, ...values) => {
    const { adapter } = db.getExecutor();
    const parameters = parametersOf(values);
    const known = byDialect.get(adapter) ?? new Map<number, CompiledQuery<Row>>();
    let query = known.get(parameters.length);
    if (!query) {
      query = build(db, ...values).compile();
      assert.deepEqual(query.parameters, parameters);
      if (known.size >= LENGTHS_KEPT) known.clear();
      byDialect.set(adapter, known.set(parameters.length, query));
    }
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
