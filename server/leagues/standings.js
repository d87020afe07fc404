import { rankLeague } from '@tallyho/rules/standings';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { loadSeasons } from './seasons.js';

const CACHED_ROWS = 20_000;
const EMPTY_TABLE = { items: [], nightCount: 0 };

const tablesByStamp = new LRUCache({ maxSize: CACHED_ROWS, sizeCalculation: ({ items }) => items.length + 1 });

/** `{items, nightCount}` by league id. A table is worked out again whenever any row behind it has been written. */
export async function leagueTables(db, leagueIds) {
  const { rows } = await sql`select id, season_stamp(id) as stamp from unnest(${leagueIds}::uuid[]) id`.execute(db);
  const stamps = new Map(rows.map(({ id, stamp }) => [id, stamp]));
  const tables = new Map(rows.map(({ id, stamp }) => [id, tablesByStamp.get(stamp) ?? EMPTY_TABLE]));
  const unknownIds = leagueIds.filter((id) => tables.get(id) === EMPTY_TABLE);
  for (const season of unknownIds.length > 0 ? await loadSeasons(db, unknownIds) : []) {
    const table = { items: rankLeague(season), nightCount: season.nights.length };
    tablesByStamp.set(stamps.get(season.league.id), table);
    tables.set(season.league.id, table);
  }
  return tables;
}

/** A league's standings rows, in order. */
export const leagueStandings = async (db, leagueId) => (await leagueTables(db, [leagueId])).get(leagueId).items;
