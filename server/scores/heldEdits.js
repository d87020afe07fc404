/**
 * A choice of held edits is `{heldFor?, teamId?, upTo?}`. `upTo` is the revision that the owner was shown, so that an
 * edit which arrives a moment later is never applied or discarded unseen.
 */
import { HOLD_MESSAGES } from '@tallyho/rules/outcomes';
import { inBatches, mapInBatches } from '../core/batches.js';
import { conflict } from '../core/errors.js';
import { asList } from '../core/records.js';
import { changeEvent } from '../events/changeEvent.js';
import { loadEvent } from '../events/loadEvent.js';
import { nextRevision } from './changes.js';
import { entryStamp } from './history.js';
import { appendHistory } from './scoreTables.js';
import { settleEdits } from './settleEdits.js';

export async function listHeldEdits(db, eventId) {
  const rows = await db
    .selectFrom('heldEdits')
    .leftJoin('users', 'users.id', 'updatedBy')
    .leftJoin('teams', 'teams.id', 'teamId')
    .select(['entry', 'heldFor', 'revision', 'updatedBy', 'displayName as updatedByName', 'teams.name as teamName'])
    .where('eventId', '=', eventId)
    .orderBy('revision')
    .execute();
  const asItem = ({ entry, ...row }) => ({ message: HOLD_MESSAGES[row.heldFor], ...entry, ...row });
  return asList(await mapInBatches(rows, asItem));
}

/** The owner's events whose held edits need a decision, each with the `count` of entries that they are for. */
export async function listEventsWithHeldEdits(db, ownerId) {
  const items = await db
    .selectFrom('heldEdits')
    .innerJoin('events', 'events.id', 'eventId')
    .select((eb) => ['events.id', 'title', eb.fn.count('key').distinct().as('count')])
    .where('ownerId', '=', ownerId)
    .where((eb) => eb('heldFor', '<>', 'notLive').or('status', '<>', 'scheduled'))
    .groupBy('events.id')
    .orderBy('startsAt', 'desc')
    .execute();
  return asList(items);
}

/** Removes the chosen edits, and gives them in the order that they were made. */
function takeHeld(db, eventId, { upTo, ...alike }) {
  const removing = (query) =>
    query
      .deleteFrom('heldEdits')
      .where((eb) => eb.and({ eventId, ...alike }))
      .$if(upTo !== undefined, (chosen) => chosen.where('revision', '<=', upTo))
      .returning(['opId', 'teamId', 'entry', 'updatedBy']);
  return db.with('taken', removing).selectFrom('taken').selectAll().orderBy(entryStamp).orderBy('opId').execute();
}

async function release(deps, event, choice) {
  const taken = await takeHeld(deps.db, event.id, choice);
  if (taken.length === 0) return 0;
  const revision = await nextRevision(deps.db, event.id, { rebuilt: true });
  const edits = taken.map(({ entry, updatedBy }) => Object.assign(entry, { updatedBy }));
  let released = 0;
  for await (const batch of inBatches(edits)) {
    const { history } = await settleEdits(deps, event, batch, { revision, wasHeld: true });
    released += history.filter((row) => !row.heldFor).length;
  }
  return released;
}

async function discard({ db, clock }, event, choice) {
  const taken = await takeHeld(db, event.id, choice);
  const revision = await nextRevision(db, event.id, { rebuilt: true });
  const asDiscarded = (row) => ({ outcome: 'discarded', receivedAt: clock(), ...row });
  for await (const batch of inBatches(taken)) await appendHistory(db, event.id, revision, batch.map(asDiscarded));
  return taken.length;
}

function releaseIfOpen(deps, event, choice) {
  if (event.status === 'cancelled') throw conflict('cancelled', 'A cancelled event takes no more scores');
  if (event.status !== 'live' && event.status !== 'scheduled') throw conflict('not_live', 'Reopen the event first');
  return release(deps, event, choice);
}

const deciding = (decide) => async (deps, eventId, choice) => {
  const count = await changeEvent(deps, eventId, (locked, event) => decide(locked, event, choice));
  deps.bus.publish({ type: 'scores', eventId });
  return { count };
};

export const applyHeldEdits = deciding(releaseIfOpen);
export const discardHeldEdits = deciding(discard);

/** Call it in the transaction that makes the event live, once the status is set. */
export const applyEditsHeldUntilLive = async (deps, eventId) =>
  release(deps, await loadEvent(deps, eventId), { heldFor: 'notLive' });
