import { readFile, readdir } from 'node:fs/promises';
import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { promisify } from 'node:util';
import { SECOND } from '@tallyho/rules/time';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const MIGRATIONS = new URL('../migrations/', import.meta.url);

// Rows come back in the API's own forms: numbers, YYYY-MM-DD dates and ISO times.
const { NUMERIC, INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(DATE, String);
pg.types.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());
// pg takes its default from USER, which services and containers leave unset.
pg.defaults.user ??= userInfo().username;

/** How long PostgreSQL may leave a trivial request unanswered before it counts as away. */
export const DATABASE_PATIENCE = 5 * SECOND;

// A process that freezes or loses the network inside a transaction must not keep a night locked. Compiling a query
// costs more than any of ours could gain by it.
const SESSION_SETTINGS = `
  set idle_in_transaction_session_timeout = '10s';
  set tcp_keepalives_idle = 5; set tcp_keepalives_interval = 1; set tcp_keepalives_count = 5;
  set tcp_user_timeout = '10s';
  set jit = off; set datestyle = iso`;

export const connectionSettings = (url) => ({
  connectionString: url,
  connectionTimeoutMillis: DATABASE_PATIENCE,
  keepAlive: true,
  keepAliveInitialDelayMillis: DATABASE_PATIENCE,
});

// pg's own promises pin each result until V8's next full collection, which swells a busy process. Its callbacks do not.
class Client extends pg.Client {
  query(config, values, callback) {
    return callback ? super.query(config, values, callback) : promisify(super.query).call(this, config, values);
  }
}

/** Kysely, with its `pool` and with `hangUp()`, which drops every connection and so fails whatever waits on one. */
export function openDatabase(url) {
  const sockets = new Set();
  function newSocket() {
    const socket = new Socket().once('close', () => sockets.delete(socket));
    sockets.add(socket);
    return socket;
  }

  const pool = new pg.Pool({
    ...connectionSettings(url),
    Client,
    stream: newSocket,
    onConnect: (client) => client.query({ text: SESSION_SETTINGS, query_timeout: DATABASE_PATIENCE }),
  });
  // A broken connection fails its query and leaves the pool. Unheard, its error event would end the process too.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  // Kysely cannot name a statement, which the hottest query needs so that it is planned once.
  return Object.assign(db, { pool, hangUp: () => sockets.forEach((socket) => socket.destroy()) });
}

/** The name that the code knows a table or a column by. */
export const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((file) => file.endsWith('.sql'));
  const runFile = (file) => async (db) => sql.raw(await readFile(new URL(file, MIGRATIONS), 'utf8')).execute(db);
  return Object.fromEntries(files.map((file) => [file, { up: runFile(file) }]));
}

/** Other encodings refuse or miscount people's names. One that already holds records must still open. */
async function refuseOtherEncodings(db) {
  const { rows } = await sql`
    select current_setting('server_encoding') as encoding where to_regclass('kysely_migration') is null`.execute(db);
  const { encoding = 'UTF8' } = rows[0] ?? {};
  if (encoding === 'UTF8') return;
  throw new Error(`DATABASE_URL names a database in ${encoding}. Create it with: createdb -E UTF8 -T template0`);
}

/** The migrator holds a lock, so processes that start together migrate once. */
export async function migrate(db) {
  await refuseOtherEncodings(db);
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
