// An event's presentation state and its control. Each write names the state it follows, so only one process's counts.
import { settleControl } from '@tallyho/rules/control';
import { OPENING_STATE } from '@tallyho/rules/presentation';

// A slide's position outlives a killed server without waiting for the disk, which would double each command's time.
const STORE_COMMAND = `
  update presentations
  set seq = $3, slide_index = $4, slide_key = $5, revealed = $6, blanked = $7, standings_page = $8, countdown = $9,
    absent_controller_id = null
  where event_id = $1 and controller_id = $2 and seq = $3 - 1
    and set_config('synchronous_commit', 'off', true) = 'off'`;

/** Stores the state that a command led to. False if the stored `seq` or controller is no longer the one it followed. */
export async function storeCommand(db, eventId, state) {
  const { controllerId, seq, slideIndex, slideKey, revealed, blanked, standingsPage, countdown } = state;
  const values = [eventId, controllerId, seq, slideIndex, slideKey, revealed, blanked, standingsPage, countdown];
  // Named, so that PostgreSQL plans it once for each connection.
  const { rowCount } = await db.pool.query({ name: 'store_command', text: STORE_COMMAND, values });
  return rowCount > 0;
}

const changeControl = (db, eventId, control) =>
  db.updateTable('presentations').set(control).where('eventId', '=', eventId);

export const giveControl = (db, eventId, deviceId) =>
  changeControl(db, eventId, { controllerId: deviceId, absentControllerId: null }).execute();

async function loadState(db, eventId) {
  const stored = await db.selectFrom('presentations').selectAll().where('eventId', '=', eventId).executeTakeFirst();
  if (stored) return stored;
  await db
    .insertInto('presentations')
    .values({ eventId, ...OPENING_STATE })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return loadState(db, eventId);
}

/** `{state, controlMoved}` once control is settled among these connected remotes. */
export async function loadSettledState(db, eventId, deviceIds) {
  const stored = await loadState(db, eventId);
  const control = settleControl(stored, deviceIds);
  if (control.controllerId === stored.controllerId) return { state: stored, controlMoved: false };
  const state = await changeControl(db, eventId, control)
    .where('seq', '=', stored.seq)
    .where('controllerId', 'is not distinct from', stored.controllerId)
    .returningAll()
    .executeTakeFirst();
  return state ? { state, controlMoved: true } : loadSettledState(db, eventId, deviceIds);
}
