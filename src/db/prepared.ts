import type { Db } from './localDatabase';

/**
 * Caches the prepared query that `prepare` returns, per `Db`. Drizzle takes longer to build a wide
 * query than SQLite takes to run it, which matters for the queries of every sale.
 */
export function cachePreparedQuery<Query>(prepare: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
