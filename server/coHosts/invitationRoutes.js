import { z } from 'zod';
import { created, forAccount, forOwner, noContent } from '../core/routeOptions.js';
import { id, paging, text } from '../core/shapes.js';
import { acceptInvitation, declineInvitation, inviteCoHost, revokeInvitation } from './invitations.js';
import { listForEvent, listReceived, listSent } from './selectInvitations.js';

const querystring = z.object(paging);

export default async function invitationRoutes(app, deps) {
  const { db } = deps;

  app.get(
    '/events/:id/invitations',
    forOwner("List an event's co-hosts and invitations", { querystring }),
    ({ params, query }) => listForEvent(db, params.id, query),
  );

  app.post(
    '/events/:id/invitations',
    forOwner('Invite a co-host by e-mail', { body: z.object({ id: id.optional(), email: text }) }),
    created(({ caller, params, body }) => inviteCoHost(deps, caller.userId, params.id, body.email, body.id)),
  );

  app.delete(
    '/events/:id/invitations/:invitationId',
    forOwner('Revoke an invitation and end its tokens'),
    noContent(({ params }) => revokeInvitation(deps, params.id, params.invitationId)),
  );

  app.get(
    '/invitations/sent',
    forAccount('List the invitations to all of your events', { querystring }),
    ({ caller, query }) => listSent(db, caller.userId, query),
  );

  app.get(
    '/invitations',
    forAccount('List your invitations to nights that are not over', { querystring }),
    ({ caller, query }) => listReceived(db, caller.userId, query),
  );

  app.post(
    '/invitations/:id/accept',
    forAccount('Accept an invitation, for a token limited to its event'),
    ({ caller, params }) => acceptInvitation(deps, caller, params.id),
  );

  app.delete(
    '/invitations/:id',
    forAccount('Decline an invitation, or stop co-hosting'),
    noContent(({ caller, params }) => declineInvitation(deps, caller.userId, params.id)),
  );
}
