import { LIMITS } from '@tallyho/rules/limits';
import { DAY } from '@tallyho/rules/time';
import { readEmail } from '../accounts/readEmail.js';
import { announceEndedTokens, newToken } from '../accounts/tokens.js';
import { getUser } from '../accounts/users.js';
import { withAllowances } from '../core/allowances.js';
import { conflict, refuseProblems } from '../core/errors.js';
import { oneOr404, ownedBy } from '../core/records.js';
import { invitationMail } from './invitationMail.js';
import { addressOf, getInvitation } from './selectInvitations.js';

const dailyAllowance = (ownerId) => ({
  key: ['invitations'],
  userId: ownerId,
  limit: LIMITS.invitationsPerDay,
  windowMs: DAY,
  message: `You can send ${LIMITS.invitationsPerDay} invitations a day. Try again tomorrow.`,
});

/** Gives whether the invitation is new. One whose mail cannot be sent is taken back. */
async function storeAndSend({ db, mailer, publicUrl }, { id, eventId, email }) {
  const created = await db
    .insertInto('invitations')
    .values({ id, eventId, email })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return false;
  try {
    await mailer.send(invitationMail(await getInvitation(db, eventId, email), publicUrl));
    return true;
  } catch (error) {
    await db.deleteFrom('invitations').where('id', '=', created.id).where('acceptedBy', 'is', null).execute();
    throw error;
  }
}

/** Inviting an address again gives its invitation back, and sends no second mail. */
export async function inviteCoHost(deps, ownerId, eventId, typedEmail, id) {
  const { db } = deps;
  const email = readEmail(typedEmail);
  const { status } = await oneOr404(db.selectFrom('events').select('status').$call(ownedBy(ownerId, eventId)), 'event');
  if (status === 'cancelled') throw conflict('event_cancelled', 'A cancelled event needs no co-host');
  if (email === (await getUser(db, ownerId)).email) refuseProblems({ email: 'That is your own address' });

  const invite = () => storeAndSend(deps, { id, eventId, email });
  await withAllowances(deps, [dailyAllowance(ownerId)], invite, (isNew) => !isNew);
  return getInvitation(db, eventId, email);
}

/** Gives a token for that event alone, which ends with the caller's sign-in. */
export async function acceptInvitation(deps, { userId, signInId }, invitationId) {
  const { token, tokenHash } = newToken();
  const { eventId } = await deps.db.transaction().execute(async (db) => {
    const accepting = db
      .updateTable('invitations')
      .set({ acceptedBy: userId })
      .where('id', '=', invitationId)
      .where('email', '=', addressOf(db, userId));
    const accepted = await oneOr404(accepting.returning('eventId'), 'invitation');
    await db.insertInto('coHostTokens').values({ tokenHash, invitationId, signInId }).execute();
    return accepted;
  });
  deps.bus.publish({ type: 'event_changed', eventId });
  return { token, eventId };
}

async function removeInvitation(deps, id, whose) {
  const removing = deps.db.deleteFrom('invitations').where('id', '=', id).where(whose);
  const { eventId, acceptedBy } = await oneOr404(removing.returning(['eventId', 'acceptedBy']), 'invitation');
  if (!acceptedBy) return;
  announceEndedTokens(deps, acceptedBy);
  deps.bus.publish({ type: 'event_changed', eventId });
}

export const revokeInvitation = (deps, eventId, id) => removeInvitation(deps, id, (eb) => eb('eventId', '=', eventId));

export const declineInvitation = (deps, userId, id) =>
  removeInvitation(deps, id, (eb) => eb('email', '=', addressOf(deps.db, userId)));
