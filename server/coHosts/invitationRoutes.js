import { z } from 'zod';
import { id, idParams, paging, text } from '../core/shapes.js';
import { acceptInvitation, declineInvitation, inviteCoHost, revokeInvitation } from './invitations.js';
import { listForEvent, listReceived, listSent } from './selectInvitations.js';

const asOrganizer = (schema) => ({ config: { access: 'eventOwner' }, schema: { params: idParams, ...schema } });
const asAccount = (schema) => ({ config: { access: 'account' }, schema });
const querystring = z.object(paging);

export default async function invitationRoutes(app, deps) {
  const { db } = deps;

  app.get(
    '/events/:id/invitations',
    asOrganizer({ summary: "List an event's co-hosts and invitations", querystring }),
    ({ params, query }) => listForEvent(db, params.id, query),
  );

  app.post(
    '/events/:id/invitations',
    asOrganizer({ summary: 'Invite a co-host by e-mail', body: z.object({ id: id.optional(), email: text }) }),
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await inviteCoHost(deps, caller.userId, params.id, body.email, body.id)),
  );

  app.delete(
    '/events/:id/invitations/:invitationId',
    asOrganizer({ summary: 'Revoke an invitation and end its tokens', params: idParams.extend({ invitationId: id }) }),
    async ({ params }, reply) => {
      await revokeInvitation(deps, params.id, params.invitationId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/invitations/sent',
    asAccount({ summary: 'List the invitations to all of your events', querystring }),
    ({ caller, query }) => listSent(db, caller.userId, query),
  );

  app.get(
    '/invitations',
    asAccount({ summary: 'List your invitations to nights that are not over', querystring }),
    ({ caller, query }) => listReceived(db, caller.userId, query),
  );

  app.post(
    '/invitations/:id/accept',
    asAccount({ summary: 'Accept an invitation, for a token limited to its event', params: idParams }),
    ({ caller, params }) => acceptInvitation(deps, caller, params.id),
  );

  app.delete(
    '/invitations/:id',
    asAccount({ summary: 'Decline an invitation, or stop co-hosting', params: idParams }),
    async ({ caller, params }, reply) => {
      await declineInvitation(deps, caller.userId, params.id);
      return reply.code(204).send();
    },
  );
}
