import { LIMITS } from '@tallyho/rules/limits';
import { z } from 'zod';
import { asList } from '../core/records.js';
import { created, forAnyone, forAnyoneSparingly, forStaff, noContent } from '../core/routeOptions.js';
import { text } from '../core/shapes.js';
import { claimPairing, endPairing, listDisplays, pollPairing, startPairing, unpairDisplay } from './pairings.js';
import { loadMembers } from './presence.js';

const withSecret = { body: z.object({ secret: text }) };

export default async function pairingRoutes(app, deps) {
  app.post(
    '/pairings',
    forAnyoneSparingly('Get a pairing code and secret for a display'),
    created(() => startPairing(deps)),
  );

  app.post('/pairings/poll', forAnyone("Learn which event has claimed a display's code", withSecret), ({ body }) =>
    pollPairing(deps, body.secret),
  );

  app.post(
    '/pairings/end',
    forAnyone('Unpair a display from its own end', withSecret),
    noContent(({ body }) => endPairing(deps, body.secret)),
  );

  app.post(
    '/events/:id/displays',
    forStaff("Claim a display's code for an event", { body: z.object({ code: text.max(LIMITS.nameLength) }) }),
    created(({ caller, params, body }) => claimPairing(deps, caller.userId, params.id, body.code)),
  );

  app.get('/events/:id/displays', forStaff("List an event's displays"), async ({ params }) => {
    const [displays, members] = await Promise.all([listDisplays(deps, params.id), loadMembers(deps.db, params.id)]);
    const connected = new Set(members.map((member) => member.displayId));
    return asList(displays.map((display) => ({ ...display, connected: connected.has(display.id) })));
  });

  app.delete(
    '/events/:id/displays/:displayId',
    forStaff('Unpair a display'),
    noContent(({ params }) => unpairDisplay(deps, params.id, params.displayId)),
  );
}
