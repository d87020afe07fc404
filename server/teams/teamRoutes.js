import { z } from 'zod';
import { id, idParams, paging, text, time } from '../core/shapes.js';
import { deleteTeam } from './deleteTeam.js';
import { previewMerge } from './mergePlan.js';
import { mergeTeams } from './mergeTeams.js';
import { createTeam, getTeam, listTeams, updateTeam } from './teams.js';

const config = { access: 'account' };
const team = z.object({ name: text, captainNickname: text.nullish(), colour: text.optional() });
const changes = team.extend({ archived: z.boolean(), archivedAt: time.nullable() }).partial();
const filters = z.object({ search: text.optional(), archived: z.stringbool().optional(), ...paging });
const mergeTarget = z.object({ intoId: id });
const merge = mergeTarget.extend({ duplicateRoundIds: z.array(id).optional() });

export default async function teamRoutes(app, deps) {
  const { db } = deps;

  app.get(
    '/teams',
    { config, schema: { summary: 'List active or archived teams', querystring: filters } },
    ({ caller, query }) => listTeams(db, caller.userId, query),
  );

  app.post(
    '/teams',
    { config, schema: { summary: 'Create a team', body: team.extend({ id: id.optional() }) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createTeam(db, caller.userId, body)),
  );

  app.get('/teams/:id', { config, schema: { summary: 'Read a team', params: idParams } }, ({ caller, params }) =>
    getTeam(db, caller.userId, params.id),
  );

  app.patch(
    '/teams/:id',
    { config, schema: { summary: 'Change, archive or restore a team', params: idParams, body: changes } },
    ({ caller, params, body }) => updateTeam(deps, caller.userId, params.id, body),
  );

  app.delete(
    '/teams/:id',
    { config, schema: { summary: 'Delete a team that has no scores', params: idParams } },
    async ({ caller, params }, reply) => {
      await deleteTeam(deps, caller.userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/teams/:id/merge',
    { config, schema: { summary: 'Show what a merge would move', params: idParams, querystring: mergeTarget } },
    ({ caller, params, query }) =>
      previewMerge(db, caller.userId, { duplicateId: params.id, survivorId: query.intoId }),
  );

  app.post(
    '/teams/:id/merge',
    { config, schema: { summary: 'Merge this duplicate into another team', params: idParams, body: merge } },
    ({ caller, params, body: { intoId, duplicateRoundIds } }) =>
      mergeTeams(deps, caller.userId, { duplicateId: params.id, survivorId: intoId, duplicateRoundIds }),
  );
}
