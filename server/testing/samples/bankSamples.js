import { randomUUID } from 'node:crypto';
import { imageForm } from '../fullAccount.js';
import { sums } from '../nights.js';
import { importForm, manyRows } from '../questionFiles.js';

/** What the server's model must say to every call for its routes' samples to succeed. */
export const MODEL_REPLY = JSON.stringify({ drafts: sums(10), verdict: 'correct', comments: 'Agreed' });

const QUESTION = { prompt: 'Which river runs through Porto?', answer: 'Douro' };

const newFile = ({ size }) => importForm(manyRows(size.bankSize / 10).replaceAll('Thing', randomUUID()));
const newQuestion = async ({ host }) => ({ at: [(await host.post('/questions', QUESTION)).id] });

async function newestIds({ host, size }) {
  return (await host.get(`/questions?limit=${Math.ceil(size.bankSize / 40)}`)).items.map(({ id }) => id);
}

export const BANK_SAMPLES = {
  'GET /health': () => ({}),
  'GET /questions': () => ({ query: { search: 'number 1', limit: 50 } }),
  'GET /questions/facets': () => ({}),
  'GET /questions/export': () => ({}),
  'GET /questions/:id': ({ draft }) => ({ at: [draft.rounds[0].questionIds[0]] }),
  'POST /questions': () => ({ body: QUESTION }),
  'PATCH /questions/:id': async (account) => ({ ...(await newQuestion(account)), body: { answer: 'Duero' } }),
  'DELETE /questions/:id': newQuestion,
  'POST /questions/bulk-edit': async (account) => ({ body: { ids: await newestIds(account), addTags: ['lists'] } }),
  async 'POST /questions/bulk-delete'(account) {
    await account.host.post('/questions/import', newFile(account));
    return { body: { ids: await newestIds(account) } };
  },

  'POST /questions/import': (account) => ({ body: newFile(account) }),
  'GET /imports': () => ({}),
  'GET /imports/progress': () => ({ query: { id: randomUUID() } }),
  async 'DELETE /imports/:id'(account) {
    return { at: [(await account.host.post('/questions/import', newFile(account))).importId] };
  },

  'POST /media': async () => ({ body: await imageForm() }),
  'GET /media/:key': ({ graphic, url }) => ({
    at: [graphic.imageKey],
    query: Object.fromEntries(new URL(graphic.imageUrl, url).searchParams),
  }),

  'POST /ai/generate': ({ size }) => ({ body: { topic: 'Sums', count: size.roundSize } }),
  'POST /ai/verify': () => ({ body: { question: QUESTION } }),
};
