import { EVENT_STATUSES } from '@tallyho/rules/eventStates';
import { LIMITS } from '@tallyho/rules/limits';
import { z } from 'zod';
import { created, forAccount, forOwner, forStaff, noContent } from '../core/routeOptions.js';
import { id, paging, text } from '../core/shapes.js';
import { eventFields } from './eventShapes.js';
import { createEvent, deleteEvent, updateEvent } from './events.js';
import { listEvents } from './listEvents.js';
import { loadEvent } from './loadEvent.js';
import { changeStatus } from './status.js';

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
  app.get('/events', forAccount('List events', { querystring: filters }), ({ caller, query }) =>
    listEvents(deps.db, caller.userId, query),
  );

  app.post(
    '/events',
    forAccount('Create a draft event', { body: eventFields.extend({ id: id.optional() }) }),
    created(({ caller, body }) => createEvent(deps, caller.userId, body)),
  );

  app.get('/events/:id', forStaff('Read an event with its rounds and teams'), async ({ caller, params }) => ({
    ...(await loadEvent(deps, params.id)),
    role: caller.role,
  }));

  app.patch('/events/:id', forOwner('Change an event', { body: eventFields.partial() }), ({ params, body }) =>
    updateEvent(deps, params.id, body),
  );

  app.delete(
    '/events/:id',
    forOwner('Delete a draft or cancelled event'),
    noContent(({ params }) => deleteEvent(deps, params.id)),
  );

  app.post('/events/:id/status', forOwner('Move an event to another status', { body: step }), ({ params, body }) =>
    changeStatus(deps, params.id, body),
  );
}
