import { EVENT_STATUSES } from '@tallyho/rules/eventStates';
import { LIMITS } from '@tallyho/rules/limits';
import { z } from 'zod';
import { id, idParams, paging, text } from '../core/shapes.js';
import { eventFields, forOwner } from './eventShapes.js';
import { createEvent, deleteEvent, updateEvent } from './events.js';
import { listEvents } from './listEvents.js';
import { loadEvent } from './loadEvent.js';
import { changeStatus } from './status.js';

const config = { access: 'account' };
const status = z.enum(EVENT_STATUSES);
const oneOrMoreStatuses = z.preprocess((value) => [value].flat(), z.array(status));
const filters = z.object({
  status: oneOrMoreStatuses.optional(),
  leagueId: id.optional(),
  search: text.trim().optional(),
  ...paging,
});
const step = z.object({
  status,
  from: oneOrMoreStatuses.optional(),
  noShowTeamIds: z.array(id).max(LIMITS.teamsPerEvent).default([]),
});

export default async function eventRoutes(app, deps) {
  app.get('/events', { config, schema: { summary: 'List events', querystring: filters } }, ({ caller, query }) =>
    listEvents(deps.db, caller.userId, query),
  );

  app.post(
    '/events',
    { config, schema: { summary: 'Create a draft event', body: eventFields.extend({ id: id.optional() }) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createEvent(deps, caller.userId, body)),
  );

  app.get(
    '/events/:id',
    {
      config: { access: 'eventStaff' },
      schema: { summary: 'Read an event with its rounds and teams', params: idParams },
    },
    async ({ caller, params }) => ({ ...(await loadEvent(deps, params.id)), role: caller.role }),
  );

  app.patch('/events/:id', forOwner('Change an event', { body: eventFields.partial() }), ({ params, body }) =>
    updateEvent(deps, params.id, body),
  );

  app.delete('/events/:id', forOwner('Delete a draft or cancelled event'), async ({ params }, reply) => {
    await deleteEvent(deps, params.id);
    return reply.code(204).send();
  });

  app.post('/events/:id/status', forOwner('Move an event to another status', { body: step }), ({ params, body }) =>
    changeStatus(deps, params.id, body),
  );
}
