import { advance, sendEdits } from '../nights.js';
import { roundEdits } from '../seedAccount.js';
import { joinStaff, pairDisplay } from '../sockets.js';

const ofLive = ({ live }) => ({ at: [live.id] });
const ofCompleted = ({ completed }) => ({ at: [completed.id] });
const newPairing = async ({ visitor }) => ({ body: { secret: (await visitor.post('/pairings')).secret } });

/** Every team's mark on the first question, with each field that an edit may have. */
function columnEdits(event) {
  const unset = { kind: null, wager: null, clueIndex: null, points: null, guess: null, reason: null, voided: null };
  return roundEdits(event, 0)
    .filter((edit) => edit.questionId === event.rounds[0].questionIds[0])
    .map((edit) => ({ ...unset, ...edit }));
}

async function withHeldEdits({ host, live }) {
  await advance(host, live.id, 'scoringClosed');
  await sendEdits(host, live, columnEdits(live));
  await host.post(`/events/${live.id}/status`, { status: 'live' });
  return { at: [live.id], body: {} };
}

export const NIGHT_SAMPLES = {
  'POST /pairings': () => ({}),
  'POST /pairings/poll': newPairing,
  'POST /pairings/end': newPairing,
  'GET /events/:id/displays': ofLive,
  'POST /events/:id/displays': async ({ visitor, live }) => ({
    at: [live.id],
    body: { code: (await visitor.post('/pairings')).code },
  }),
  'DELETE /events/:id/displays/:displayId': async ({ host, live }) => ({
    at: [live.id, (await pairDisplay(host, live.id)).id],
  }),
  'GET /ws/present': ({ host, live }) => ({
    async send() {
      await (await joinStaff(host, live.id)).close();
      return { status: 101 };
    },
  }),

  'PUT /events/:id/questions/:questionId/correction': ({ live }) => ({
    at: [live.id, live.rounds[0].questionIds[0]],
    body: { correction: 'Also accept a ton' },
  }),
  'POST /events/:id/scores': ({ live }) => ({ at: [live.id], body: { edits: columnEdits(live) } }),
  'GET /events/:id/scores': ofLive,
  'GET /events/:id/rankings': ofLive,
  'GET /events/:id/history': ofLive,
  'GET /held-edits': () => ({}),
  'GET /events/:id/held-edits': ofCompleted,
  'POST /events/:id/held-edits/apply': withHeldEdits,
  'POST /events/:id/held-edits/discard': withHeldEdits,

  // Completing, which is the step with the most to do.
  async 'POST /events/:id/status'({ host, live }) {
    for (const status of ['live', 'scoringClosed']) await host.post(`/events/${live.id}/status`, { status });
    return { at: [live.id], body: { status: 'completed' } };
  },
  'POST /events/:id/score-corrections': ({ completed }) => ({
    at: [completed.id],
    body: { edits: columnEdits(completed) },
  }),
  'GET /events/:id/results': ofCompleted,
  'GET /events/:id/question-stats': ofCompleted,
  'GET /events/:id/scores.csv': ofCompleted,
  'GET /events/:id/share-assets': ofCompleted,
  'POST /events/:id/share-assets': ({ completed, graphic }) => ({ at: [completed.id], body: graphic }),
  'GET /r/:publicSlug': ({ slugs }) => ({ at: [slugs.night] }),
  'GET /r/:publicSlug/graphic': ({ slugs }) => ({ at: [slugs.night] }),
  'DELETE /events/:id/publish': ofCompleted,
  'POST /events/:id/publish': ofCompleted,
};
