import pg from 'pg';

export function openPool(url: string, max: number = 10): pg.Pool {
  const types = new pg.TypeOverrides();
  // Instants and counts are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, max, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A database restart must not end the process. The query that it interrupts reports the error.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}
