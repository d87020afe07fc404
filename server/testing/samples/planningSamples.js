import { randomUUID } from 'node:crypto';
import { sums } from '../nights.js';

const startsAt = '2030-01-03T20:00:00Z';

const newQuestionIds = ({ host, size }) =>
  Promise.all(sums(size.roundSize).map(async (question) => (await host.post('/questions', question)).id));

/** Hands `make` a new copy of the draft to change. Its id goes before those of the sample. */
const onNewDraft =
  (make, withQuestions = true) =>
  async (account) => {
    const event = await account.host.post(`/events/${account.draft.id}/copies`, { startsAt, withQuestions });
    const { at = [], body } = await make(event, account);
    return { at: [event.id, ...at], body };
  };

export const PLANNING_SAMPLES = {
  'GET /events': () => ({}),
  'GET /venues': () => ({}),
  'GET /events/:id': ({ live }) => ({ at: [live.id] }),
  'GET /events/:id/repeats': ({ draft }) => ({ at: [draft.id] }),
  'POST /events': () => ({ body: { title: 'Thursday Quiz', venueName: 'The Anchor', startsAt } }),
  'POST /events/:id/copies': ({ completed }) => ({ at: [completed.id], body: { startsAt, withQuestions: true } }),
  'PATCH /events/:id': ({ completed }) => ({ at: [completed.id], body: { title: completed.title } }),
  'DELETE /events/:id': onNewDraft(() => ({})),
  'POST /events/:id/fill': onNewDraft(
    ({ rounds }, { size }) => ({ body: { draws: rounds.map(({ id }) => ({ roundId: id, count: size.roundSize })) } }),
    false,
  ),

  'POST /events/:id/rounds': onNewDraft(async (event, account) => ({
    body: { title: 'Sums', questionIds: await newQuestionIds(account) },
  })),
  'PATCH /events/:id/rounds/:roundId': onNewDraft(({ rounds }) => ({
    at: [rounds.at(-1).id],
    body: { index: 0, questionIds: rounds.at(-1).questionIds.toReversed() },
  })),
  'DELETE /events/:id/rounds/:roundId': onNewDraft(({ rounds }) => ({ at: [rounds[0].id] })),
  'POST /events/:id/rounds/:roundId/questions': onNewDraft(async ({ rounds }, account) => ({
    at: [rounds[0].id],
    body: { questionIds: await newQuestionIds(account) },
  })),
  'PATCH /events/:id/questions/:questionId': onNewDraft(({ rounds }) => ({
    at: [rounds[0].questionIds[0]],
    body: { roundId: rounds[1].id, position: 0 },
  })),
  'DELETE /events/:id/questions/:questionId': onNewDraft(({ rounds }) => ({ at: [rounds[0].questionIds[0]] })),

  'POST /events/:id/teams': onNewDraft(() => ({ body: { teamId: randomUUID(), name: randomUUID() } })),
  'PATCH /events/:id/teams/:teamId': onNewDraft(({ teams }) => ({ at: [teams[0].teamId], body: { tableLabel: '7' } })),
  'DELETE /events/:id/teams/:teamId': async ({ host, live }) => {
    const { teamId } = await host.post(`/events/${live.id}/teams`, { teamId: randomUUID(), name: 'No-shows' });
    return { at: [live.id, teamId] };
  },
};
