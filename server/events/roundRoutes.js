import { z } from 'zod';
import { created, forOwner, noContent } from '../core/routeOptions.js';
import { id, text } from '../core/shapes.js';
import { correctQuestion, moveQuestion, removeQuestion } from './roundQuestions.js';
import { addQuestions, addRound, deleteRound, updateRound } from './rounds.js';

const place = z.int().min(0);
const questionIds = z.array(id);
const round = z.object({
  title: text,
  pointsPerQuestion: z.number().nullish(),
  showStandings: z.boolean().optional(),
  breakAfter: z.boolean().optional(),
});

export default async function roundRoutes(app, deps) {
  app.post(
    '/events/:id/rounds',
    forOwner('Add a round', { body: round.extend({ id: id.optional(), questionIds: questionIds.default([]) }) }),
    created(({ params, body }) => addRound(deps, params.id, body)),
  );

  app.patch(
    '/events/:id/rounds/:roundId',
    forOwner('Change or move a round', { body: round.extend({ index: place, questionIds }).partial() }),
    ({ params, body }) => updateRound(deps, params.id, params.roundId, body),
  );

  app.delete(
    '/events/:id/rounds/:roundId',
    forOwner('Remove a round'),
    noContent(({ params }) => deleteRound(deps, params.id, params.roundId)),
  );

  app.post(
    '/events/:id/rounds/:roundId/questions',
    forOwner('Add questions to the end of a round', { body: z.object({ questionIds }) }),
    ({ params, body }) => addQuestions(deps, params.id, params.roundId, body.questionIds),
  );

  app.patch(
    '/events/:id/questions/:questionId',
    forOwner('Move a question within its round or to another', {
      body: z.object({ roundId: id, position: place }).partial(),
    }),
    ({ params, body }) => moveQuestion(deps, params.id, params.questionId, body),
  );

  app.delete(
    '/events/:id/questions/:questionId',
    forOwner('Take a question out of an event'),
    noContent(({ params }) => removeQuestion(deps, params.id, params.questionId)),
  );

  app.put(
    '/events/:id/questions/:questionId/correction',
    forOwner("Set or clear a correction to a question's answer", { body: z.object({ correction: text.nullable() }) }),
    ({ params, body }) => correctQuestion(deps, params.id, params.questionId, body.correction),
  );
}
