import { z } from 'zod';
import { created, forAccount, noContent } from '../core/routeOptions.js';
import { id, paging, text, time } from '../core/shapes.js';
import { deleteTeam } from './deleteTeam.js';
import { previewMerge } from './mergePlan.js';
import { mergeTeams } from './mergeTeams.js';
import { createTeam, getTeam, listTeams, updateTeam } from './teams.js';

const team = z.object({ name: text, captainNickname: text.nullish(), colour: text.optional() });
const changes = team.extend({ archived: z.boolean(), archivedAt: time.nullable() }).partial();
const filters = z.object({ search: text.optional(), archived: z.stringbool().optional(), ...paging });
const mergeTarget = z.object({ intoId: id });
const merge = mergeTarget.extend({ duplicateRoundIds: z.array(id).optional() });

export default async function teamRoutes(app, deps) {
  const { db } = deps;

  app.get('/teams', forAccount('List active or archived teams', { querystring: filters }), ({ caller, query }) =>
    listTeams(db, caller.userId, query),
  );

  app.post(
    '/teams',
    forAccount('Create a team', { body: team.extend({ id: id.optional() }) }),
    created(({ caller, body }) => createTeam(db, caller.userId, body)),
  );

  app.get('/teams/:id', forAccount('Read a team'), ({ caller, params }) => getTeam(db, caller.userId, params.id));

  app.patch(
    '/teams/:id',
    forAccount('Change, archive or restore a team', { body: changes }),
    ({ caller, params, body }) => updateTeam(deps, caller.userId, params.id, body),
  );

  app.delete(
    '/teams/:id',
    forAccount('Delete a team that has no scores'),
    noContent(({ caller, params }) => deleteTeam(deps, caller.userId, params.id)),
  );

  app.get(
    '/teams/:id/merge',
    forAccount('Show what a merge would move', { querystring: mergeTarget }),
    ({ caller, params, query }) =>
      previewMerge(db, caller.userId, { duplicateId: params.id, survivorId: query.intoId }),
  );

  app.post(
    '/teams/:id/merge',
    forAccount('Merge this duplicate into another team', { body: merge }),
    ({ caller, params, body: { intoId, duplicateRoundIds } }) =>
      mergeTeams(deps, caller.userId, { duplicateId: params.id, survivorId: intoId, duplicateRoundIds }),
  );
}
