import { finished } from 'node:stream';
import { briefProblems } from '@tallyho/rules/ai';
import { QUESTION_DEFAULTS, questionContent, questionProblems } from '@tallyho/rules/questions';
import { z } from 'zod';
import { refuseProblems } from '../core/errors.js';
import { forAccount } from '../core/routeOptions.js';
import { text } from '../core/shapes.js';
import { difficulty, type, writtenQuestion } from '../questions/questionShapes.js';
import { checkQuestion } from './checkQuestion.js';
import { consult } from './consult.js';
import { withoutRepeats, writeDrafts } from './drafts.js';

const brief = z.object({
  topic: text,
  count: z.number(),
  type: type.default(QUESTION_DEFAULTS.type),
  difficulty: difficulty.default(QUESTION_DEFAULTS.difficulty),
});

export default async function aiRoutes(app, deps) {
  const underWay = new Set();
  // A model may take a minute, which a server that is stopping does not have.
  app.addHook('preClose', async () => underWay.forEach((stop) => stop.abort()));

  /** A user who cancels stops the model too. */
  function callFor(action, { caller }, reply) {
    const stop = new AbortController();
    underWay.add(stop);
    finished(reply.raw, () => underWay.delete(stop) && stop.abort());
    return { action, userId: caller.userId, stop };
  }

  app.post(
    '/ai/generate',
    forAccount('Draft questions on a topic, saving none', { body: brief }),
    async (request, reply) => {
      const { caller, body } = request;
      refuseProblems(briefProblems(body));
      const drafts = await consult(deps, callFor('generate', request, reply), (ask) => writeDrafts(ask, body));
      return { drafts: (await withoutRepeats(deps.db, caller.userId, drafts)).slice(0, body.count) };
    },
  );

  app.post(
    '/ai/verify',
    forAccount('Check a question, changing nothing', { body: z.object({ question: writtenQuestion }) }),
    async (request, reply) => {
      const { imageKey, ...written } = request.body.question;
      const question = { ...questionContent(written), hasPicture: Boolean(imageKey) };
      refuseProblems(questionProblems(question));
      return consult(deps, callFor('verify', request, reply), (ask) => checkQuestion(ask, question));
    },
  );
}
