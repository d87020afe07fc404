// Writes any number of rows in one statement each, as a single JSON parameter.
import { entryKey } from '@tallyho/rules/entries';
import { sql } from 'kysely';

const withRows = (asRow, statement) => async (db, eventId, revision, records) => {
  if (records.length === 0) return;
  await statement(sql`${eventId}::uuid, ${revision}::integer`, JSON.stringify(records.map(asRow))).execute(db);
};

// A scorer's id goes only into columns, which deleting their account empties.
const unsigned = ({ updatedBy, ...entry }) => entry;

export const saveEntries = withRows(
  (entry) => ({ key: entryKey(entry), ...entry }),
  (shared, rows) => sql`
    insert into score_entries (event_id, revision, key, kind, team_id, round_id, question_id, adjustment_id,
      correct, wager, clue_index, points, reason, voided, guess, op_id, updated_at, updated_by, device_id)
    select ${shared}, * from json_to_recordset(${rows}) as sent (
      key text, kind text, "teamId" uuid, "roundId" uuid, "questionId" uuid, "adjustmentId" uuid,
      correct boolean, wager integer, "clueIndex" integer, points numeric, reason text, voided boolean, guess float8,
      "opId" uuid, "updatedAt" timestamptz, "updatedBy" uuid, "deviceId" text)
    on conflict (event_id, key) do update set
      revision = excluded.revision, team_id = excluded.team_id, round_id = excluded.round_id,
      correct = excluded.correct, wager = excluded.wager, clue_index = excluded.clue_index, points = excluded.points,
      reason = excluded.reason, voided = excluded.voided, guess = excluded.guess, op_id = excluded.op_id,
      updated_at = excluded.updated_at, updated_by = excluded.updated_by, device_id = excluded.device_id`,
);

export const appendHistory = withRows(
  (row) => ({ ...row, entry: row.entry && unsigned(row.entry) }),
  (shared, rows) => sql`
    insert into score_edits (event_id, revision, op_id, outcome, message, team_id, entry, updated_by, received_at)
    select ${shared}, * from json_to_recordset(${rows}) as sent (
      "opId" uuid, outcome text, message text, "teamId" uuid, entry json, "updatedBy" uuid, "receivedAt" timestamptz)`,
);

export const saveHeld = withRows(
  (row) => ({ key: entryKey(row.entry), ...row, entry: unsigned(row.entry) }),
  (shared, rows) => sql`
    insert into held_edits (event_id, revision, op_id, held_for, key, team_id, entry, updated_by)
    select ${shared}, * from json_to_recordset(${rows}) as sent (
      "opId" uuid, "heldFor" text, key text, "teamId" uuid, entry json, "updatedBy" uuid)`,
);

export const saveClashes = withRows(
  ({ winner, loser, ...clash }) => ({
    id: clash.id,
    clash: { ...clash, winner: unsigned(winner), loser: unsigned(loser) },
    winnerId: winner.updatedBy,
    loserId: loser.updatedBy,
  }),
  (shared, rows) => sql`
    insert into score_clashes (event_id, revision, id, clash, winner_id, loser_id)
    select ${shared}, * from json_to_recordset(${rows}) as sent (id text, clash json, "winnerId" uuid, "loserId" uuid)
    on conflict do nothing`,
);
