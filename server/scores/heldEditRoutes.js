import { HOLD_MESSAGES } from '@tallyho/rules/outcomes';
import { z } from 'zod';
import { sendLongList } from '../core/batches.js';
import { id, idParams } from '../core/shapes.js';
import { revision } from './editShape.js';
import { applyHeldEdits, discardHeldEdits, listEventsWithHeldEdits, listHeldEdits } from './heldEdits.js';

const body = z.object({ heldFor: z.enum(Object.keys(HOLD_MESSAGES)), teamId: id, upTo: revision }).partial();
const decision = (summary) => ({ config: { access: 'eventOwner' }, schema: { summary, params: idParams, body } });

export default async function heldEditRoutes(app, deps) {
  app.get(
    '/held-edits',
    { config: { access: 'account' }, schema: { summary: 'List the events whose held edits await a decision' } },
    ({ caller }) => listEventsWithHeldEdits(deps.db, caller.userId),
  );

  app.get(
    '/events/:id/held-edits',
    { config: { access: 'eventStaff' }, schema: { summary: 'List the score edits that are held', params: idParams } },
    async ({ params }, reply) => sendLongList(reply, await listHeldEdits(deps.db, params.id)),
  );

  app.post('/events/:id/held-edits/apply', decision('Apply held edits to an event that is open again'), (request) =>
    applyHeldEdits(deps, request.params.id, request.body),
  );

  app.post('/events/:id/held-edits/discard', decision('Discard held edits'), (request) =>
    discardHeldEdits(deps, request.params.id, request.body),
  );
}
