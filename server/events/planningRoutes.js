// Routes that plan a night from earlier ones and from the bank.
import { LIMITS } from '@tallyho/rules/limits';
import { DIFFICULTIES } from '@tallyho/rules/questions';
import { z } from 'zod';
import { asList } from '../core/records.js';
import { created, forAccount, forOwner } from '../core/routeOptions.js';
import { id, text } from '../core/shapes.js';
import { copyEvent } from './copyEvent.js';
import { eventFields } from './eventShapes.js';
import { fillRounds } from './fillRounds.js';
import { askedAtVenue, listVenues } from './venues.js';

const copy = eventFields.partial({ title: true, venueName: true }).extend({
  id: id.optional(),
  withQuestions: z.boolean().default(false),
  teams: z
    .array(z.object({ teamId: id, tableLabel: text.nullish() }))
    .max(LIMITS.teamsPerEvent)
    .optional(),
});

const draw = z.object({
  roundId: id,
  count: z.int().min(0).max(LIMITS.questionsPerEvent),
  category: text.min(1).max(LIMITS.nameLength).nullish(),
  difficulties: z.array(z.literal(DIFFICULTIES)).max(DIFFICULTIES.length).default(DIFFICULTIES),
});
const eachRoundOnce = (draws) => new Set(draws.map(({ roundId }) => roundId)).size === draws.length;
const filling = z.object({ draws: z.array(draw).refine(eachRoundOnce, 'must name each round only once') });

export default async function planningRoutes(app, deps) {
  app.post(
    '/events/:id/copies',
    forOwner('Start a new draft from an event', { body: copy }),
    created(({ params, body }) => copyEvent(deps, params.id, body)),
  );

  app.post('/events/:id/fill', forOwner('Fill rounds with unused questions', { body: filling }), ({ params, body }) =>
    fillRounds(deps, params.id, body.draws).then(asList),
  );

  app.get('/events/:id/repeats', forOwner("List an event's questions that its venue has heard"), ({ params }) =>
    askedAtVenue(deps.db, params.id).then(asList),
  );

  app.get('/venues', forAccount('List venues, with their leagues and regulars'), ({ caller }) =>
    listVenues(deps.db, caller.userId).then(asList),
  );
}
