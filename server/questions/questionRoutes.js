import { created, forAccount, noContent } from '../core/routeOptions.js';
import { paging } from '../core/shapes.js';
import { createQuestion, deleteQuestions, editQuestions } from './changeQuestions.js';
import { getQuestion, listQuestions, questionFacets } from './findQuestions.js';
import { bulkEdit, filters, newQuestion, selection, writtenQuestion } from './questionShapes.js';

export default async function questionRoutes(app, deps) {
  const { db } = deps;

  app.get(
    '/questions',
    forAccount('Search the bank, newest first', { querystring: filters.extend(paging) }),
    ({ caller, query }) => listQuestions(deps, caller.userId, query),
  );

  app.get('/questions/facets', forAccount('List the categories and tags in use'), ({ caller }) =>
    questionFacets(db, caller.userId),
  );

  app.post(
    '/questions',
    forAccount('Create a question', { body: newQuestion }),
    created(async ({ caller, body }) => {
      const id = await createQuestion(db, caller.userId, body);
      return getQuestion(deps, caller.userId, id);
    }),
  );

  app.get('/questions/:id', forAccount('Read a question'), ({ caller, params }) =>
    getQuestion(deps, caller.userId, params.id),
  );

  app.patch(
    '/questions/:id',
    forAccount('Edit a question', { body: writtenQuestion.partial() }),
    async ({ caller, params, body }) => {
      await editQuestions(deps, caller.userId, [params.id], body);
      return getQuestion(deps, caller.userId, params.id);
    },
  );

  app.delete(
    '/questions/:id',
    forAccount('Delete a question that no unfinished event holds'),
    noContent(({ caller, params }) => deleteQuestions(db, caller.userId, [params.id])),
  );

  app.post(
    '/questions/bulk-edit',
    forAccount('Tag, categorize or set the status of many questions, all or none', { body: bulkEdit }),
    noContent(({ caller, body: { ids, ...changes } }) => editQuestions(deps, caller.userId, ids, changes)),
  );

  app.post(
    '/questions/bulk-delete',
    forAccount('Delete many questions, all or none', { body: selection }),
    noContent(({ caller, body }) => deleteQuestions(db, caller.userId, body.ids)),
  );
}
