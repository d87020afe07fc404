import { sql } from 'kysely';

/** Runs `read(deps)` on one snapshot, so that a change that lands meanwhile is wholly in or wholly out. */
export const inSnapshot = (deps, read) =>
  deps.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => read({ ...deps, db }));

/** PostgreSQL ends a transaction of ours that sends nothing for ten seconds. This gives one longer. */
export const allowPauses = (transaction, milliseconds) =>
  sql`set local idle_in_transaction_session_timeout = ${sql.lit(milliseconds)}`.execute(transaction);
