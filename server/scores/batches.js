import { DAY } from '@tallyho/rules/time';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { badRequest, conflict } from '../core/errors.js';
import { changeEvent, holdEvent } from '../events/changeEvent.js';
import { loadEvent } from '../events/loadEvent.js';
import { storeResults } from '../events/results.js';
import { loadRevision, nextRevision } from './changes.js';
import { parseEdit } from './editShape.js';
import { settleEdits } from './settleEdits.js';

const teamIdsOf = (edits) => [...new Set(edits.map((edit) => edit.teamId).filter(Boolean))];

async function loadFirstOutcomes(db, eventId, edits) {
  const rows = await db
    .selectFrom('scoreEdits')
    .select(['opId', 'outcome', 'message'])
    .where('eventId', '=', eventId)
    .where('opId', '=', sql`any(${edits.map((edit) => edit.opId)}::uuid[])`)
    .orderBy('revision', 'desc')
    .execute();
  return new Map(rows.map((row) => [row.opId, row]));
}

async function settleNewEdits(deps, eventId, edits) {
  const { db } = deps;
  await holdEvent(db, eventId, { teamIds: teamIdsOf(edits) });
  const outcomes = await loadFirstOutcomes(db, eventId, edits);
  const fresh = new Map();
  for (const edit of edits) if (!outcomes.has(edit.opId) && !fresh.has(edit.opId)) fresh.set(edit.opId, edit);
  if (fresh.size === 0) {
    const { revision } = await loadRevision(db, eventId);
    return { outcomes, changes: { from: revision, revision, entries: [], held: [], clashes: [] } };
  }

  const event = await loadEvent(deps, eventId);
  const revision = await nextRevision(db, eventId);
  const { history, changes } = await settleEdits(deps, event, [...fresh.values()], { revision });
  for (const row of history) outcomes.set(row.opId, row);
  return { outcomes, changes };
}

/** Answers for each edit of a batch on its own. `scorer` is `{updatedBy, deviceId}`. */
export async function receiveBatch(deps, eventId, sent, scorer) {
  const edits = sent.map((edit) => Object.assign(parseEdit(edit), scorer));
  const named = edits.filter((edit) => edit.opId);
  const { outcomes, changes } = await deps.db
    .transaction()
    .execute((db) => settleNewEdits({ ...deps, db }, eventId, named));
  if (changes.revision > changes.from) deps.bus.publish({ type: 'scores', eventId, ...changes });

  const results = edits.map(({ opId, problem }, place) => {
    const { outcome, message } = outcomes.get(opId) ?? { outcome: 'rejected', message: problem };
    const sentId = sent[place]?.opId;
    return { opId: typeof sentId === 'string' ? sentId : null, outcome, message: message ?? undefined };
  });
  return { results, changes };
}

/** Changes a completed event's scores and results together, or not at all. It never leaves the standings meanwhile. */
export async function correctScores(deps, eventId, values, scorer) {
  // A stamp from the future is brought back to just after the entry that stands, so a correction always wins.
  const stampOf = (place) => new Date(deps.clock().getTime() + DAY + place).toISOString();
  const edits = values.map((edit, place) => ({ ...edit, ...scorer, opId: randomUUID(), updatedAt: stampOf(place) }));

  async function correct(locked, event) {
    if (event.status !== 'completed') throw conflict('not_completed', 'Only a completed event can be corrected');
    const revision = await nextRevision(locked.db, eventId);
    const settled = await settleEdits(locked, { ...event, status: 'live' }, edits, { revision });
    const refused = settled.history.find((row) => row.message);
    if (refused) throw badRequest(refused.message);
    await storeResults(locked.db, [eventId]);
    return settled;
  }

  const { history, changes } = await changeEvent(deps, eventId, correct, { teamIds: teamIdsOf(edits) });
  deps.bus.publish({ type: 'scores', eventId, ...changes });
  return { results: history.map(({ opId, outcome }) => ({ opId, outcome })), changes };
}
