import { LEAGUE_STATUSES, RANKING_RULES } from '@tallyho/rules/leagues';
import { z } from 'zod';
import { created, forAccount, noContent } from '../core/routeOptions.js';
import { date, id, paging, text } from '../core/shapes.js';
import { createLeague, deleteLeague, getLeague, listLeagues, updateLeague } from './leagues.js';

const status = z.enum(LEAGUE_STATUSES).optional();
const league = z.object({
  name: text,
  seasonStart: date,
  seasonEnd: date,
  rankingRule: z.enum(RANKING_RULES),
  bestOf: z.number().nullish(),
  placePoints: z.array(z.number()).nullish(),
  attendancePoints: z.number().nullish(),
  status,
});

export default async function leagueRoutes(app, deps) {
  const { db } = deps;

  app.get(
    '/leagues',
    forAccount('List leagues, with who leads each', { querystring: z.object({ status, ...paging }) }),
    ({ caller, query }) => listLeagues(db, caller.userId, query),
  );

  app.post(
    '/leagues',
    forAccount('Create a league', { body: league.extend({ id: id.optional() }) }),
    created(({ caller, body }) => createLeague(db, caller.userId, body)),
  );

  app.get('/leagues/:id', forAccount('Read a league'), ({ caller, params }) => getLeague(db, caller.userId, params.id));

  app.patch(
    '/leagues/:id',
    forAccount('Change, archive or restore a league', { body: league.partial() }),
    ({ caller, params, body }) => updateLeague(deps, caller.userId, params.id, body),
  );

  app.delete(
    '/leagues/:id',
    forAccount('Delete a league that has no completed event'),
    noContent(({ caller, params }) => deleteLeague(deps, caller.userId, params.id)),
  );
}
