import { HOLD_MESSAGES } from '@tallyho/rules/outcomes';
import { z } from 'zod';
import { sendLongList } from '../core/batches.js';
import { forAccount, forOwner, forStaff } from '../core/routeOptions.js';
import { id } from '../core/shapes.js';
import { revision } from './editShape.js';
import { applyHeldEdits, discardHeldEdits, listEventsWithHeldEdits, listHeldEdits } from './heldEdits.js';

const body = z.object({ heldFor: z.enum(Object.keys(HOLD_MESSAGES)), teamId: id, upTo: revision }).partial();

export default async function heldEditRoutes(app, deps) {
  app.get('/held-edits', forAccount('List the events whose held edits await a decision'), ({ caller }) =>
    listEventsWithHeldEdits(deps.db, caller.userId),
  );

  app.get('/events/:id/held-edits', forStaff('List the score edits that are held'), async ({ params }, reply) =>
    sendLongList(reply, await listHeldEdits(deps.db, params.id)),
  );

  app.post(
    '/events/:id/held-edits/apply',
    forOwner('Apply held edits to an event that is open again', { body }),
    (request) => applyHeldEdits(deps, request.params.id, request.body),
  );

  app.post('/events/:id/held-edits/discard', forOwner('Discard held edits', { body }), (request) =>
    discardHeldEdits(deps, request.params.id, request.body),
  );
}
