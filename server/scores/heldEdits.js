/**
 * A choice of held edits is `{heldFor?, teamId?, upTo?}`. `upTo` is the revision that the owner was shown, so that an
 * edit which arrives a moment later is never applied or discarded unseen.
 */
import { beats } from '@tallyho/rules/entries';
import { HOLD_MESSAGES } from '@tallyho/rules/outcomes';
import { conflict } from '../core/errors.js';
import { asList } from '../core/records.js';
import { changeEvent } from '../events/changeEvent.js';
import { loadEvent } from '../events/loadEvent.js';
import { nextRevision } from './changes.js';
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
  const items = rows.map(({ entry, ...row }) => ({ ...entry, ...row, message: HOLD_MESSAGES[row.heldFor] }));
  return asList(items);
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

function takeHeld(db, eventId, { upTo, ...alike }) {
  return db
    .deleteFrom('heldEdits')
    .where((eb) => eb.and({ eventId, ...alike }))
    .$if(upTo !== undefined, (query) => query.where('revision', '<=', upTo))
    .returning(['opId', 'teamId', 'entry', 'updatedBy'])
    .execute();
}

async function release(deps, event, choice) {
  const taken = await takeHeld(deps.db, event.id, choice);
  if (taken.length === 0) return 0;
  const revision = await nextRevision(deps.db, event.id, { rebuilt: true });
  const edits = taken.map(({ entry, updatedBy }) => ({ ...entry, updatedBy })).sort((a, b) => (beats(a, b) ? 1 : -1));
  const { history } = await settleEdits(deps, event, edits, { revision, wasHeld: true });
  return history.filter((row) => !row.heldFor).length;
}

async function discard({ db, clock }, event, choice) {
  const taken = await takeHeld(db, event.id, choice);
  const rows = taken.map((row) => ({ ...row, outcome: 'discarded', receivedAt: clock() }));
  await appendHistory(db, event.id, await nextRevision(db, event.id, { rebuilt: true }), rows);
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
