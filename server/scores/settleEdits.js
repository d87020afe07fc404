import { HOLD_MESSAGES, contest, gateOf } from '@tallyho/rules/outcomes';
import { clampStamps, isAhead } from '@tallyho/rules/stamps';
import { sql } from 'kysely';
import { loadClashes } from './changes.js';
import { loadRivals } from './loadEntries.js';
import { appendHistory, saveClashes, saveEntries, saveHeld } from './scoreTables.js';

async function loadAbsentTeams(db, event, edits) {
  const present = new Set(event.teams.map((team) => team.teamId));
  const teamIds = [...new Set(edits.map((edit) => edit.teamId))].filter((teamId) => teamId && !present.has(teamId));
  if (teamIds.length === 0) return [];
  const { rows } = await sql`
    select id, merged_into_id,
      array(select round_id from dropped_rounds where team_id = teams.id) as dropped_round_ids,
      coalesce(merged_into_id, id) in (
        select coalesce(gone.merged_into_id, gone.id)
        from departed_teams join teams as gone on gone.id = team_id where event_id = ${event.id}
      ) as departed
    from teams where owner_id = ${event.ownerId} and id = any(${teamIds}::uuid[])`.execute(db);
  return rows;
}

async function withTrueStamps(db, eventId, entries, rivals, now) {
  if (!entries.some((entry) => isAhead(entry, now))) return entries;
  const held = await db.selectFrom('heldEdits').select('entry').where('eventId', '=', eventId).execute();
  return clampStamps(entries, [...rivals, ...held.map((row) => row.entry)], now);
}

/**
 * Decides and stores edits, each with its `updatedBy` and a different `opId`, while the event is locked. One that could
 * not be read brings its `problem`. One that `wasHeld` stays held if it no longer fits, since
 * its scorer is not there to hear of a rejection.
 */
export async function settleEdits({ db, clock }, event, edits, { revision, wasHeld }) {
  const receivedAt = clock();
  const admit = gateOf(event, await loadAbsentTeams(db, event, edits));
  const verdicts = edits.map((edit) => {
    const verdict = edit.problem ? edit : admit(edit);
    return verdict.problem && wasHeld ? { entry: edit, heldFor: 'unfit' } : verdict;
  });

  const admitted = verdicts.filter((verdict) => verdict.entry);
  const asSent = admitted.map((verdict) => verdict.entry);
  const rivals = await loadRivals(db, event, asSent);
  const stamped = await withTrueStamps(db, event.id, asSent, rivals, receivedAt.getTime());
  admitted.forEach((verdict, place) => (verdict.entry = stamped[place]));
  const contenders = admitted.filter((verdict) => !verdict.heldFor).map((verdict) => verdict.entry);
  const { applied, entries, clashes } = contest(event, contenders, rivals);

  function outcomeOf(opId, { problem, heldFor }) {
    if (problem) return { outcome: 'rejected', message: problem };
    if (heldFor) return { outcome: 'held', message: HOLD_MESSAGES[heldFor] };
    return { outcome: applied.has(opId) ? 'applied' : 'superseded' };
  }

  const received = receivedAt.toISOString();
  const history = edits.map(({ opId, updatedBy }, place) => {
    const { entry, heldFor } = verdicts[place];
    const outcome = outcomeOf(opId, verdicts[place]);
    return { opId, updatedBy, receivedAt: received, teamId: entry?.teamId, entry, heldFor, ...outcome };
  });
  const held = history.filter((row) => row.heldFor);

  await appendHistory(db, event.id, revision, history);
  await saveEntries(db, event.id, revision, entries);
  await saveHeld(db, event.id, revision, held);
  await saveClashes(db, event.id, revision, clashes);

  const from = revision - 1;
  const changes = {
    from,
    revision,
    entries,
    held: held.map(({ entry, heldFor }) => ({ heldFor, ...entry })),
    clashes: clashes.length > 0 ? await loadClashes(db, event.id, from) : [],
  };
  return { history, changes };
}
