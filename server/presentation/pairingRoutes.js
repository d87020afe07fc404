import { LIMITS } from '@tallyho/rules/limits';
import { z } from 'zod';
import { asList } from '../core/records.js';
import { id, idParams, text } from '../core/shapes.js';
import { claimPairing, endPairing, listDisplays, pollPairing, startPairing, unpairDisplay } from './pairings.js';
import { loadMembers } from './presence.js';

const anyone = { access: 'public' };
const staff = { access: 'eventStaff' };
const secret = z.object({ secret: text });

export default async function pairingRoutes(app, deps) {
  app.post(
    '/pairings',
    { config: { ...anyone, limitByAddress: true }, schema: { summary: 'Get a pairing code and secret for a display' } },
    async (request, reply) => reply.code(201).send(await startPairing(deps)),
  );

  app.post(
    '/pairings/poll',
    { config: anyone, schema: { summary: "Learn which event has claimed a display's code", body: secret } },
    ({ body }) => pollPairing(deps, body.secret),
  );

  app.post(
    '/pairings/end',
    { config: anyone, schema: { summary: 'Unpair a display from its own end', body: secret } },
    async ({ body }, reply) => reply.code(204).send(await endPairing(deps, body.secret)),
  );

  app.post(
    '/events/:id/displays',
    {
      config: staff,
      schema: {
        summary: "Claim a display's code for an event",
        params: idParams,
        body: z.object({ code: text.max(LIMITS.nameLength) }),
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await claimPairing(deps, caller.userId, params.id, body.code)),
  );

  app.get(
    '/events/:id/displays',
    { config: staff, schema: { summary: "List an event's displays", params: idParams } },
    async ({ params }) => {
      const [displays, members] = await Promise.all([listDisplays(deps, params.id), loadMembers(deps.db, params.id)]);
      const connected = new Set(members.map((member) => member.displayId));
      return asList(displays.map((display) => ({ ...display, connected: connected.has(display.id) })));
    },
  );

  app.delete(
    '/events/:id/displays/:displayId',
    { config: staff, schema: { summary: 'Unpair a display', params: idParams.extend({ displayId: id }) } },
    async ({ params }, reply) => reply.code(204).send(await unpairDisplay(deps, params.id, params.displayId)),
  );
}
