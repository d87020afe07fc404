import { LEAGUE_STATUSES, RANKING_RULES } from '@tallyho/rules/leagues';
import { z } from 'zod';
import { date, id, idParams, paging, text } from '../core/shapes.js';
import { createLeague, deleteLeague, getLeague, listLeagues, updateLeague } from './leagues.js';

const config = { access: 'account' };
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
    { config, schema: { summary: 'List leagues, with who leads each', querystring: z.object({ status, ...paging }) } },
    ({ caller, query }) => listLeagues(db, caller.userId, query),
  );

  app.post(
    '/leagues',
    { config, schema: { summary: 'Create a league', body: league.extend({ id: id.optional() }) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createLeague(db, caller.userId, body)),
  );

  app.get('/leagues/:id', { config, schema: { summary: 'Read a league', params: idParams } }, ({ caller, params }) =>
    getLeague(db, caller.userId, params.id),
  );

  app.patch(
    '/leagues/:id',
    { config, schema: { summary: 'Change, archive or restore a league', params: idParams, body: league.partial() } },
    ({ caller, params, body }) => updateLeague(deps, caller.userId, params.id, body),
  );

  app.delete(
    '/leagues/:id',
    { config, schema: { summary: 'Delete a league that has no completed event', params: idParams } },
    async ({ caller, params }, reply) => reply.code(204).send(await deleteLeague(deps, caller.userId, params.id)),
  );
}
