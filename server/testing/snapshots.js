import { sql } from 'kysely';

/** `take()` gives all of a small database as one JSON text, and `restore(text)` puts it back. */
export async function snapshotsOf(db) {
  const tables = (await db.withoutPlugins().introspection.getTables()).filter((table) => !table.isView);
  const forEach = (clause) =>
    sql.join(tables.map(({ name }) => clause(sql.id(name), sql.lit(name), sql.id(`${name}_`))));

  const rowsOf = (table, name) => sql`${name}, (select json_agg(whole order by whole::text) from ${table} whole)`;
  const take = async () =>
    (await sql`select json_build_object(${forEach(rowsOf)})::text as all`.execute(db)).rows[0].all;

  // One statement for all tables, at whose end the foreign keys hold again.
  async function restore(snapshot) {
    await sql`with ${forEach((table, name, step) => sql`${step} as (delete from ${table})`)} select`.execute(db);
    const refill = (table, name, step) => sql`${step} as (
      insert into ${table} overriding system value
      select rows.* from kept, jsonb_populate_recordset(null::${table}, nullif(tables -> ${name}, 'null')) rows)`;
    await sql`with kept as (select ${snapshot}::jsonb as tables), ${forEach(refill)} select`.execute(db);
  }

  return { take, restore };
}
