import { sql } from 'kysely';
import { camelCase } from '../core/database.js';

/** The whole database as `{[table]: rows}`, each row as JSON text. It finds the tables by itself, new ones too. */
export async function everyRow(db) {
  const dump = {};
  const tables = await db.withoutPlugins().introspection.getTables();
  for (const { name } of tables.filter((table) => !table.isView)) {
    const { rows } = await sql`select to_jsonb(whole)::text as text from ${sql.id(name)} as whole order by 1`.execute(
      db,
    );
    dump[camelCase(name)] = rows.map(({ text }) => text);
  }
  return dump;
}
