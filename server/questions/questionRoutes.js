import { idParams, paging } from '../core/shapes.js';
import { createQuestion, deleteQuestions, editQuestions } from './changeQuestions.js';
import { getQuestion, listQuestions, questionFacets } from './findQuestions.js';
import { bulkEdit, filters, newQuestion, selection, writtenQuestion } from './questionShapes.js';

const config = { access: 'account' };

export default async function questionRoutes(app, deps) {
  const { db } = deps;

  app.get(
    '/questions',
    { config, schema: { summary: 'Search the bank, newest first', querystring: filters.extend(paging) } },
    ({ caller, query }) => listQuestions(deps, caller.userId, query),
  );

  app.get('/questions/facets', { config, schema: { summary: 'List the categories and tags in use' } }, ({ caller }) =>
    questionFacets(db, caller.userId),
  );

  app.post(
    '/questions',
    { config, schema: { summary: 'Create a question', body: newQuestion } },
    async ({ caller, body }, reply) => {
      const id = await createQuestion(db, caller.userId, body);
      return reply.code(201).send(await getQuestion(deps, caller.userId, id));
    },
  );

  app.get(
    '/questions/:id',
    { config, schema: { summary: 'Read a question', params: idParams } },
    ({ caller, params }) => getQuestion(deps, caller.userId, params.id),
  );

  app.patch(
    '/questions/:id',
    { config, schema: { summary: 'Edit a question', params: idParams, body: writtenQuestion.partial() } },
    async ({ caller, params, body }) => {
      await editQuestions(deps, caller.userId, [params.id], body);
      return getQuestion(deps, caller.userId, params.id);
    },
  );

  app.delete(
    '/questions/:id',
    { config, schema: { summary: 'Delete a question that no unfinished event holds', params: idParams } },
    async ({ caller, params }, reply) => {
      await deleteQuestions(db, caller.userId, [params.id]);
      return reply.code(204).send();
    },
  );

  app.post(
    '/questions/bulk-edit',
    { config, schema: { summary: 'Tag, categorize or set the status of many questions, all or none', body: bulkEdit } },
    async ({ caller, body: { ids, ...changes } }, reply) => {
      await editQuestions(deps, caller.userId, ids, changes);
      return reply.code(204).send();
    },
  );

  app.post(
    '/questions/bulk-delete',
    { config, schema: { summary: 'Delete many questions, all or none', body: selection } },
    async ({ caller, body }, reply) => {
      await deleteQuestions(db, caller.userId, body.ids);
      return reply.code(204).send();
    },
  );
}
