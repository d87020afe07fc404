import { z } from 'zod';
import { created, forOwner, noContent } from '../core/routeOptions.js';
import { id, text } from '../core/shapes.js';
import { checkIn, seatTeam, withdrawTeam } from './checkIn.js';

const arrival = z.object({ teamId: id, name: text.optional(), colour: text.optional(), tableLabel: text.nullish() });

export default async function checkInRoutes(app, deps) {
  app.post(
    '/events/:id/teams',
    forOwner('Register a team, creating it if a new id comes with a name', { body: arrival }),
    created(({ caller, params, body }) => checkIn(deps, caller.userId, params.id, body)),
  );

  app.patch(
    '/events/:id/teams/:teamId',
    forOwner("Change a team's table", { body: z.object({ tableLabel: text.nullable() }) }),
    ({ caller, params, body }) => seatTeam(deps, caller.userId, params.id, { teamId: params.teamId, ...body }),
  );

  app.delete(
    '/events/:id/teams/:teamId',
    forOwner('Take a team with no marks off an event'),
    noContent(({ caller, params }) => withdrawTeam(deps, caller.userId, params.id, params.teamId)),
  );
}
