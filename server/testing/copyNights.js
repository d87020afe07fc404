// Nights by the hundred. One is played through the API, and PostgreSQL copies it.
import { sql } from 'kysely';

const COPIED_TABLES = [
  'events',
  'rounds',
  'event_questions',
  'event_teams',
  'score_entries',
  'event_results',
  'question_results',
];
const OWN_IDS = ['id', 'event_id', 'round_id'];

// The foreign keys' checks take most of the time, and the original has passed them. Only a superuser may skip them.
const SKIP_CHECKS = sql`
  select set_config('session_replication_role', 'replica', true) where current_setting('is_superuser') = 'on'`;

function copyOf(column) {
  if (column === 'starts_at') return sql`starts_at - n * interval '1 week'`;
  return OWN_IDS.includes(column) ? sql`md5(${sql.ref(column)} || '/' || n)::uuid` : sql.ref(column);
}

/** Repeats an unpublished night that was marked answer by answer, in each of the `count` weeks before it. */
export async function copyNights(db, eventId, count) {
  for (const table of COPIED_TABLES) {
    const { rows } = await sql`
      select column_name as name from information_schema.columns
      where table_name = ${table} and is_identity = 'NO' and is_generated = 'NEVER'`.execute(db);
    const columns = rows.map(({ name }) => name);
    const copying = sql`
      insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))})
      select ${sql.join(columns.map(copyOf))} from generate_series(1, ${count}::int) n, ${sql.table(table)}
      where ${sql.ref(table === 'events' ? 'id' : 'event_id')} = ${eventId}
      order by n`;
    await db.transaction().execute(async (transaction) => {
      await SKIP_CHECKS.execute(transaction);
      await copying.execute(transaction);
    });
    await sql`vacuum analyze ${sql.table(table)}`.execute(db);
  }
}
