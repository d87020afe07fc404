import { z } from 'zod';
import { id, text } from '../core/shapes.js';
import { forOwner } from './eventShapes.js';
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

const onRound = (summary, schema) => forOwner(summary, { params: ['roundId'], ...schema });
const onQuestion = (summary, schema) => forOwner(summary, { params: ['questionId'], ...schema });

export default async function roundRoutes(app, deps) {
  app.post(
    '/events/:id/rounds',
    forOwner('Add a round', { body: round.extend({ id: id.optional(), questionIds: questionIds.default([]) }) }),
    async ({ params, body }, reply) => reply.code(201).send(await addRound(deps, params.id, body)),
  );

  app.patch(
    '/events/:id/rounds/:roundId',
    onRound('Change or move a round', { body: round.extend({ index: place, questionIds }).partial() }),
    ({ params, body }) => updateRound(deps, params.id, params.roundId, body),
  );

  app.delete('/events/:id/rounds/:roundId', onRound('Remove a round'), async ({ params }, reply) => {
    await deleteRound(deps, params.id, params.roundId);
    return reply.code(204).send();
  });

  app.post(
    '/events/:id/rounds/:roundId/questions',
    onRound('Add questions to the end of a round', { body: z.object({ questionIds }) }),
    ({ params, body }) => addQuestions(deps, params.id, params.roundId, body.questionIds),
  );

  app.patch(
    '/events/:id/questions/:questionId',
    onQuestion('Move a question within its round or to another', {
      body: z.object({ roundId: id, position: place }).partial(),
    }),
    ({ params, body }) => moveQuestion(deps, params.id, params.questionId, body),
  );

  app.delete(
    '/events/:id/questions/:questionId',
    onQuestion('Take a question out of an event'),
    async ({ params }, reply) => {
      await removeQuestion(deps, params.id, params.questionId);
      return reply.code(204).send();
    },
  );

  app.put(
    '/events/:id/questions/:questionId/correction',
    onQuestion("Set or clear a correction to a question's answer", { body: z.object({ correction: text.nullable() }) }),
    ({ params, body }) => correctQuestion(deps, params.id, params.questionId, body.correction),
  );
}
