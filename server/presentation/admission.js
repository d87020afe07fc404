import { authorize } from '../core/access.js';
import { notFound } from '../core/errors.js';
import { oneOr404 } from '../core/records.js';
import { findDisplay, renewDisplays } from './pairings.js';

/**
 * Refuses a pass, which is a display's `{code}` or a `hello`, or gives `{member, userIds}`: who it is in the room, and
 * the users whose ended tokens or deleted account could end it.
 */
export async function admit(deps, eventId, { code, token, role, deviceId }) {
  const { db } = deps;
  const { ownerId } = await oneOr404(db.selectFrom('events').select('ownerId').where('id', '=', eventId), 'event');
  if (code) {
    const display = await findDisplay(deps, eventId, code);
    if (!display) throw notFound('pairing');
    await renewDisplays(deps, [display.id]);
    return { member: { role: 'display', displayId: display.id }, userIds: [ownerId] };
  }
  const { userId } = await authorize(deps, token, 'eventStaff', eventId);
  const { name } = await oneOr404(
    db.selectFrom('users').select('displayName as name').where('id', '=', userId),
    'user',
  );
  return { member: { role, deviceId, name }, userIds: [ownerId, userId] };
}
