import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './tables';

/**
 * For a query that nearly every request runs: building its SQL takes longer than running it, so that is done once.
 * The query's parameters must be exactly `values`, in their order.
 */
export function compiledOnce<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
): (db: Db, ...values: Values) => Promise<Row[]> {
  const queries = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return async (db, ...parameters) => {
    const { adapter } = db.getExecutor();
    const query = queries.get(adapter) ?? build(db, ...parameters).compile();
    queries.set(adapter, query);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
