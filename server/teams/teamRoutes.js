import { z } from 'zod';
import { id, idParams, paging, text } from '../core/shapes.js';
import { createTeam, getTeam, listTeams } from './teams.js';

const config = { access: 'account' };
const team = z.object({ name: text, captainNickname: text.nullish(), colour: text.optional() });

export default async function teamRoutes(app, { db }) {
  app.get('/teams', { config, schema: { summary: 'List teams', querystring: z.object(paging) } }, ({ caller, query }) =>
    listTeams(db, caller.userId, query),
  );

  app.post(
    '/teams',
    { config, schema: { summary: 'Create a team', body: team.extend({ id: id.optional() }) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createTeam(db, caller.userId, body)),
  );

  app.get('/teams/:id', { config, schema: { summary: 'Read a team', params: idParams } }, ({ caller, params }) =>
    getTeam(db, caller.userId, params.id),
  );
}
